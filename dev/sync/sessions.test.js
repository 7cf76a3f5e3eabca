// Signing in and out, expiry, and deleting the account.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flushPromises } from './testing/manualClock.js';
import { createTestBackend } from './testing/testBackends.js';
import { createSyncedFamily, launchDevice } from './testing/testDevice.js';

async function createFamily() {
  const family = await createSyncedFamily(createTestBackend());
  await family.phone.engine.syncNow();
  return { ...family, phoneToken: family.phone.requests.pop().token };
}

const assertTokenRefused = (backend, token) =>
  assert.rejects(backend.sync(token, { cursor: null, changes: {} }), { code: 'unauthorized' });

async function startHeldSync(device) {
  const deliverReply = device.holdNextReply();
  device.engine.syncNow();
  await flushPromises();
  return deliverReply;
}

test('the token is stored in secure storage only', async () => {
  const { phone, phoneToken } = await createFamily();
  const holdsToken = ({ values }) => [...values.values()].join().includes(phoneToken);
  assert.deepEqual([holdsToken(phone.secureStore), holdsToken(phone.storage)], [true, false]);
});

test('a failed sign-in rejects with its cause and leaves the device signed out', async () => {
  const backend = createTestBackend();
  const phone = await launchDevice(backend, 'phone');
  backend.setFailure({ code: 'unavailable' });
  await assert.rejects(phone.signIn(), { code: 'unavailable' });
  assert.equal(phone.engine.getState().status, 'signedOut');
});

test('unreadable secure storage starts the app signed out', async (context) => {
  const { phone } = await createFamily();
  context.mock.method(console, 'warn', () => {});
  phone.secureStore.getItem = () => Promise.reject(new Error('Decryption failed'));
  await phone.launchApp();
  assert.equal(phone.engine.getState().status, 'signedOut');
});

test('a 401 signs out of sync, says so after a restart, and keeps unsent changes', async () => {
  const { backend, phone, lee, plan } = await createFamily();
  backend.expireSessions();
  await phone.completePlan(plan);
  await phone.engine.syncNow();
  await phone.launchApp();
  const { status, isSessionExpired, unsentCount } = phone.engine.getState();
  assert.deepEqual([status, isSessionExpired, unsentCount], ['signedOut', true, 2]);
  assert.equal(phone.getBalance(lee), 5);
});

test('signing in to the same account again sends what changed, with no question', async () => {
  const { phone, plan } = await createFamily();
  await phone.engine.signOut();
  const changes = await phone.completePlan(plan);
  await phone.signIn();
  assert.deepEqual(
    phone.requests.map((request) => request.changes),
    [changes],
  );
});

test('signing out revokes the token and forgets it', async () => {
  const { backend, phone, phoneToken } = await createFamily();
  await phone.engine.signOut();
  await flushPromises();
  await assertTokenRefused(backend, phoneToken);
  assert.equal(phone.secureStore.values.size, 0);
});

test('a signed-out device keeps its records and sends nothing', async () => {
  const { phone, lee, plan } = await createFamily();
  await phone.engine.signOut();
  await phone.completePlan(plan);
  await phone.clock.advanceTime(60_000);
  assert.deepEqual([phone.getBalance(lee), phone.requests], [5, []]);
});

test('signing out offline revokes the token at the next opportunity', async () => {
  const { backend, phone, phoneToken } = await createFamily();
  backend.setFailure({ code: 'network' });
  await phone.engine.signOut();
  await flushPromises();
  assert.equal(phone.engine.getState().status, 'signedOut');
  backend.setFailure(null);
  await phone.launchApp();
  await assertTokenRefused(backend, phoneToken);
});

for (const [description, endSession] of Object.entries({
  'signing out': (device) => device.engine.signOut(),
  'an account switch': (device) => device.signIn('other parent'),
})) {
  test(`a reply that arrives after ${description} is dropped`, async () => {
    const { phone, tablet, lee, plan } = await createFamily();
    await tablet.completePlan(plan);
    await tablet.engine.syncNow();
    const deliverReply = await startHeldSync(phone);
    await endSession(phone);
    await deliverReply();
    assert.equal(phone.getBalance(lee), 0);
  });
}

test('a late 401 for an earlier session does not end the current one', async () => {
  const { backend, phone } = await createFamily();
  backend.expireSessions();
  const deliverReply = await startHeldSync(phone);
  await phone.signIn();
  await deliverReply();
  assert.equal(phone.engine.getState().status, 'idle');
});

test('deleting the account erases the cloud and keeps the records on the device', async () => {
  const { phone } = await createFamily();
  await phone.engine.deleteAccount();
  assert.equal(phone.engine.getState().status, 'signedOut');
  await phone.signIn();
  const { local, cloud } = await phone.engine.previewChoice();
  assert.deepEqual([local.planCount, cloud.planCount], [1, 0]);
});

test("deleting another account keeps the link to the records' own account", async () => {
  const { phone } = await createFamily();
  await phone.signIn('other parent');
  await phone.engine.deleteAccount();
  await phone.signIn();
  await phone.engine.syncNow();
  assert.equal(phone.engine.getState().status, 'idle');
});

test('a failed account deletion rejects and keeps the session', async () => {
  const { backend, phone } = await createFamily();
  backend.setFailure({ code: 'network' });
  await assert.rejects(phone.engine.deleteAccount(), { code: 'network' });
  assert.equal(phone.engine.getState().isSignedIn, true);
});
