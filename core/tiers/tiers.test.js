import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily, createMemberDraft } from '../testing/testFamily.js';

const PHOTO = { mimeType: 'image/jpeg', data: 'AAAA' };

const createPlusRefusal = (feature) => ({ code: 'plusRequired', params: { feature } });

const tryAddMember = (family, fields) =>
  family.tryAction(core.createMember, { draft: { ...createMemberDraft('Ada'), ...fields } });

function createLapsedFamily() {
  const family = new TestFamily({ isPlus: true });
  family.addMember('Mia');
  const sam = family.addMember('Sam');
  const samPlan = family.addPlan({ memberId: sam.id });
  family.isPlus = false;
  return { family, sam, samPlan };
}

test('a third member needs Plus', () => {
  const family = new TestFamily();
  family.addMember('Mia');
  assert.deepEqual(tryAddMember(family).refusal, createPlusRefusal('members'));
});

test('five members are the most, even with Plus', () => {
  const family = new TestFamily({ isPlus: true });
  ['Mia', 'Sam', 'Kim', 'Joe'].forEach((name) => family.addMember(name));
  assert.deepEqual(tryAddMember(family).refusal, { code: 'memberLimit', params: { max: 5 } });
});

test('an archived member frees a slot, and restoring past the limit needs Plus', () => {
  const family = new TestFamily();
  const memberId = family.addMember('Mia').id;
  family.runAction(core.archiveMember, { memberId });
  family.addMember('Sam');
  assert.deepEqual(
    family.tryAction(core.unarchiveMember, { memberId }).refusal,
    createPlusRefusal('members'),
  );
});

test('deleting a member hides their plans and leaves their ledger as it was', () => {
  const family = new TestFamily();
  const plan = family.addPlan({ points: 5 });
  family.completePlan(plan);
  family.runAction(core.deleteMember, { memberId: family.memberId });
  assert.equal(core.findPlanView(family.snapshot, plan), null);
  assert.deepEqual(family.listLedger(), [['planDone', 5]]);
});

test('after a lapse, the third member is viewable but read-only', () => {
  const { family, sam, samPlan } = createLapsedFamily();
  assert.equal(family.listPlanViews(sam.id).length, 1);
  assert.deepEqual(
    family.tryAction(core.completePlan, { planRef: samPlan }).refusal,
    createPlusRefusal('readOnlyMember'),
  );
});

test('after a lapse, the member order is frozen', () => {
  const { family, sam } = createLapsedFamily();
  assert.deepEqual(
    family.tryAction(core.reorderMembers, { memberIds: [sam.id] }).refusal,
    createPlusRefusal('memberOrder'),
  );
});

test('a sixth gift needs Plus', () => {
  const family = new TestFamily();
  Array.from({ length: 5 }, () => family.addGift());
  const draft = { memberIds: [family.memberId], name: 'Zoo', cost: 1 };
  assert.deepEqual(
    family.tryAction(core.createGifts, { draft }).refusal,
    createPlusRefusal('gifts'),
  );
});

test('gifts over the limit stay redeemable after a lapse', () => {
  const family = new TestFamily({ isPlus: true });
  const gifts = Array.from({ length: 6 }, () => family.addGift({ cost: 25 }));
  family.addPoints(30);
  family.isPlus = false;
  family.redeemGift(gifts[5]);
  assert.equal(family.getBalance(), 5);
});

test('an image avatar needs Plus', () => {
  const { refusal } = tryAddMember(new TestFamily(), { avatarType: 'image', newImage: PHOTO });
  assert.deepEqual(refusal, createPlusRefusal('imageAvatars'));
});

test('a member keeps an image avatar when renamed after a lapse', () => {
  const family = new TestFamily({ isPlus: true });
  const [member] = tryAddMember(family, { avatarType: 'image', newImage: PHOTO }).changes.members;
  family.isPlus = false;
  const draft = { ...createMemberDraft('Ida'), avatarType: 'image' };
  const [renamedMember] = family.runAction(core.updateMember, {
    memberId: member.id,
    draft,
  }).members;
  assert.equal(
    core.findImageUri(family.snapshot, renamedMember.avatarValue),
    'data:image/jpeg;base64,AAAA',
  );
});

test('a Plus theme falls back to the default without Plus', () => {
  assert.deepEqual(
    [true, false].map((isPlus) => core.getEffectiveThemeId(isPlus, 'custom')),
    ['custom', 'plum'],
  );
});

test('the free week board reaches one week each way', () => {
  const availability = [-2, -1, 0, 1, 2].map((offset) =>
    core.isFeatureAvailable(false, 'weeks', offset),
  );
  assert.deepEqual(availability, [false, true, true, true, false]);
});

test('a subscription ends at expiresAt, and a lifetime purchase never does', () => {
  const entitlement = { plus: true, lifetime: false, expiresAt: '2027-02-01T00:00:00.000Z' };
  assert.equal(core.isPlusActive(entitlement, '2027-01-31T23:59:59.999Z'), true);
  assert.equal(core.isPlusActive(entitlement, '2027-02-01T00:00:00.000Z'), false);
  assert.equal(
    core.isPlusActive({ ...entitlement, lifetime: true }, '2030-01-01T00:00:00.000Z'),
    true,
  );
});

const STATUS_CASES = [
  ['free', null],
  ['subscribed', { plus: true, expiresAt: '2027-02-01T00:00:00.000Z', lifetime: false }],
  ['active', { plus: true, expiresAt: null, lifetime: false }],
  ['lifetime', { plus: true, expiresAt: null, lifetime: true }],
  ['lapsed', { plus: true, expiresAt: '2027-01-01T00:00:00.000Z', lifetime: false }],
];

for (const [expectedStatus, entitlement] of STATUS_CASES) {
  test(`the status of ${JSON.stringify(entitlement)} on 11 January is ${expectedStatus}`, () => {
    assert.equal(core.getPlusStatus(entitlement, '2027-01-11T12:00:00.000Z'), expectedStatus);
  });
}
