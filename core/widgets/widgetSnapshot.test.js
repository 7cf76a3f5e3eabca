import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const LIFETIME_ENTITLEMENT = { plus: true, lifetime: true };

const listDays = ({ snapshot, now }, entitlement = LIFETIME_ENTITLEMENT) =>
  core.getWidgetSnapshot(snapshot, { activeMemberId: null, entitlement, now });

test('the snapshot covers a week, and is outdated afterwards', () => {
  const days = listDays(new TestFamily());
  assert.deepEqual([days[0].date, days.length], ['2027-01-11', 8]);
  assert.deepEqual(days.at(-1), { date: '2027-01-18', state: 'outdated' });
});

test('without Plus, a day holds no family data', () => {
  const family = new TestFamily();
  family.addPlan();
  assert.deepEqual(listDays(family, null)[0], { date: '2027-01-11', state: 'notPlus' });
});

test('the days after Plus expires are locked in advance', () => {
  const expiresAt = core.toInstant('2027-01-12').toISOString();
  const states = listDays(new TestFamily(), { plus: true, expiresAt }).map(({ state }) => state);
  assert.deepEqual(states.slice(0, 3), ['empty', 'empty', 'notPlus']);
});

test('a family without members has its own state', () => {
  const [day] = listDays({ snapshot: core.EMPTY_SNAPSHOT, now: '2027-01-11T17:00:00.000Z' });
  assert.equal(day.state, 'noMember');
});

test('a day with a not-done plan is not all done', () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan());
  family.runAction(core.markPlanNotDone, { planRef: family.addPlan() });
  assert.equal(listDays(family)[0].state, 'plans');
});

test('a skipped plan is left out of the day', () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan());
  family.runAction(core.setPlanSkipped, { planRef: family.addPlan(), isSkipped: true });
  const [{ state, planViews }] = listDays(family);
  assert.deepEqual([state, planViews.length], ['allDone', 1]);
});
