// What must hold for any family's records. Computed without core's rules, as a second opinion.
import assert from 'node:assert/strict';
import * as core from '../index.js';

const sumDeltas = (entries) => entries.reduce((sum, { delta }) => sum + delta, 0);

function listExpectedNets({
  plans = [],
  planStates = [],
  specialPlans = [],
  goalItems = [],
  redemptions = [],
}) {
  const planNets = plans.map((plan) => {
    const state = planStates.find(({ planId }) => planId === plan.id);
    const keepsReward = state?.status === 'done' && (!plan.deleted || plan.droppedByRule);
    return [plan, keepsReward || state?.status === 'notDone' ? state.amount : 0];
  });
  const specialPlanNets = specialPlans.map((plan) => {
    const items = goalItems.filter((item) => item.specialPlanId === plan.id && !item.deleted);
    const isAchieved = items.length > 0 && items.every(({ done }) => done);
    return [plan, isAchieved && !plan.deleted ? plan.points : 0];
  });
  const redemptionNets = redemptions.map((redemption) => [
    redemption,
    redemption.status === 'active' ? -redemption.cost : 0,
  ]);
  return [...planNets, ...specialPlanNets, ...redemptionNets];
}

function assertNetsAreOwed(snapshot, records) {
  for (const [subject, expectedNet] of listExpectedNets(records)) {
    if (!core.findMember(snapshot, subject.memberId)) continue;
    const entries = (records.ledgerEntries ?? []).filter(({ refId }) => refId === subject.id);
    assert.equal(sumDeltas(entries), expectedNet, `ledger net of ${JSON.stringify(subject)}`);
  }
}

function assertBalancesEqualLedger(snapshot, { members = [], ledgerEntries = [] }) {
  for (const { id } of members) {
    const entries = ledgerEntries.filter(({ memberId }) => memberId === id);
    assert.equal(core.getBalance(snapshot, id), sumDeltas(entries), `balance of member ${id}`);
  }
}

function assertStockIsDerived(snapshot, { members = [], redemptions = [] }) {
  for (const { gift, stockLeft } of members.flatMap(({ id }) => core.listGiftViews(snapshot, id))) {
    const active = redemptions.filter(
      ({ giftId, status }) => giftId === gift.id && status === 'active',
    );
    const expectedStock = gift.stock == null ? null : Math.max(0, gift.stock - active.length);
    assert.equal(stockLeft, expectedStock, `stockLeft of gift ${gift.id}`);
  }
}

function assertOccurrencesAreUnique({ plans = [] }) {
  const keys = plans
    .filter(({ seriesId }) => seriesId)
    .map((plan) => `${plan.seriesId} ${plan.occurrenceDate ?? plan.date}`);
  assert.deepEqual(keys, [...new Set(keys)], 'occurrences by series and date');
}

function assertRecordsAreValid(records) {
  for (const { collection, record } of core.flattenRecordSet(records)) {
    assert.equal(core.validateRecord(collection, record).reason, undefined);
  }
}

/** @param {object} snapshot With every shard loaded. */
export function assertFamilyInvariants(snapshot) {
  const records = core.getAllRecords(snapshot);
  assertNetsAreOwed(snapshot, records);
  assertBalancesEqualLedger(snapshot, records);
  assertStockIsDerived(snapshot, records);
  assertOccurrencesAreUnique(records);
  assertRecordsAreValid(records);
}
