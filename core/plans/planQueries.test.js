import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

test("a day's points are those of the plans dated that day, whenever they were ticked", () => {
  const family = new TestFamily({ today: '2027-01-11' });
  const plan = family.addPlan({ points: 5 });
  family.setTime('2027-01-12');
  family.completePlan(plan);
  assert.deepEqual(
    [family.getTally('2027-01-11').points, family.getTally('2027-01-12').points],
    [5, 0],
  );
});

test('a day counts done, pending and not-done plans', () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan({ points: 5 }));
  family.runAction(core.markPlanNotDone, { planRef: family.addPlan({ penalty: 3 }) });
  family.addPlan();
  assert.deepEqual(family.getTally(), {
    doneCount: 1,
    pendingCount: 1,
    notDoneCount: 1,
    totalCount: 3,
    percent: 33,
    points: 2,
  });
});

test('a day without plans has no completion rate', () => {
  assert.equal(new TestFamily().getTally().percent, null);
});

test('a partly done period is never rounded to 100%', () => {
  const views = [
    ...Array(999).fill({ status: 'done', amount: 1 }),
    { status: 'pending', amount: 0 },
  ];
  assert.equal(core.tallyPlans(views).percent, 99);
});

test('plans are ordered by time, with untimed ones last', () => {
  const family = new TestFamily();
  [null, '19:00', '07:00'].forEach((time) => family.addPlan({ time }));
  assert.deepEqual(
    family.listPlanViews().map(({ plan }) => plan.time),
    ['07:00', '19:00', null],
  );
});

test('a backdated plan is unplanned once it is done', () => {
  const family = new TestFamily({ today: '2027-01-11' });
  const plan = family.addPlan({ date: '2027-01-10' });
  assert.equal(core.isUnplanned(core.findPlanView(family.snapshot, plan)), false);
  family.completePlan(plan);
  assert.equal(core.isUnplanned(core.findPlanView(family.snapshot, plan)), true);
});

test('a plan made late on its own day is unplanned only if completed on a later day', () => {
  const family = new TestFamily();
  family.setTime('2027-01-11', '22:00');
  family.completePlan(family.addPlan());
  const latePlan = family.addPlan();
  family.setTime('2027-01-12', '07:00');
  family.completePlan(latePlan);
  assert.deepEqual(family.listPlanViews().map(core.isUnplanned), [false, true]);
});

test('recent plans list each title once, newest first', () => {
  const family = new TestFamily();
  ['Piano', 'Maths', 'Piano'].forEach((title) => family.addPlan({ title }));
  assert.deepEqual(
    core.listRecentPlans(family.snapshot, family).map(({ title }) => title),
    ['Piano', 'Maths'],
  );
});

test('an excuse also covers pending plans that are added later, until it is deleted', () => {
  const family = new TestFamily();
  const draft = { memberIds: [family.memberId], from: family.today, to: family.today };
  const [excuse] = family.runAction(core.createExcuses, { draft }).excuses;
  family.completePlan(family.addPlan());
  family.addPlan();
  assert.equal(family.getTally().percent, 100);
  family.runAction(core.deleteExcuses, { excuseIds: [excuse.id] });
  assert.equal(family.getTally().percent, 50);
});
