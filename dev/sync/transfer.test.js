// Pushing and pulling when requests, storage, records or the server go wrong.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '@plumjar/core';
import { flushPromises } from './testing/manualClock.js';
import { createTestBackend } from './testing/testBackends.js';
import {
  assertDevicesAgree,
  createSyncedFamily,
  deliverRequest,
  loseReply,
  loseRequest,
  syncDevices,
} from './testing/testDevice.js';

const createFamily = (options) => createSyncedFamily(createTestBackend(options));

async function writeTag(device, fields) {
  const tagFields = { name: 'Music', color: '#3498DB', order: 0, ...fields };
  const tag = core.createRecord(tagFields, device.getActionContext());
  await device.writeRecords({ tags: [tag] });
  return tag;
}

/** The tablet has three pages of two tags to pull. */
async function createLongPull() {
  const family = await createFamily({ pageSize: 2 });
  for (const name of 'ABCDEF') await family.phone.addTag(name);
  await family.phone.engine.syncNow();
  return family;
}

test('an image reaches the other device', async () => {
  const { phone, tablet, lee } = await createFamily();
  const gift = await phone.addGift(lee, { newImage: { mimeType: 'image/png', data: 'AAAA' } });
  await syncDevices(phone, tablet);
  assert.equal(
    await tablet.runQuery(core.findImageUri, gift.imageId),
    'data:image/png;base64,AAAA',
  );
});

test('a push whose reply was lost doubles nothing', async () => {
  const { phone, tablet, plan } = await createFamily();
  await phone.completePlan(plan);
  phone.interceptSync = loseReply;
  await phone.engine.syncNow();
  phone.interceptSync = deliverRequest;
  await syncDevices(phone, tablet);
  assert.equal((await tablet.readRecords()).ledgerEntries.length, 1);
});

test('a record that changes during its request is sent again', async () => {
  const { phone, tablet, plan } = await createFamily();
  await phone.completePlan(plan);
  const deliverReply = phone.holdNextReply();
  phone.engine.syncNow();
  await flushPromises();
  await phone.runAction(core.reopenPlan, { planRef: plan });
  await deliverReply();
  await tablet.engine.syncNow();
  assert.equal((await tablet.runQuery(core.findPlanView, plan)).status, 'pending');
});

test('an interrupted pull continues after its last page, even after a restart', async () => {
  const { phone, tablet } = await createLongPull();
  tablet.interceptSync = (sendRequest) =>
    tablet.requests.length > 2 ? loseRequest() : sendRequest();
  await tablet.engine.syncNow();
  tablet.interceptSync = deliverRequest;
  tablet.requests = [];
  await tablet.launchApp();
  assert.equal(tablet.requests.length, 1);
  await assertDevicesAgree(phone, tablet);
});

test('a page that storage refused is pulled again', async (context) => {
  const { phone, tablet } = await createLongPull();
  context.mock.method(console, 'warn', () => {});
  const refuseWrite = () => Promise.reject(new Error('Storage is full'));
  context.mock.method(tablet.storage, 'setMany', refuseWrite, { times: 1 });
  await tablet.engine.syncNow();
  assert.equal(tablet.engine.getState().errorCode, 'device');
  await tablet.engine.syncNow();
  await assertDevicesAgree(phone, tablet);
});

test('a long sync reports its progress', async () => {
  const { tablet } = await createLongPull();
  const receivedCounts = [];
  tablet.engine.subscribe(({ progress }) => receivedCounts.push(progress?.receivedCount));
  await tablet.engine.syncNow();
  assert.deepEqual(receivedCounts, [undefined, 2, 4, undefined]);
});

test('a rejected record stays on the device and is listed with its reason', async () => {
  const { phone } = await createFamily();
  const tag = await writeTag(phone, { name: 'Mu\0sic' });
  await phone.engine.syncNow();
  await phone.launchApp();
  const reason = 'name: contains a NUL character or an unpaired surrogate';
  assert.deepEqual(await phone.runQuery(core.listRejectedRecords), [
    { collection: 'tags', record: tag, reason },
  ]);
  const { status, unsentCount, rejectedCount } = phone.engine.getState();
  assert.deepEqual([status, unsentCount, rejectedCount], ['idle', 0, 1]);
});

for (const [description, fields] of Object.entries({
  'an invalid record': { name: '\ud83d' },
  'a record larger than a request': { extra: 'x'.repeat(core.MAX_SYNC_REQUEST_BYTES) },
})) {
  test(`${description} blocks no other record`, async () => {
    const { phone, tablet, lee, plan } = await createFamily();
    await writeTag(phone, fields);
    await phone.completePlan(plan);
    await syncDevices(phone, tablet);
    assert.deepEqual([tablet.getBalance(lee), phone.engine.getState().rejectedCount], [5, 1]);
  });
}

test('a rejected record syncs once it is corrected', async () => {
  const { phone, tablet } = await createFamily();
  const tag = await writeTag(phone, { name: '' });
  await phone.engine.syncNow();
  await phone.runAction(core.updateTag, { tagId: tag.id, draft: { ...tag, name: 'Music' } });
  await syncDevices(phone, tablet);
  await assertDevicesAgree(phone, tablet);
});

test('a rejected record is sent again only on request', async () => {
  const { phone } = await createFamily();
  const tags = [await writeTag(phone, { name: '' })];
  await phone.engine.syncNow();
  await phone.engine.syncNow();
  await phone.engine.retryRejectedRecords();
  assert.deepEqual(
    phone.requests.map(({ changes }) => changes),
    [{ tags }, {}, { tags }],
  );
});

test('a server restored from an older backup gets back what it lost', async () => {
  const { backend, phone, tablet, lee, plan } = await createFamily();
  const { accountId } = phone.familyStore.getState().syncState;
  const backup = backend.backUpAccount(accountId);
  await phone.completePlan(plan);
  await phone.engine.syncNow();
  backend.restoreAccount(accountId, backup);
  // The restored server's counter passes the phone's cursor before the phone returns.
  for (const name of 'ABC') await tablet.addTag(name);
  await syncDevices(tablet, phone);
  assert.equal(tablet.getBalance(lee), 5);
  await assertDevicesAgree(phone, tablet);
});

test('a collection that an older version ignored is pulled after an update', async () => {
  const { phone, tablet } = await createFamily();
  await phone.addTag('Music');
  await phone.engine.syncNow();
  const syncState = { ...phone.familyStore.getState().syncState, ignoredCollections: ['tags'] };
  await tablet.familyStore.transact(() => ({ syncState }));
  await tablet.launchApp();
  await assertDevicesAgree(phone, tablet);
});
