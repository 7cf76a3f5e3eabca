import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

function listRows(family, filter) {
  const { rows } = core.getLedgerPage(family.snapshot, { memberId: family.memberId, ...filter });
  return rows.map(({ entry, balance }) => [entry.delta, balance]);
}

test('an adjustment logs a signed amount with its reason', () => {
  const family = new TestFamily();
  const input = { memberId: family.memberId, draft: { delta: '−４', note: ' Late ' } };
  const [{ type, delta, note }] = family.runAction(core.adjustPoints, input).ledgerEntries;
  assert.deepEqual({ type, delta, note }, { type: 'manual', delta: -4, note: 'Late' });
});

test('an adjustment of 0 is refused', () => {
  const family = new TestFamily();
  const input = { memberId: family.memberId, draft: { delta: '0', note: 'None' } };
  assert.equal(family.tryAction(core.adjustPoints, input).refusal.params.field, 'delta');
});

test('a filtered ledger keeps the true running balance', () => {
  const family = new TestFamily();
  family.addPoints(30);
  family.redeemGift(family.addGift({ cost: 25 }));
  family.addPoints(1);
  family.setTime('2027-03-01');
  family.addPoints(100);
  assert.deepEqual(listRows(family, { types: ['redeem'] }), [[-25, 5]]);
});

test("a late tick is listed at its own time, not in its plan's month", () => {
  const family = new TestFamily({ today: '2027-01-11' });
  const plan = family.addPlan({ points: 5 });
  family.setTime('2027-02-10');
  family.addPoints(2);
  family.setTime('2027-03-10');
  family.completePlan(plan);
  assert.deepEqual(listRows(family), [
    [5, 7],
    [2, 2],
  ]);
});

test("a period's entries follow local days, not UTC ones", () => {
  const family = new TestFamily();
  family.setTime('2027-01-31', '23:30');
  family.addPoints(3);
  family.setTime('2027-02-01', '00:30');
  family.addPoints(4);
  const january = { memberId: family.memberId, from: '2027-01-01', to: '2027-01-31' };
  assert.deepEqual(
    core.listLedgerEntries(family.snapshot, january).map(({ delta }) => delta),
    [3],
  );
});

test('every entry type belongs to exactly one specific filter', () => {
  const { all, ...specificFilters } = core.LEDGER_FILTERS;
  assert.deepEqual(Object.values(specificFilters).flat().sort(), [...all].sort());
});

test('a typed minus of any kind overrides the default sign', () => {
  for (const text of ['-5', ' −5', '－５']) {
    assert.deepEqual(core.splitTypedSign(text, '+'), { sign: '-', magnitude: '5' });
  }
});

test('text without a sign takes the default sign', () => {
  assert.deepEqual(core.splitTypedSign('5', '-'), { sign: '-', magnitude: '5' });
});

test('an invalid adjustment previews as no change', () => {
  assert.deepEqual(['-4', '+', '1.5', '100000'].map(core.parseAdjustmentDelta), [-4, 0, 0, 0]);
});
