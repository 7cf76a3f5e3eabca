// Two devices change the same family while neither sees the other.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '@plumjar/core';
import { createMemberDraft } from '@plumjar/core/testing/testFamily.js';
import { createTestBackend } from './testing/testBackends.js';
import {
  assertDevicesAgree,
  createSyncedFamily,
  deliverRequest,
  launchDevice,
  loseRequest,
  syncDevices,
} from './testing/testDevice.js';

const createFamily = () => createSyncedFamily(createTestBackend());

async function editPlan(device, planRef, { repeat, ...fields }) {
  const stored = await device.runQuery(core.findPlanDraft, { planRef, weekStart: 1, region: 'CN' });
  const draft = { ...stored, ...fields, repeat: { ...stored.repeat, ...repeat } };
  return device.runAction(core.updatePlan, { planRef, draft });
}

const moveTag = (device, tag, parent) =>
  device.runAction(core.updateTag, { tagId: tag.id, draft: { ...tag, parentId: parent.id } });

const listTagParents = async (device) =>
  (await device.runQuery(core.listTagNodes)).map(({ tag, parentId }) => [tag.name, parentId]);

const getStockLeft = async (device, gift) =>
  (await device.runQuery(core.findGiftView, gift.id)).stockLeft;

async function createDoubleTick() {
  const family = await createFamily();
  await family.phone.completePlan(family.plan);
  await family.tablet.completePlan(family.plan);
  await syncDevices(family.phone, family.tablet);
  return family;
}

test('a plan ticked on two devices is paid once', async () => {
  const { phone, tablet, lee } = await createDoubleTick();
  assert.deepEqual([phone.getBalance(lee), tablet.getBalance(lee)], [5, 5]);
});

test('one undo reverses a plan ticked on two devices', async () => {
  const { phone, tablet, lee, plan } = await createDoubleTick();
  await phone.runAction(core.reopenPlan, { planRef: plan });
  await syncDevices(phone, tablet);
  assert.deepEqual([phone.getBalance(lee), tablet.getBalance(lee)], [0, 0]);
});

test('a later edit keeps the tick and the amount of the other device', async () => {
  const { phone, tablet, lee, plan } = await createFamily();
  await phone.completePlan(plan);
  tablet.clock.time += 60_000;
  await editPlan(tablet, plan, { title: 'Violin', points: 8 });
  await syncDevices(phone, tablet);
  const view = await phone.runQuery(core.findPlanView, plan);
  assert.deepEqual([view.plan.title, view.status, phone.getBalance(lee)], ['Violin', 'done', 5]);
  await assertDevicesAgree(phone, tablet);
});

test('an undo on a device with a slow clock wins over the tick that it saw', async () => {
  const { phone, tablet, lee, plan } = await createFamily();
  await phone.completePlan(plan);
  await syncDevices(phone, tablet);
  tablet.clock.time -= 3_600_000;
  await tablet.runAction(core.reopenPlan, { planRef: plan });
  await syncDevices(tablet, phone);
  assert.equal(phone.getBalance(lee), 0);
});

test('a plan made repeating on two devices converges when one had pulled only the series', async () => {
  const { phone, tablet, plan } = await createSyncedFamily(createTestBackend({ pageSize: 1 }));
  const repeat = { kind: 'daily', endDate: core.addDays(plan.date, 1) };
  phone.clock.time += 60_000;
  await editPlan(phone, plan, { points: 6, repeat });
  await phone.engine.syncNow();
  tablet.interceptSync = (sendRequest) =>
    tablet.requests.length > 1 ? loseRequest() : sendRequest();
  await tablet.engine.syncNow();
  await editPlan(tablet, plan, { points: 7, repeat });
  tablet.interceptSync = deliverRequest;
  await syncDevices(tablet, phone);
  await assertDevicesAgree(phone, tablet);
});

test('both redemptions of the last gift stand', async () => {
  const { phone, tablet, lee } = await createFamily();
  await phone.addPoints(lee, 30);
  const gift = await phone.addGift(lee, { cost: 25, stockLeft: 1 });
  await syncDevices(phone, tablet);
  await phone.redeemGift(gift);
  await tablet.redeemGift(gift);
  await syncDevices(phone, tablet);

  const statuses = (await phone.readRecords()).redemptions.map(({ status }) => status);
  assert.deepEqual(statuses, ['active', 'active']);
  assert.deepEqual([phone.getBalance(lee), await getStockLeft(phone, gift)], [-20, 0]);
  await assertDevicesAgree(phone, tablet);
});

test('a redemption counts against stock that the other device has set meanwhile', async () => {
  const { phone, tablet, lee } = await createFamily();
  await phone.addPoints(lee, 30);
  const gift = await phone.addGift(lee, { stockLeft: 1 });
  await syncDevices(phone, tablet);
  const draft = { ...gift, memberIds: [lee.id], stockLeft: 5 };
  await phone.runAction(core.updateGift, { giftId: gift.id, draft, initialStockLeft: 1 });
  await tablet.redeemGift(gift);
  await syncDevices(phone, tablet);
  assert.deepEqual([await getStockLeft(phone, gift), await getStockLeft(tablet, gift)], [4, 4]);
});

test('a deleted member stays deleted when the other device ticks and adds plans', async () => {
  const { phone, tablet, lee, plan } = await createFamily();
  await phone.runAction(core.deleteMember, { memberId: lee.id });
  tablet.clock.time += 60_000;
  await tablet.completePlan(plan);
  await tablet.addPlan(lee);
  await syncDevices(phone, tablet);
  assert.deepEqual(tablet.listMemberNames(), []);
  await assertDevicesAgree(phone, tablet);
});

