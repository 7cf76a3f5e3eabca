import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const DAILY_11_TO_15 = { kind: 'daily', startDate: '2027-01-11', endDate: '2027-01-15' };

const countOffers = ({ snapshot, memberId }, today) =>
  core.listEndingSeries(snapshot, { memberId, today }).length;

const extendSeries = (family, { seriesId }) =>
  family.runAction(core.extendSeries, { seriesIds: [seriesId] });

test('an extension is offered in the last week of a series and in the week after', () => {
  const family = new TestFamily();
  family.addPlans({ repeat: { kind: 'daily', endDate: '2027-01-31' } });
  const dates = ['2027-01-24', '2027-01-25', '2027-02-07', '2027-02-08'];
  assert.deepEqual(
    dates.map((date) => countOffers(family, date)),
    [0, 1, 1, 0],
  );
});

test('a monthly series is offered in the week of its last plan', () => {
  const family = new TestFamily();
  family.addPlans({ repeat: { kind: 'monthDays', monthDays: [11], endDate: '2027-07-10' } });
  assert.equal(countOffers(family, '2027-06-08'), 1);
});

test('extending twice adds four weeks once', () => {
  const family = new TestFamily();
  const plan = family.addPlan({ repeat: DAILY_11_TO_15 });
  extendSeries(family, plan);
  extendSeries(family, plan);
  assert.equal(family.listPlanViews().length, 5 + 28);
});

test('the days before a late extension stay empty after an edit from an earlier day', () => {
  const family = new TestFamily();
  const plan = family.addPlan({ repeat: DAILY_11_TO_15 });
  family.setTime('2027-01-20');
  extendSeries(family, plan);
  family.editPlan(plan, { points: 8 }, 'future');
  assert.deepEqual(
    family
      .listPlanViews()
      .slice(4, 6)
      .map((view) => view.plan.date),
    ['2027-01-15', '2027-01-20'],
  );
});

test('a series that was cut short is not offered, even after an edit', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ repeat: DAILY_11_TO_15 });
  family.runAction(core.deletePlan, { planRef: plans[2], scope: 'future' });
  family.editPlan(plans[0], { points: 8 }, 'future');
  assert.equal(countOffers(family, family.today), 0);
});

test('declining ends the offer and keeps the plans', () => {
  const family = new TestFamily();
  const { seriesId } = family.addPlan({ repeat: DAILY_11_TO_15 });
  family.runAction(core.declineExtension, { seriesIds: [seriesId] });
  assert.equal(countOffers(family, family.today), 0);
  assert.equal(family.listPlanViews().length, 5);
});

test('a series that another one continues is not offered', () => {
  const family = new TestFamily();
  family.addPlans({ repeat: DAILY_11_TO_15 });
  family.addPlans({ repeat: { kind: 'daily', startDate: '2027-01-16', endDate: '2027-03-01' } });
  assert.equal(countOffers(family, family.today), 0);
});

test('an extension skips a day that already has the plan', () => {
  const family = new TestFamily();
  family.addPlan({ date: '2027-01-20' });
  extendSeries(family, family.addPlan({ repeat: DAILY_11_TO_15 }));
  assert.equal(family.getTally('2027-01-20').totalCount, 1);
});

test('turns keep alternating when the members are extended on different days', () => {
  const family = new TestFamily();
  const memberIds = [family.memberId, family.addMember('Mia').id];
  const plans = family.addPlans({ memberIds, turnUnit: 'occurrence', repeat: DAILY_11_TO_15 });
  extendSeries(family, plans[0]);
  family.setTime('2027-01-19');
  extendSeries(family, plans.at(-1));
  const listDays = (memberId) =>
    core
      .listPlanViews(family.snapshot, { memberId, from: '2027-01-19', to: '2027-01-22' })
      .map(({ plan }) => Number(plan.date.slice(8)));
  assert.deepEqual(memberIds.map(listDays), [
    [19, 21],
    [20, 22],
  ]);
});
