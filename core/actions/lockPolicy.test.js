import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const PLAN_TOGGLES = [core.completePlan, core.reopenPlan];

function getLockedRefusalCode(family, action, input) {
  family.isLocked = true;
  return family.tryAction(action, input).refusal?.code;
}

// Every exported function is dispatched, so a new action is covered without being listed here.
test("while locked, every exported action is refused except a child's four", () => {
  const family = new TestFamily();
  const { memberId, today } = family;
  family.addPoints(30);
  const { goalItems } = family.runAction(core.createSpecialPlan, {
    memberId,
    draft: {
      title: 'Swim',
      startDate: today,
      endDate: today,
      points: 5,
      items: [{ text: 'Dive' }],
    },
  });
  const input = {
    planRef: family.addPlan(),
    giftId: family.addGift().id,
    redemptionId: family.createId(),
    itemId: goalItems[0].id,
    done: true,
  };

  const results = Object.entries(core)
    .filter(([, value]) => typeof value === 'function')
    .map(([name, action]) => [name, getLockedRefusalCode(family, action, input) ?? 'allowed'])
    .filter(([, result]) => result !== 'parentLocked');

  assert.deepEqual(Object.fromEntries(results), {
    completePlan: 'allowed',
    redeemGift: 'allowed',
    reopenPlan: 'allowed',
    setGoalItemDone: 'allowed',
  });
});

for (const [dayName, date] of [
  ['yesterday', '2027-01-10'],
  ['tomorrow', '2027-01-12'],
]) {
  test(`while locked, ${dayName}'s plan cannot be toggled`, () => {
    const family = new TestFamily({ today: '2027-01-11' });
    const planRef = family.addPlan({ date });
    for (const action of PLAN_TOGGLES) {
      assert.equal(getLockedRefusalCode(family, action, { planRef }), 'parentLocked');
    }
  });
}

test('while locked, a plan marked not done cannot be toggled', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ penalty: 3 });
  family.runAction(core.markPlanNotDone, { planRef });
  for (const action of PLAN_TOGGLES) {
    assert.equal(getLockedRefusalCode(family, action, { planRef }), 'parentLocked');
  }
});
