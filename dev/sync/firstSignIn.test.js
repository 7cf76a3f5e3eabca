// A device that already holds records signs in: "Merge" or "Use cloud data".
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as core from '@plumjar/core';
import {
  discardReplacedCopy,
  readReplacedCopy,
} from '@plumjar/mobile-app/features/account/services/replacedCopy.js';
import { createTestBackend } from './testing/testBackends.js';
import {
  assertDevicesAgree,
  createSyncedFamily,
  deliverRequest,
  launchDevice,
  loseReply,
  loseRequest,
  syncDevices,
} from './testing/testDevice.js';

/** The account has a Lee with 5 points. The laptop has signed in with another Lee, who has 7. */
async function createPendingChoice() {
  const family = await createSyncedFamily(createTestBackend({ pageSize: 2 }));
  await family.phone.completePlan(family.plan);
  await family.phone.engine.syncNow();
  const laptop = await launchDevice(family.backend, 'laptop');
  const localLee = await laptop.addMember('Lee');
  await laptop.completePlan(await laptop.addPlan(localLee, { points: 7 }));
  await laptop.signIn();
  return { ...family, laptop, localLee };
}

const countPushedRecords = ({ requests }) =>
  core.sumBy(requests, ({ changes }) => core.countRecords(changes));

describe('the choice', () => {
  test('is not offered on an empty device', async () => {
    const { backend, phone } = await createSyncedFamily(createTestBackend());
    const laptop = await launchDevice(backend, 'laptop');
    const statuses = new Set();
    laptop.engine.subscribe(({ status }) => statuses.add(status));
    await laptop.signIn();
    assert.deepEqual([...statuses], ['syncing', 'idle']);
    await assertDevicesAgree(phone, laptop);
  });

  test('survives a restart, and nothing is pushed until it is made', async () => {
    const { laptop, localLee } = await createPendingChoice();
    await laptop.engine.previewChoice();
    await laptop.launchApp();
    await laptop.addPlan(localLee);
    await laptop.engine.syncNow();
    await laptop.clock.advanceTime(60_000);
    assert.deepEqual(
      [laptop.engine.getState().status, countPushedRecords(laptop)],
      ['needsChoice', 0],
    );
  });

  test('describes both sides', async () => {
    const { laptop, lee, localLee } = await createPendingChoice();
    await laptop.addGift(localLee);
    const { local, cloud } = await laptop.engine.previewChoice();
    const counts = { planCount: 1, specialPlanCount: 0 };
    assert.deepEqual(local, {
      members: [{ member: localLee, balance: 7 }],
      ...counts,
      giftCount: 1,
    });
    assert.deepEqual(cloud, { members: [{ member: lee, balance: 5 }], ...counts, giftCount: 0 });
  });

  test('says when the records came from a different account', async () => {
    const { phone, laptop } = await createPendingChoice();
    await phone.signIn('other parent');
    assert.equal(phone.engine.getState().isFromOtherAccount, true);
    assert.equal(laptop.engine.getState().isFromOtherAccount, false);
  });
});

