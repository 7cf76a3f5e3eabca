import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const listMemberDays = ({ snapshot, today }) => core.listMemberDays(snapshot, { today });

test('each member has a day with their own balance and streak', () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan({ memberId: family.addMember('Mia').id }));
  assert.deepEqual(
    listMemberDays(family).map((day) => [day.member.name, day.balance, day.streakLength]),
    [
      ['Lee', 0, 0],
      ['Mia', 5, 1],
    ],
  );
});

test("only yesterday's untouched plans are overdue, also on the first of a month", () => {
  const family = new TestFamily({ today: '2027-02-01' });
  const addPlan = (title) => family.addPlan({ title, date: '2027-01-31' });
  addPlan('Pending');
  family.completePlan(addPlan('Done'));
  family.runAction(core.markPlanNotDone, { planRef: addPlan('Not done') });
  family.runAction(core.setPlanSkipped, { planRef: addPlan('Skipped'), isSkipped: true });
  const overdueViews = listMemberDays(family)[0].yesterdayPlanViews.filter(core.isPlanOverdue);
  assert.deepEqual(
    overdueViews.map(({ plan }) => plan.title),
    ['Pending'],
  );
});

test('a family has waiting plans only after a request for approval', () => {
  const family = new TestFamily();
  const plan = family.addPlan({ needsApproval: true });
  assert.equal(core.hasWaitingPlans(family.snapshot), false);
  family.isLocked = true;
  family.completePlan(plan);
  assert.equal(core.hasWaitingPlans(family.snapshot), true);
});
