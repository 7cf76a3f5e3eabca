import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

function getStatistics({ snapshot, memberId, today }, periodFields) {
  const period = { unit: 'week', date: today, weekStart: 1, ...periodFields };
  return core.getStatistics(snapshot, { memberId, period });
}

const formatCounts = ({ doneCount, totalCount }) => `${doneCount}/${totalCount}`;
const listPercents = ({ intervals }) => intervals.map(({ tally }) => tally.percent);
const listPointChanges = ({ intervals }) => intervals.map(({ pointChange }) => pointChange);

/**
 * The week of 11 January 2027, with Maths under School:
 *
 *   Mon  Maths Q1 done +5    School Q2 done +2    Home Q4 pending
 *   Tue  Maths Q1 not done −3    untagged Q4, ticked on Wednesday
 *   Wed  that tick +4    a gift −6
 *   Fri  Home Q4 pending
 */
function createExampleFamily() {
  const family = new TestFamily({ today: '2027-01-10' });
  const school = family.addTag('School');
  const maths = family.addTag('Maths', school.id);
  const home = family.addTag('Home');
  const sums = family.addPlan({ date: '2027-01-11', tagId: maths.id, quadrant: 'Q1', points: 5 });
  const essay = family.addPlan({ date: '2027-01-11', tagId: school.id, quadrant: 'Q2', points: 2 });
  const quiz = family.addPlan({ date: '2027-01-12', tagId: maths.id, quadrant: 'Q1', penalty: 3 });
  const piano = family.addPlan({ date: '2027-01-12', points: 4 });
  family.addPlan({ date: '2027-01-11', tagId: home.id });
  family.addPlan({ date: '2027-01-15', tagId: home.id });

  family.setTime('2027-01-11');
  family.completePlan(sums);
  family.completePlan(essay);
  family.setTime('2027-01-12');
  family.runAction(core.markPlanNotDone, { planRef: quiz });
  family.setTime('2027-01-13');
  family.completePlan(piano);
  family.redeemGift(family.addGift({ cost: 6 }));
  return family;
}

test("a week's totals match the worked example", () => {
  const { tally, pointChange, unplannedCount } = getStatistics(createExampleFamily());
  assert.deepEqual(
    { ...tally, pointChange, unplannedCount },
    {
      doneCount: 3,
      pendingCount: 2,
      notDoneCount: 1,
      totalCount: 6,
      percent: 50,
      points: 8,
      pointChange: 2,
      unplannedCount: 0,
    },
  );
});

test("a day's rate is that of the plans dated that day", () => {
  assert.deepEqual(listPercents(getStatistics(createExampleFamily())), [
    67,
    50,
    null,
    null,
    0,
    null,
    null,
  ]);
});

test("a day's point change is that of the entries made that day", () => {
  assert.deepEqual(listPointChanges(getStatistics(createExampleFamily())), [7, -3, -2, 0, 0, 0, 0]);
});

test("a tag's tally includes its children's plans, and untagged plans have their own", () => {
  const { tagTallies } = getStatistics(createExampleFamily());
  assert.deepEqual(
    tagTallies.map(({ tag, depth, tally }) => [tag?.name, depth, formatCounts(tally)]),
    [
      ['School', 0, '2/3'],
      ['Maths', 1, '1/2'],
      ['Home', 0, '0/2'],
      [undefined, 0, '1/1'],
    ],
  );
});

test('each quadrant that has plans has a tally', () => {
  const { quadrantTallies } = getStatistics(createExampleFamily());
  assert.deepEqual(
    quadrantTallies.map(({ quadrant, tally }) => `${quadrant} ${formatCounts(tally)}`),
    ['Q1 1/2', 'Q2 1/1', 'Q4 1/3'],
  );
});

test('an untouched day is plotted as 0% only once it has begun', () => {
  const friday = getStatistics(createExampleFamily()).intervals[4];
  assert.equal(core.getPlottedPercent(friday, '2027-01-14'), null);
  assert.equal(core.getPlottedPercent(friday, '2027-01-15'), 0);
});

test('a month has an interval for each day', () => {
  const { intervals } = getStatistics(new TestFamily(), { unit: 'month', date: '2028-02-10' });
  assert.equal(intervals.length, 29);
});

test('a year has an interval for each month', () => {
  const family = createExampleFamily();
  family.setTime('2027-03-02');
  family.completePlan(family.addPlan({ points: 9 }));
  const statistics = getStatistics(family, { unit: 'year' });
  assert.deepEqual(listPercents(statistics), [50, null, 100, ...Array(9).fill(null)]);
  assert.deepEqual(listPointChanges(statistics), [2, 0, 9, ...Array(9).fill(0)]);
});

test('the point change sums entries of every type', () => {
  const family = new TestFamily();
  family.addPoints(30);
  family.redeemGift(family.addGift({ cost: 25 }));
  assert.equal(getStatistics(family).pointChange, 5);
});

test('an entry belongs to its local day, not its UTC day', () => {
  const family = new TestFamily({ today: '2026-12-31' });
  family.setTime('2026-12-31', '23:30');
  family.addPoints(4);
  assert.equal(listPointChanges(getStatistics(family, { unit: 'year' })).at(-1), 4);
  assert.equal(getStatistics(family, { unit: 'year', date: '2027-01-01' }).pointChange, 0);
});

test('a backdated plan counts as unplanned only once it is done', () => {
  const family = new TestFamily({ today: '2027-01-13' });
  family.completePlan(family.addPlan());
  family.completePlan(family.addPlan());
  family.completePlan(family.addPlan({ date: '2027-01-12' }));
  family.addPlan({ date: '2027-01-12' });
  const { tally, unplannedCount } = getStatistics(family);
  assert.deepEqual([tally.percent, unplannedCount], [75, 1]);
});

test('a plan made on its own day and ticked the next day is unplanned', () => {
  const family = new TestFamily({ today: '2027-01-11' });
  const plan = family.addPlan();
  family.setTime('2027-01-12');
  family.completePlan(plan);
  assert.equal(getStatistics(family).unplannedCount, 1);
});

test("the week start decides whether Sunday's plan counts with Monday's", () => {
  const family = new TestFamily({ today: '2027-01-10' });
  family.completePlan(family.addPlan());
  family.addPlan({ date: '2027-01-11' });
  family.setTime('2027-01-11');
  assert.equal(getStatistics(family, { weekStart: 0 }).tally.percent, 50);
  assert.equal(getStatistics(family, { weekStart: 1 }).tally.percent, 0);
});

test('a skipped plan counts nowhere', () => {
  const family = new TestFamily();
  family.runAction(core.setPlanSkipped, { planRef: family.addPlan(), isSkipped: true });
  const { tally, tagTallies, quadrantTallies } = getStatistics(family);
  assert.deepEqual([tally.percent, tagTallies, quadrantTallies], [null, [], []]);
});

test("another member's plans and points are not counted", () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan({ memberId: family.addMember('Mia').id }));
  const { tally, pointChange } = getStatistics(family);
  assert.deepEqual([tally.totalCount, pointChange], [0, 0]);
});
