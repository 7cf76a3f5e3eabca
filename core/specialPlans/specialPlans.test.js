import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

/** A 20-point special plan ending on 7 January, with `doneCount` of `itemCount` items ticked. */
function createGoal(doneCount, itemCount) {
  const family = new TestFamily({ today: '2027-01-07' });
  const items = Array.from({ length: itemCount }, (_, index) => ({ text: `Step ${index}` }));
  const draft = {
    title: 'Ride',
    startDate: '2027-01-01',
    endDate: '2027-01-07',
    points: 20,
    items,
  };
  const { specialPlans, goalItems = [] } = family.runAction(core.createSpecialPlan, {
    memberId: family.memberId,
    draft,
  });
  const specialPlanId = specialPlans[0].id;
  const setItemDone = (item, done) =>
    family.runAction(core.setGoalItemDone, { itemId: item.id, done });
  goalItems.slice(0, doneCount).forEach((item) => setItemDone(item, true));
  return {
    family,
    specialPlanId,
    goalItems,
    setItemDone,
    draft: { ...draft, items: goalItems.map(({ id, text }) => ({ itemId: id, text })) },
    getStatus: () =>
      core.findSpecialPlanView(family.snapshot, { specialPlanId, today: family.today }).status,
  };
}

const ACHIEVED_THEN_UNDONE = [
  ['specialAchieved', 20],
  ['specialUndo', -20],
];

test('ticking every item achieves the plan and pays its points once', () => {
  const { family, getStatus } = createGoal(3, 3);
  assert.equal(getStatus(), 'achieved');
  assert.deepEqual(family.listLedger(), [['specialAchieved', 20]]);
});

test('unticking an item makes the plan active and reverses its points', () => {
  const { family, goalItems, setItemDone, getStatus } = createGoal(3, 3);
  setItemDone(goalItems[1], false);
  assert.equal(getStatus(), 'active');
  assert.deepEqual(family.listLedger(), ACHIEVED_THEN_UNDONE);
});

test('the points of an achieved plan cannot be edited', () => {
  const { family, specialPlanId, draft } = createGoal(3, 3);
  const { refusal } = family.tryAction(core.updateSpecialPlan, {
    specialPlanId,
    draft: { ...draft, points: 50 },
  });
  assert.equal(refusal.code, 'achievedPointsFixed');
});

test('adding an item to an achieved plan reverses its points', () => {
  const { family, specialPlanId, draft } = createGoal(3, 3);
  family.runAction(core.updateSpecialPlan, {
    specialPlanId,
    draft: { ...draft, items: [...draft.items, { text: 'Extra' }] },
  });
  assert.deepEqual(family.listLedger(), ACHIEVED_THEN_UNDONE);
});

test('deleting the only open item achieves the plan', () => {
  const { family, specialPlanId, draft, goalItems } = createGoal(2, 3);
  family.runAction(core.updateSpecialPlan, {
    specialPlanId,
    draft: { ...draft, items: draft.items.slice(0, 2) },
    removedItemIds: [goalItems[2].id],
  });
  assert.deepEqual(family.listLedger(), [['specialAchieved', 20]]);
});

test('a plan without items is not achieved', () => {
  assert.equal(createGoal(0, 0).getStatus(), 'active');
});

test('deleting an achieved plan reverses its points', () => {
  const { family, specialPlanId } = createGoal(3, 3);
  family.runAction(core.deleteSpecialPlan, { specialPlanId });
  assert.deepEqual(family.listLedger(), ACHIEVED_THEN_UNDONE);
});

test('a plan expires on the day after its end date', () => {
  const { family, getStatus } = createGoal(1, 3);
  assert.equal(getStatus(), 'active');
  family.setTime('2027-01-08');
  assert.equal(getStatus(), 'expired');
});

test('an expired plan still pays when it is finished', () => {
  const { family, goalItems, setItemDone } = createGoal(2, 3);
  family.setTime('2027-06-01');
  setItemDone(goalItems[2], true);
  assert.equal(family.getBalance(), 20);
});

test('a blank new item is dropped, so an achieved plan stays achieved', () => {
  const { family, specialPlanId, draft, getStatus } = createGoal(3, 3);
  const items = [...draft.items, { itemId: null, text: ' ' }];
  family.runAction(core.updateSpecialPlan, { specialPlanId, draft: { ...draft, items } });
  assert.equal(getStatus(), 'achieved');
});

test('a stored item with blank text is refused', () => {
  const { family, specialPlanId, draft } = createGoal(0, 1);
  const items = [{ ...draft.items[0], text: '' }];
  const { refusal } = family.tryAction(core.updateSpecialPlan, {
    specialPlanId,
    draft: { ...draft, items },
  });
  assert.equal(refusal.params.field, 'items.0.text');
});

test('a page of expired plans starts with the latest end date', () => {
  const { family, draft } = createGoal(0, 0);
  const { memberId } = family;
  family.runAction(core.createSpecialPlan, {
    memberId,
    draft: { ...draft, endDate: '2027-01-09' },
  });
  const filter = { memberId, today: '2027-02-01', status: 'expired', limit: 1 };
  const { views, hasMore } = core.getSpecialPlanPage(family.snapshot, filter);
  assert.deepEqual(
    views.map(({ specialPlan }) => specialPlan.endDate),
    ['2027-01-09'],
  );
  assert.equal(hasMore, true);
});