test('a later reorder does not revive a deleted member', async () => {
  const { phone, tablet, lee } = await createFamily();
  const mia = await tablet.addMember('Mia');
  phone.clock.time += 60_000;
  await phone.runAction(core.deleteMember, { memberId: lee.id });
  tablet.clock.time += 120_000;
  await tablet.runAction(core.reorderMembers, { memberIds: [mia.id, lee.id] });
  await syncDevices(tablet, phone);
  assert.deepEqual(tablet.listMemberNames(), ['Mia']);
  await assertDevicesAgree(phone, tablet);
});

test('a later handover does not undo a cancellation', async () => {
  const { phone, tablet, lee } = await createFamily();
  await phone.addPoints(lee, 30);
  const [redemptionRef] = (await phone.redeemGift(await phone.addGift(lee))).redemptions;
  await syncDevices(phone, tablet);
  phone.clock.time += 60_000;
  await phone.runAction(core.cancelRedemption, { redemptionRef });
  tablet.clock.time += 120_000;
  await tablet.runAction(core.setRedemptionHandedOver, { redemptionRef, isHandedOver: true });
  await syncDevices(tablet, phone);
  assert.equal(tablet.getBalance(lee), 30);
  await assertDevicesAgree(phone, tablet);
});

test("a later edit of a goal item's text keeps the tick of the other device", async () => {
  const { phone, tablet, lee, plan } = await createFamily();
  const draft = { ...core.createSpecialPlanDraft(plan.date), title: 'Swim', points: 20 };
  const { goalItems } = await phone.runAction(core.createSpecialPlan, {
    memberId: lee.id,
    draft: { ...draft, items: [{ itemId: null, text: 'Flaot' }] },
  });
  const [{ id: itemId, specialPlanId }] = goalItems;
  await syncDevices(phone, tablet);
  phone.clock.time += 60_000;
  await phone.runAction(core.setGoalItemDone, { itemId, done: true });
  tablet.clock.time += 120_000;
  await tablet.runAction(core.updateSpecialPlan, {
    specialPlanId,
    draft: { ...draft, items: [{ itemId, text: 'Float' }] },
  });
  await syncDevices(tablet, phone);
  assert.equal(tablet.getBalance(lee), 20);
  await assertDevicesAgree(phone, tablet);
});

test('a member who is revived by a later edit is not paid twice', async () => {
  const { backend, phone, tablet, lee, plan } = await createFamily();
  const laptop = await launchDevice(backend, 'laptop');
  await laptop.signIn();
  await phone.completePlan(plan);
  await phone.runAction(core.deleteMember, { memberId: lee.id });
  await tablet.completePlan(plan);
  await syncDevices(phone, tablet);
  laptop.clock.time += 60_000;
  await laptop.runAction(core.updateMember, { memberId: lee.id, draft: createMemberDraft('Leo') });
  await syncDevices(laptop, phone, tablet);
  assert.deepEqual([phone.listMemberNames(), phone.getBalance(lee)], [['Leo'], 5]);
  await assertDevicesAgree(phone, tablet, laptop);
});

test('a plan added under a tag that was deleted meanwhile is visible and untagged', async () => {
  const { phone, tablet, lee } = await createFamily();
  const maths = await phone.addTag('Maths');
  await syncDevices(phone, tablet);
  await phone.runAction(core.deleteTag, { tagId: maths.id });
  const planRef = await tablet.addPlan(lee, { tagId: maths.id });
  await syncDevices(phone, tablet);
  const { plan } = await phone.runQuery(core.findPlanView, planRef);
  assert.equal(await phone.runQuery(core.findTag, plan.tagId), null);
  await assertDevicesAgree(phone, tablet);
});

test('a tag added under a tag that was deleted meanwhile moves up a level', async () => {
  const { phone, tablet } = await createFamily();
  const school = await phone.addTag('School');
  const maths = await phone.addTag('Maths', school.id);
  await syncDevices(phone, tablet);
  await phone.runAction(core.deleteTag, { tagId: maths.id });
  await tablet.addTag('Algebra', maths.id);
  await syncDevices(phone, tablet);
  assert.deepEqual(await listTagParents(phone), [
    ['School', null],
    ['Algebra', school.id],
  ]);
  await assertDevicesAgree(phone, tablet);
});

test('of two moves that form a tag cycle, the later one stands', async () => {
  const { phone, tablet } = await createFamily();
  const school = await phone.addTag('School');
  const music = await phone.addTag('Music');
  await syncDevices(phone, tablet);
  await moveTag(phone, school, music);
  tablet.clock.time += 60_000;
  await moveTag(tablet, music, school);
  await syncDevices(phone, tablet);
  assert.deepEqual(await listTagParents(phone), [
    ['School', null],
    ['Music', school.id],
  ]);
  assert.deepEqual(await listTagParents(tablet), await listTagParents(phone));
});

test('a field from a newer version survives an edit on an older one', async () => {
  const { phone, tablet, plan } = await createFamily();
  const newerPlan = core.reviseRecord(plan, { sticker: { id: 7 } }, phone.getActionContext());
  await phone.writeRecords({ plans: [newerPlan] });
  await syncDevices(phone, tablet);
  await editPlan(tablet, plan, { title: 'Violin' });
  await syncDevices(tablet, phone);
  const [{ title, sticker }] = (await phone.readRecords()).plans;
  assert.deepEqual([title, sticker], ['Violin', { id: 7 }]);
});
