// When the engine syncs, and what it costs while there is nothing to do.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHANGE_DELAY_MS } from '@plumjar/mobile-app/features/account/services/syncEngine.js';
import { POLL_INTERVAL_MS } from '@plumjar/mobile-app/features/account/services/syncScheduler.js';
import { flushPromises } from './testing/manualClock.js';
import { createTestBackend } from './testing/testBackends.js';
import { createSyncedFamily } from './testing/testDevice.js';

const MINUTE_MS = 60_000;

const createFamily = () => createSyncedFamily(createTestBackend());

const listRequestGapSeconds = ({ requests }) =>
  requests.slice(1).map(({ time }, index) => (time - requests[index].time) / 1000);

async function setDeviceStatus(device, status) {
  device.deviceStatus.setState(status);
  await flushPromises();
}

test('changes in quick succession go out together, soon after the first', async () => {
  const { phone, lee, plan } = await createFamily();
  await phone.completePlan(plan);
  await phone.addPoints(lee, 3);
  await flushPromises();
  assert.equal(phone.requests.length, 0);
  await phone.clock.advanceTime(CHANGE_DELAY_MS);
  assert.deepEqual([phone.requests.length, phone.requests[0].changes.ledgerEntries.length], [1, 2]);
});

test('a change made offline is counted as unsent, with no request', async () => {
  const { phone, plan } = await createFamily();
  await setDeviceStatus(phone, { isOnline: false });
  await phone.completePlan(plan);
  await phone.clock.advanceTime(MINUTE_MS);
  const { status, unsentCount } = phone.engine.getState();
  assert.deepEqual([status, unsentCount, phone.requests.length], ['offline', 2, 0]);
});

test("an offline tick arrives with the other device's next poll after reconnecting", async () => {
  const { phone, tablet, lee, plan } = await createFamily();
  await setDeviceStatus(phone, { isOnline: false });
  await phone.completePlan(plan);
  await phone.clock.advanceTime(MINUTE_MS);
  await setDeviceStatus(phone, { isOnline: true });
  await tablet.clock.advanceTime(POLL_INTERVAL_MS);
  assert.equal(tablet.getBalance(lee), 5);
});

test('opening the app syncs', async () => {
  const { phone } = await createFamily();
  await phone.launchApp();
  assert.equal(phone.requests.length, 1);
});

test('polling stops in the background and resumes in the foreground', async () => {
  const { phone } = await createFamily();
  await setDeviceStatus(phone, { isForeground: false });
  await phone.clock.advanceTime(10 * MINUTE_MS);
  assert.equal(phone.requests.length, 0);
  await setDeviceStatus(phone, { isForeground: true });
  await phone.clock.advanceTime(POLL_INTERVAL_MS);
  assert.equal(phone.requests.length, 2);
});

test('leaving the foreground pushes without waiting for a timer', async () => {
  const { phone, plan } = await createFamily();
  await phone.completePlan(plan);
  await setDeviceStatus(phone, { isForeground: false });
  assert.equal(phone.requests[0].changes.planStates.length, 1);
});

test('only one request is under way at a time', async () => {
  const { phone, plan } = await createFamily();
  phone.holdNextReply();
  phone.engine.syncNow();
  phone.engine.syncNow();
  await phone.completePlan(plan);
  await phone.clock.advanceTime(MINUTE_MS);
  assert.equal(phone.requests.length, 1);
});

test('retry delays double up to a limit', async () => {
  const { backend, phone } = await createFamily();
  backend.setFailure({ code: 'network' });
  await phone.engine.syncNow();
  await phone.clock.advanceTime(10 * MINUTE_MS);
  assert.deepEqual(listRequestGapSeconds(phone), [1, 2, 4, 8, 16, 32, 64, 128, 150, 150]);
});

test('retry delays have a random part', async () => {
  const { backend, phone } = await createFamily();
  backend.setFailure({ code: 'network' });
  phone.randomFraction = 0.5;
  await phone.engine.syncNow();
  await phone.clock.advanceTime(5000);
  assert.deepEqual(listRequestGapSeconds(phone), [1.5, 3]);
});

test('a successful retry clears the failure', async () => {
  const { backend, phone } = await createFamily();
  backend.setFailure({ code: 'unavailable' });
  await phone.engine.syncNow();
  assert.equal(phone.engine.getState().status, 'failed');
  backend.setFailure(null);
  await phone.clock.advanceTime(1000);
  assert.equal(phone.engine.getState().status, 'idle');
});

test('nothing is sent before Retry-After has passed', async () => {
  const { backend, phone, plan } = await createFamily();
  backend.setFailure({ code: 'rateLimited', retryAfterMs: MINUTE_MS });
  await phone.engine.syncNow();
  backend.setFailure(null);
  await phone.completePlan(plan);
  await phone.engine.syncNow();
  await setDeviceStatus(phone, { isOnline: false });
  await setDeviceStatus(phone, { isOnline: true });
  await phone.clock.advanceTime(MINUTE_MS + 1000);
  assert.deepEqual(listRequestGapSeconds(phone), [61]);
});

test('a minute of idle polls changes only the last sync time, once', async (context) => {
  const { phone } = await createFamily();
  const spies = {
    setItem: context.mock.method(phone.storage, 'setItem'),
    setMany: context.mock.method(phone.storage, 'setMany'),
    getMany: context.mock.method(phone.storage, 'getMany'),
    engineListener: context.mock.fn(),
    familyListener: context.mock.fn(),
  };
  phone.engine.subscribe(spies.engineListener);
  phone.familyStore.subscribe(spies.familyListener);
  await phone.clock.advanceTime(MINUTE_MS);

  const callCounts = Object.entries(spies).map(([name, spy]) => [name, spy.mock.callCount()]);
  assert.equal(phone.requests.length, MINUTE_MS / POLL_INTERVAL_MS);
  assert.deepEqual(Object.fromEntries(callCounts), {
    setItem: 1,
    setMany: 0,
    getMany: 0,
    engineListener: 1,
    familyListener: 0,
  });
});

test('the last sync time survives a restart without a connection', async () => {
  const { backend, phone } = await createFamily();
  const syncedAt = new Date(phone.clock.time).toISOString();
  backend.setFailure({ code: 'network' });
  phone.clock.time += 10 * MINUTE_MS;
  await phone.launchApp();
  assert.equal(phone.engine.getState().lastSyncedAt, syncedAt);
});
