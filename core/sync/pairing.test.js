import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { assertFamilyInvariants } from '../testing/invariants.js';
import { TestFamily } from '../testing/testFamily.js';

/** Each side has a Lee of its own. */
const createSides = () => ({
  local: new TestFamily({ idSeed: 'local' }),
  cloud: new TestFamily({ idSeed: 'cloud' }),
});

function listPairedIds(local, cloud, collection) {
  return core
    .findPairs(local.snapshot, cloud.snapshot)
    .filter((pair) => pair.collection === collection)
    .map(({ localRecord, cloudRecord }) => [localRecord.id, cloudRecord.id]);
}

function mergeAllPairs(local, cloud) {
  const pairs = core.findPairs(local.snapshot, cloud.snapshot);
  const snapshot = core.mergeWithCloud(local.snapshot, cloud.snapshot, pairs);
  assertFamilyInvariants(snapshot);
  return snapshot;
}

test('names match regardless of case and character width', () => {
  const { local, cloud } = createSides();
  const expectedPair = [local.addTag('ｍａｔｈｓ').id, cloud.addTag('Maths').id];
  assert.deepEqual(listPairedIds(local, cloud, 'tags'), [expectedPair]);
});

test('a cloud member is offered to only one local member', () => {
  const { local, cloud } = createSides();
  local.addMember('Lee');
  assert.deepEqual(listPairedIds(local, cloud, 'members'), [[local.memberId, cloud.memberId]]);
});

test('a member whom the cloud already holds is not paired with a namesake', () => {
  const { local, cloud } = createSides();
  cloud.snapshot = core.applyRemoteRecords(cloud.snapshot, core.getAllRecords(local.snapshot));
  assert.deepEqual(listPairedIds(local, cloud, 'members'), []);
});

test('an active member is not paired with an archived one', () => {
  const { local, cloud } = createSides();
  cloud.runAction(core.archiveMember, { memberId: cloud.memberId });
  assert.deepEqual(listPairedIds(local, cloud, 'members'), []);
});

test('of several tags with one name, the one under the same parent is paired', () => {
  const { local, cloud } = createSides();
  local.addTag('Reading', local.addTag('Home').id);
  const expectedPair = [local.addTag('Reading').id, cloud.addTag('Reading').id];
  assert.deepEqual(listPairedIds(local, cloud, 'tags'), [expectedPair]);
});

test("a paired tag's plans and children move to the cloud's tag", () => {
  const { local, cloud } = createSides();
  const [localSchool, cloudSchool] = [local.addTag('School'), cloud.addTag('School')];
  const maths = local.addTag('Maths', localSchool.id);
  local.addPlan({ tagId: localSchool.id });
  const { plans, tags } = core.getAllRecords(mergeAllPairs(local, cloud));
  assert.equal(plans[0].tagId, cloudSchool.id);
  assert.deepEqual(tags, [{ ...maths, parentId: cloudSchool.id }, cloudSchool]);
});

test("a paired member's pinned gift stays pinned", () => {
  const { local, cloud } = createSides();
  const gift = local.addGift();
  local.runAction(core.setGiftPinned, { giftId: gift.id, isPinned: true });
  const { id, giftId } = core.findGiftPin(mergeAllPairs(local, cloud), cloud.memberId);
  assert.deepEqual([id, giftId], [core.getGiftPinId(cloud.memberId), gift.id]);
});

test('no record or shard key names the local member after pairing', () => {
  const { local, cloud } = createSides();
  local.completePlan(
    local.addPlan({ points: 30, repeat: { kind: 'daily', endDate: '2027-02-02' } }),
  );
  local.redeemGift(local.addGift());
  const snapshot = mergeAllPairs(local, cloud);
  assert.ok(
    !JSON.stringify([snapshot.summaries, core.getAllRecords(snapshot)]).includes(local.memberId),
  );
  assert.equal(core.getBalance(snapshot, cloud.memberId), 5);
});
