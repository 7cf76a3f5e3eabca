import { SETTINGS_KEY } from '../store/settingsStore.js';
import { createMemoryStorage } from './memoryStorage.js';
import { saveSnapshot } from './saveSnapshot.js';

export const PLUS_ENTITLEMENT = { plus: true, expiresAt: null, lifetime: true };

/**
 * An in-memory storage as the app would have left it.
 * @param {{ family?: { snapshot: object, isPlus?: boolean }, settings?: object }} device
 */
export async function createSeededStorage({ family, settings }) {
  const storage = createMemoryStorage();
  if (family) await saveSnapshot(storage, family.snapshot);
  const entitlement = family?.isPlus ? PLUS_ENTITLEMENT : null;
  await storage.setItem(SETTINGS_KEY, JSON.stringify({ entitlement, ...settings }));
  return storage;
}
