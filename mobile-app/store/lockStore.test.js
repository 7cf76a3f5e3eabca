import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createIdGenerator } from '@plumjar/core/testing/testFamily.js';
import { createMemoryStorage } from '../testing/memoryStorage.js';
import { openStores } from './openStores.js';

const PIN = '2468';

async function openLockedStores() {
  const services = {
    storage: createMemoryStorage(),
    createId: createIdGenerator('lock'),
    getCurrentTime: () => new Date('2027-01-11T12:00:00Z'),
  };
  await (await openStores(services)).lockStore.setPin(PIN);
  return { services, ...(await openStores(services)) };
}

test('one correct PIN resolves every pending request', async () => {
  const { lockStore } = await openLockedStores();
  const requests = [lockStore.requestUnlock(), lockStore.requestUnlock()];
  await lockStore.submitPin(PIN);
  assert.deepEqual(await Promise.all(requests), [true, true]);
});

test('a cancelled prompt leaves the app locked', async () => {
  const { lockStore } = await openLockedStores();
  const request = lockStore.requestUnlock();
  lockStore.cancelPrompt();
  assert.equal(await request, false);
  assert.equal(lockStore.getState().isLocked, true);
});

test('the same PIN gets a different hash each time it is set', async () => {
  const { lockStore, settingsStore } = await openLockedStores();
  const { hash } = settingsStore.getState().parentLock;
  await lockStore.setPin(PIN);
  assert.notEqual(settingsStore.getState().parentLock.hash, hash);
});

test('the correct PIN unlocks when storage is full', async () => {
  const { lockStore, services } = await openLockedStores();
  services.storage.setItem = () => Promise.reject(new Error('Storage is full'));
  await assert.rejects(lockStore.submitPin(PIN), /Storage is full/);
  assert.equal(lockStore.getState().isLocked, false);
});
