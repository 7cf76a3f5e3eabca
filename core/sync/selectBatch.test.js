import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

/** Selects and acknowledges batches until nothing is unsent. */
function drainBatches(family, limits) {
  const batchLimits = { maxRecordCount: 1000, maxByteCount: 1e6, ...limits };
  const batches = [];
  while (core.getSyncCounts(family.snapshot).unsentCount > 0) {
    batches.push(core.selectBatch(family.snapshot, batchLimits));
    family.snapshot = core.acknowledgeRecords(family.snapshot, batches.at(-1), []);
  }
  return batches;
}

test('members go before any other record', () => {
  const family = new TestFamily();
  family.addTag('Music');
  family.addPlan();
  const { plans, tags, members } = core.getAllRecords(family.snapshot);
  family.snapshot = core.applyLocalChanges(core.EMPTY_SNAPSHOT, { plans, tags, members });
  assert.deepEqual(drainBatches(family, { maxRecordCount: 1 })[0], { members });
});

test('a plan, its state and its ledger entry are not split at the record limit', () => {
  const family = new TestFamily();
  drainBatches(family);
  [family.addPlan(), family.addPlan()].forEach((plan) => family.completePlan(plan));
  const batches = drainBatches(family, { maxRecordCount: 4 });
  assert.deepEqual(
    batches.map((batch) => core.collectSubjectIds(batch).size),
    [1, 1],
  );
});

test("a special plan's item travels with its ledger entry from another shard", () => {
  const family = new TestFamily();
  family.addPlan();
  const dates = { startDate: '2027-06-01', endDate: '2027-06-30' };
  const draft = { title: 'Swim', ...dates, points: 20, items: [{ text: 'Float' }] };
  const { goalItems } = family.runAction(core.createSpecialPlan, {
    memberId: family.memberId,
    draft,
  });
  drainBatches(family);
  family.addPlans({ repeat: { kind: 'daily', endDate: '2027-01-20' } });
  const tick = family.runAction(core.setGoalItemDone, { itemId: goalItems[0].id, done: true });
  assert.deepEqual(drainBatches(family, { maxRecordCount: 2 })[0], tick);
});

test('the byte limit counts UTF-8 bytes', () => {
  const family = new TestFamily();
  drainBatches(family);
  for (let count = 0; count < 3; count++) family.addPlan({ notes: '琴'.repeat(500) });
  assert.deepEqual(drainBatches(family, { maxByteCount: 4500 }).map(core.countRecords), [2, 1]);
});

test('a subject that exceeds the limit on its own is split', () => {
  const family = new TestFamily();
  drainBatches(family);
  family.completePlan(family.addPlan());
  assert.deepEqual(drainBatches(family, { maxRecordCount: 2 }).map(core.countRecords), [2, 1]);
});

test('selecting needs only the shards that have unsent records', () => {
  const family = new TestFamily();
  const [plan] = family.addPlans({ repeat: { kind: 'daily', endDate: '2027-06-30' } });
  drainBatches(family);
  const tick = family.completePlan(plan);
  const shardKey = core.getMonthShardKey(plan);
  const snapshot = { ...family.snapshot, shards: { [shardKey]: family.snapshot.shards[shardKey] } };
  assert.deepEqual(core.selectBatch(snapshot), tick);
});
