import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

function createFamilyWithHalfDoneDay() {
  const family = new TestFamily();
  family.completePlan(family.addPlan());
  family.addPlan();
  return family;
}

test("an excused day's pending plans leave the completion rate", () => {
  const family = createFamilyWithHalfDoneDay();
  family.addExcuse();
  assert.equal(family.getTally().percent, 100);
});

test('deleting an excuse restores the completion rate', () => {
  const family = createFamilyWithHalfDoneDay();
  family.runAction(core.deleteExcuses, { excuseIds: [family.addExcuse().id] });
  assert.equal(family.getTally().percent, 50);
});

test('an excuse covers plans added later, up to and including its last day', () => {
  const family = new TestFamily();
  family.addExcuse({ from: '2027-01-11', to: '2027-01-12' });
  const dates = core.listDates({ from: '2027-01-10', to: '2027-01-13' });
  dates.forEach((date) => family.addPlan({ date }));
  assert.deepEqual(
    dates.map((date) => family.getTally(date).pendingCount),
    [1, 0, 0, 1],
  );
});

test("an excuse does not cover another member's plans", () => {
  const family = createFamilyWithHalfDoneDay();
  family.addExcuse({ memberIds: [family.addMember('Mia').id] });
  assert.equal(family.getTally().percent, 50);
});

test('a range that ends before it starts is refused', () => {
  const family = new TestFamily();
  const draft = { memberIds: [family.memberId], from: '2027-01-12', to: '2027-01-11' };
  assert.equal(family.tryAction(core.createExcuses, { draft }).refusal.params.field, 'to');
});

test('a page holds every current excuse and only the latest past ones', () => {
  const family = new TestFamily();
  const dates = ['2027-01-20', '2027-01-02', '2027-01-11', '2027-01-10'];
  dates.forEach((from) => family.addExcuse({ from }));
  const page = core.getExcusePage(family.snapshot, { today: '2027-01-11', pastLimit: 1 });
  const getStartDate = ({ excuse }) => excuse.from;
  assert.deepEqual(page.currentViews.map(getStartDate), ['2027-01-11', '2027-01-20']);
  assert.deepEqual(page.pastViews.map(getStartDate), ['2027-01-10']);
  assert.equal(page.hasMore, true);
});
