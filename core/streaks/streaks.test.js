import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const DATES = core.listDates({ from: '2026-12-28', to: '2027-01-04' });

const getStreak = ({ snapshot, memberId, today }) => core.getStreak(snapshot, { memberId, today });

function createFamilyWithDoneDays(dates) {
  const family = new TestFamily({ today: '2027-01-11' });
  dates.forEach((date) => family.completePlan(family.addPlan({ date })));
  return family;
}

/** The reference implementation, which reads every day's tally. */
function computeStreakByDay(family, today) {
  const { snapshot, memberId } = family;
  const lengths = [0];
  for (const date of DATES.filter((candidate) => candidate <= today)) {
    const { tally, excuse } = core.getDayView(snapshot, { memberId, date });
    if (tally.percent === 100) lengths.push(lengths.at(-1) + 1);
    else if (tally.totalCount > 0 && !excuse && date !== today) lengths.push(0);
  }
  return { currentLength: lengths.at(-1), longestLength: Math.max(...lengths) };
}

test('days without plans keep a streak, even across months', () => {
  const family = createFamilyWithDoneDays(['2026-10-31', '2027-01-08', '2027-01-11']);
  assert.equal(getStreak(family).currentLength, 3);
});

test('an unfinished today keeps a streak', () => {
  const family = createFamilyWithDoneDays(['2027-01-10']);
  family.addPlan();
  assert.equal(getStreak(family).currentLength, 1);
});

test('a missed day ends the current streak but not the longest', () => {
  const family = createFamilyWithDoneDays(['2027-01-07', '2027-01-08', '2027-01-10']);
  family.addPlan({ date: '2027-01-09' });
  assert.deepEqual(getStreak(family), { currentLength: 1, longestLength: 2 });
});

test('an excused day keeps a streak', () => {
  const family = createFamilyWithDoneDays(['2027-01-08', '2027-01-10']);
  family.addPlan({ date: '2027-01-09' });
  family.addExcuse({ from: '2027-01-09' });
  assert.equal(getStreak(family).currentLength, 2);
});

test('a plan that is done ahead of its day does not count yet', () => {
  assert.equal(getStreak(createFamilyWithDoneDays(['2027-01-12'])).currentLength, 0);
});

test('after every action, the streak from summaries equals a day-by-day computation', () => {
  const operations = {
    leavePending: () => {},
    complete: (family, planRef) => family.completePlan(planRef),
    markNotDone: (family, planRef) => family.runAction(core.markPlanNotDone, { planRef }),
    skip: (family, planRef) => family.runAction(core.setPlanSkipped, { planRef, isSkipped: true }),
    delete: (family, planRef) => family.runAction(core.deletePlan, { planRef, scope: 'one' }),
    excuse: (family, { date }) => family.addExcuse({ from: date, to: core.addDays(date, 1) }),
    moveAndComplete(family, planRef, date) {
      family.runAction(core.movePlan, { planRef, date });
      family.completePlan(planRef);
    },
  };
  const dateArbitrary = fc.constantFrom(...DATES);
  const stepArbitrary = fc.record({
    operation: fc.oneof(fc.constant('complete'), fc.constantFrom(...Object.keys(operations))),
    date: dateArbitrary,
    targetDate: dateArbitrary,
    today: dateArbitrary,
  });

  const property = fc.property(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), (steps) => {
    const family = new TestFamily();
    for (const { operation, date, targetDate, today } of steps) {
      operations[operation](family, family.addPlan({ date }), targetDate);
      assert.deepEqual(getStreak({ ...family, today }), computeStreakByDay(family, today));
    }
  });
  fc.assert(property, { seed: 20270111, numRuns: 200 });
});
