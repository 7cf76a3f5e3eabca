import { createMemoryStorage } from '../testing/memoryStorage';
import { createSecureStore } from './secureStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

test('a value survives a restart', async () => {
  const storage = createMemoryStorage();
  await createSecureStore(storage).setItem('session', 'secret');
  expect(await createSecureStore(storage).getItem('session')).toBe('secret');
});

test('a value is not written to ordinary storage', async () => {
  const storage = createMemoryStorage();
  await createSecureStore(storage).setItem('session', 'secret');
  expect([...storage.values.values()]).not.toContain('secret');
});

test("a reinstalled app deletes the previous install's value", async () => {
  await createSecureStore(createMemoryStorage()).setItem('session', 'secret');
  expect(await createSecureStore(createMemoryStorage()).getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