describe('merging', () => {
  test('joins the plans and points of paired members', async () => {
    const { phone, laptop, lee, localLee } = await createPendingChoice();
    await laptop.engine.mergeLocalData([localLee.id]);
    await laptop.launchApp();
    await syncDevices(laptop, phone);
    assert.deepEqual([phone.listMemberNames(), phone.getBalance(lee)], [['Lee'], 12]);
    await assertDevicesAgree(phone, laptop);
  });

  test('keeps both members of a declined pair', async () => {
    const { phone, laptop, lee, localLee } = await createPendingChoice();
    await laptop.engine.mergeLocalData([]);
    await syncDevices(laptop, phone);
    assert.deepEqual([phone.getBalance(lee), phone.getBalance(localLee)], [5, 7]);
  });

  test('doubles no record that both sides hold, even if the first reply is lost', async () => {
    const backend = createTestBackend();
    const phone = await launchDevice(backend, 'phone');
    await phone.signIn();
    const lee = await phone.addMember('Lee');
    for (let index = 0; index < 10; index++) {
      const plan = await phone.addPlan(lee, { points: 5 });
      if (index < 4) await phone.completePlan(plan);
    }
    await phone.engine.syncNow();
    const laptop = await launchDevice(backend, 'laptop');
    await laptop.writeRecords(await phone.readRecords());
    await laptop.signIn();

    laptop.interceptSync = loseReply;
    await assert.rejects(laptop.engine.mergeLocalData(), { code: 'network' });
    laptop.interceptSync = deliverRequest;
    await laptop.engine.mergeLocalData();
    await syncDevices(laptop, phone);

    const { members, plans, ledgerEntries } = await laptop.readRecords();
    const totals = [members.length, plans.length, ledgerEntries.length, laptop.getBalance(lee)];
    assert.deepEqual(totals, [1, 10, 4, 20]);
    await assertDevicesAgree(phone, laptop);
  });

  test('follows a pairing that another device made for the same records', async () => {
    const { backend, phone, laptop, lee, localLee } = await createPendingChoice();
    const desktop = await launchDevice(backend, 'desktop');
    await desktop.writeRecords(await laptop.readRecords());
    await desktop.addPoints(localLee, 1);
    await laptop.engine.mergeLocalData([localLee.id]);
    await laptop.engine.syncNow();

    await desktop.signIn();
    await desktop.engine.mergeLocalData([]);
    await syncDevices(desktop, phone);
    assert.deepEqual([phone.listMemberNames(), phone.getBalance(lee)], [['Lee'], 13]);
    await assertDevicesAgree(phone, desktop);
  });

  test('into a different account sends the records that were synced before', async () => {
    const { backend, phone } = await createPendingChoice();
    await phone.signIn('other parent');
    await phone.engine.mergeLocalData();
    const desktop = await launchDevice(backend, 'desktop');
    await desktop.signIn('other parent');
    assert.deepEqual(desktop.listMemberNames(), ['Lee']);
    await assertDevicesAgree(phone, desktop);
  });
});

describe('using cloud data', () => {
  test("replaces the device's records and pushes none of them", async () => {
    const { phone, laptop } = await createPendingChoice();
    await laptop.engine.replaceLocalData();
    await laptop.launchApp();
    assert.equal(countPushedRecords(laptop), 0);
    await assertDevicesAgree(phone, laptop);
  });

  test('keeps a copy of the replaced records, also when pressed twice', async () => {
    const { laptop } = await createPendingChoice();
    const expectedRecords = await laptop.runQuery(core.getAllRecords);
    await Promise.all([laptop.engine.replaceLocalData(), laptop.engine.replaceLocalData()]);
    await laptop.launchApp();
    assert.deepEqual(await readReplacedCopy(laptop), JSON.parse(JSON.stringify(expectedRecords)));
    assert.equal(laptop.engine.getState().replacedCopySavedAt, laptop.getActionContext().now);
  });

  test('includes a change made while the copy is being written', async (context) => {
    const { laptop } = await createPendingChoice();
    const { setMany } = laptop.storage;
    const addTagAndWrite = (values) => laptop.addTag('Music').then(() => setMany(values));
    context.mock.method(laptop.storage, 'setMany').mock.mockImplementationOnce(addTagAndWrite);
    await laptop.engine.replaceLocalData();
    assert.equal((await readReplacedCopy(laptop)).tags.length, 1);
  });

  test('frees the storage of a discarded copy', async () => {
    const { laptop, localLee } = await createPendingChoice();
    await laptop.engine.replaceLocalData();
    await discardReplacedCopy(laptop);
    assert.equal(await readReplacedCopy(laptop), null);
    assert.ok(![...laptop.storage.values].join().includes(localLee.id));
  });

  test('changes nothing when the download fails halfway', async () => {
    const { laptop } = await createPendingChoice();
    const expectedValues = new Map(laptop.storage.values);
    laptop.interceptSync = (sendRequest) =>
      laptop.requests.length > 1 ? loseRequest() : sendRequest();
    await assert.rejects(laptop.engine.replaceLocalData(), { code: 'network' });
    assert.deepEqual(laptop.storage.values, expectedValues);
  });

  for (const [writeIndex, description] of ['the copy', 'the cloud records'].entries()) {
    test(`keeps the records and an earlier copy when storage refuses ${description}`, async (context) => {
      const { laptop } = await createPendingChoice();
      await laptop.engine.replaceLocalData();
      await laptop.signIn('other parent');
      const expectedValues = new Map(laptop.storage.values);
      const refuseWrite = () => Promise.reject(new Error('Storage is full'));
      context.mock
        .method(laptop.storage, 'setMany')
        .mock.mockImplementationOnce(refuseWrite, writeIndex);
      await assert.rejects(laptop.engine.replaceLocalData(), /Storage is full/);
      assert.deepEqual(laptop.storage.values, expectedValues);
    });
  }
});
