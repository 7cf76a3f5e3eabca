import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const DAILY_11_TO_15 = { kind: 'daily', startDate: '2027-01-11', endDate: '2027-01-15' };

/** Each plan as 'MM-DD points status'. */
function describePlans(family, memberId) {
  return family
    .listPlanViews(memberId)
    .map(({ plan, status }) => `${plan.date.slice(5)} ${plan.points} ${status}`);
}

const listDays = (family, memberId) =>
  family.listPlanViews(memberId).map(({ plan }) => Number(plan.date.slice(8)));

test('deleting a done plan reverses its points', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ points: 5 });
  family.completePlan(planRef);
  family.runAction(core.deletePlan, { planRef });
  assert.deepEqual(family.listLedger(), [
    ['planDone', 5],
    ['planUndo', -5],
  ]);
});

test('deleting a not-done plan keeps its penalty', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ penalty: 3 });
  family.runAction(core.markPlanNotDone, { planRef });
  family.runAction(core.deletePlan, { planRef });
  assert.equal(family.getBalance(), -3);
});

test('an evening repeat stays on its weekday in a zone behind UTC', () => {
  const family = new TestFamily();
  const repeat = {
    kind: 'weekdays',
    weekdays: [1],
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  };
  family.addPlans({ time: '20:30', repeat });
  assert.deepEqual(listDays(family), [1, 8, 15, 22]);
});

test('"this and future" changes the later pending days and no other finished day', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ points: 5, repeat: DAILY_11_TO_15 });
  family.completePlan(plans[0]);
  family.completePlan(plans[2]);
  family.editPlan(plans[1], { points: 8 }, 'future');
  assert.deepEqual(describePlans(family), [
    '01-11 5 done',
    '01-12 8 pending',
    '01-13 5 done',
    '01-14 8 pending',
    '01-15 8 pending',
  ]);
  assert.equal(family.getBalance(), 10);
});

test('"this one" changes a single occurrence', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ points: 5, repeat: DAILY_11_TO_15 });
  family.editPlan(plans[1], { points: 8 }, 'one');
  assert.deepEqual(
    family.listPlanViews().map(({ plan }) => plan.points),
    [5, 8, 5, 5, 5],
  );
});

test('a day deleted by hand stays deleted after "this and future"', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ repeat: DAILY_11_TO_15 });
  family.runAction(core.deletePlan, { planRef: plans[2] });
  family.editPlan(plans[0], { points: 8 }, 'future');
  assert.deepEqual(listDays(family), [11, 12, 14, 15]);
});

test('days that the rule dropped return under the same ids', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ repeat: DAILY_11_TO_15 });
  family.editPlan(plans[0], { repeat: { endDate: '2027-01-12' } }, 'future');
  assert.deepEqual(listDays(family), [11, 12]);
  family.editPlan(plans[0], { repeat: { endDate: '2027-01-15' } }, 'future');
  assert.deepEqual(
    family.listPlanViews().map(({ plan }) => plan.id),
    plans.map(({ id }) => id),
  );
});

test('deleting "this and future" keeps earlier days and later finished ones', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ points: 5, repeat: DAILY_11_TO_15 });
  family.completePlan(plans[3]);
  family.runAction(core.deletePlan, { planRef: plans[1], scope: 'future' });
  assert.deepEqual(describePlans(family), ['01-11 5 pending', '01-14 5 done']);
  assert.equal(family.getBalance(), 5);
});

test('editing an earlier day does not revive a deleted future', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ repeat: DAILY_11_TO_15 });
  family.runAction(core.deletePlan, { planRef: plans[2], scope: 'future' });
  family.editPlan(plans[0], { points: 8 }, 'future');
  assert.deepEqual(listDays(family), [11, 12]);
});

test('a series neither changes nor recreates a moved occurrence', () => {
  const family = new TestFamily();
  const plans = family.addPlans({
    points: 5,
    repeat: { ...DAILY_11_TO_15, endDate: '2027-01-12' },
  });
  family.runAction(core.movePlan, { planRef: plans[1], date: '2027-03-02' });
  family.editPlan(plans[0], { points: 8 }, 'future');
  assert.deepEqual(describePlans(family), ['01-11 8 pending', '03-02 5 pending']);
});

test('a single plan keeps its tick when it becomes a series', () => {
  const family = new TestFamily();
  const plan = family.addPlan({ points: 5 });
  family.completePlan(plan);
  family.editPlan(plan, { repeat: { kind: 'daily', endDate: '2027-01-12' } });
  assert.deepEqual(describePlans(family), ['01-11 5 done', '01-12 5 pending']);
});

