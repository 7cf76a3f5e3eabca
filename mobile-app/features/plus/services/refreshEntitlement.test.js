import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSettingsStore } from '../../../store/settingsStore.js';
import { PLUS_ENTITLEMENT, createSeededStorage } from '../../../testing/seededStorage.js';
import { refreshEntitlement } from './refreshEntitlement.js';

const NO_ENTITLEMENT = { plus: false, expiresAt: null, lifetime: false };

const openStore = async (entitlement) =>
  openSettingsStore(await createSeededStorage({ settings: { entitlement } }));

test('a refund reported by the store ends Plus', async () => {
  const settingsStore = await openStore(PLUS_ENTITLEMENT);
  await refreshEntitlement({ getEntitlement: async () => NO_ENTITLEMENT }, settingsStore);
  assert.deepEqual(settingsStore.getState().entitlement, NO_ENTITLEMENT);
});

test('a failed refresh keeps the cached entitlement', async ({ mock }) => {
  mock.method(console, 'warn', () => {});
  const settingsStore = await openStore(PLUS_ENTITLEMENT);
  await refreshEntitlement(
    { getEntitlement: () => Promise.reject(new Error('Offline')) },
    settingsStore,
  );
  assert.deepEqual(settingsStore.getState().entitlement, PLUS_ENTITLEMENT);
});

test('a reply that predates a purchase does not overwrite it', async () => {
  const settingsStore = await openStore(null);
  async function getEntitlement() {
    await settingsStore.update({ entitlement: PLUS_ENTITLEMENT });
    return NO_ENTITLEMENT;
  }
  await refreshEntitlement({ getEntitlement }, settingsStore);
  assert.deepEqual(settingsStore.getState().entitlement, PLUS_ENTITLEMENT);
});