test('a moved plan that became a series is not doubled by a later edit', () => {
  const family = new TestFamily();
  const plan = family.addPlan();
  family.runAction(core.movePlan, { planRef: plan, date: '2027-03-01' });
  family.editPlan(plan, { repeat: { kind: 'daily', endDate: '2027-03-02' } });
  family.editPlan(plan, { points: 8 }, 'future');
  assert.deepEqual(describePlans(family), ['03-01 8 pending', '03-02 8 pending']);
});

test('changing a repeat to once ends the series at that day', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ repeat: DAILY_11_TO_15 });
  family.editPlan(plans[1], { repeat: { kind: 'none' } }, 'future');
  assert.deepEqual(listDays(family), [11, 12]);
});

test('a changed pattern cannot be applied to one occurrence', () => {
  const family = new TestFamily();
  const [planRef] = family.addPlans({ repeat: DAILY_11_TO_15 });
  const draft = core.findPlanDraft(family.snapshot, { planRef, weekStart: 1 });
  assert.deepEqual(core.listEditScopes(draft, { ...draft, title: 'Violin' }), ['one', 'future']);
  assert.deepEqual(
    core.listEditScopes(draft, { ...draft, repeat: { ...draft.repeat, interval: '2' } }),
    ['future'],
  );
});

test('each chosen member gets a separate copy', () => {
  const family = new TestFamily();
  const mia = family.addMember('Mia');
  const [leePlan] = family.addPlans({ memberIds: [family.memberId, mia.id], points: 5 });
  family.completePlan(leePlan);
  assert.deepEqual(describePlans(family, mia.id), ['01-11 5 pending']);
});

test("turns stay fixed when one member's series is edited from a later day", () => {
  const family = new TestFamily();
  const mia = family.addMember('Mia');
  family.addPlans({
    memberIds: [family.memberId, mia.id],
    turnUnit: 'occurrence',
    repeat: DAILY_11_TO_15,
  });
  family.editPlan(
    family.listPlanViews(mia.id)[1].plan,
    { repeat: { endDate: '2027-01-18' } },
    'future',
  );
  assert.deepEqual(listDays(family), [11, 13, 15]);
  assert.deepEqual(listDays(family, mia.id), [12, 14, 16, 18]);
});

test('changing the points from a day before a change of pattern moves no plan', () => {
  const family = new TestFamily();
  const plans = family.addPlans({
    repeat: { kind: 'weekdays', weekdays: [1], endDate: '2027-01-31' },
  });
  family.editPlan(plans[2], { repeat: { weekdays: [2] } }, 'future');
  family.editPlan(plans[0], { points: 8 }, 'future');
  assert.deepEqual(describePlans(family), [
    '01-11 8 pending',
    '01-18 8 pending',
    '01-26 8 pending',
  ]);
});

test('a new interval counts from the edited day', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ repeat: DAILY_11_TO_15 });
  family.editPlan(plans[1], { repeat: { interval: '2' } }, 'future');
  assert.deepEqual(listDays(family), [11, 12, 14]);
});

test('a later start date shifts a series that has an interval', () => {
  const family = new TestFamily();
  const [planRef] = family.addPlans({ repeat: { ...DAILY_11_TO_15, interval: '2' } });
  const draft = core.findPlanDraft(family.snapshot, { planRef, weekStart: 1 });
  const repeat = core.moveRepeatStart(draft.repeat, '2027-01-12', { isEndDateFixed: false });
  family.editPlan(planRef, { repeat }, 'future');
  assert.deepEqual(listDays(family), [12, 14]);
});

test('editing a series keeps a moved occurrence that has started a series of its own', () => {
  const family = new TestFamily();
  const [first, second] = family.addPlans({ repeat: { kind: 'daily', endDate: '2027-01-12' } });
  family.runAction(core.movePlan, { planRef: second, date: '2027-01-20' });
  family.editPlan(second, {
    title: 'Violin',
    repeat: { kind: 'daily', startDate: '2027-01-20', endDate: '2027-01-21' },
  });
  family.editPlan(first, { points: 8 }, 'future');
  const titlesByDate = family.listPlanViews().map(({ plan }) => `${plan.date} ${plan.title}`);
  assert.deepEqual(titlesByDate.sort(), [
    '2027-01-11 Piano',
    '2027-01-20 Violin',
    '2027-01-21 Violin',
  ]);
});
