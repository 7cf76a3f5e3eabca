import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

function listReachedIds({ snapshot, memberId, today }) {
  const milestones = core.listMilestones(snapshot, { memberId, today });
  return milestones.filter(({ isReached }) => isReached).map(({ id }) => id);
}

function createFamilyWithThreeDoneDays() {
  const family = new TestFamily({ today: '2027-01-11' });
  const dates = ['2026-12-31', '2027-01-01', '2027-01-02'];
  dates.forEach((date) => family.completePlan(family.addPlan({ date, points: 40 })));
  return family;
}

test('milestones are derived with no month loaded', () => {
  const family = createFamilyWithThreeDoneDays();
  const { summaries, shards } = family.snapshot;
  const snapshot = { summaries, shards: { family: shards.family } };
  assert.deepEqual(listReachedIds({ ...family, snapshot }), [
    'firstPlan',
    'threeDays',
    'hundredPoints',
  ]);
});

test('a missed day with a penalty revokes no milestone', () => {
  const family = createFamilyWithThreeDoneDays();
  const expectedIds = listReachedIds(family);
  const planRef = family.addPlan({ date: '2027-01-05', penalty: 99 });
  family.runAction(core.markPlanNotDone, { planRef });
  assert.deepEqual(listReachedIds(family), expectedIds);
});

test('redeeming a gift adds its milestone and revokes none', () => {
  const family = createFamilyWithThreeDoneDays();
  family.redeemGift(family.addGift({ cost: 120 }));
  assert.deepEqual(listReachedIds(family), [
    'firstPlan',
    'threeDays',
    'firstGift',
    'hundredPoints',
  ]);
});

test('an undone tick counts towards no milestone', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ points: 100 });
  family.completePlan(planRef);
  family.runAction(core.reopenPlan, { planRef });
  assert.deepEqual(listReachedIds(family), []);
});

test("one member's records count towards no other member's milestones", () => {
  const family = createFamilyWithThreeDoneDays();
  const memberId = family.addMember('Mia').id;
  assert.deepEqual(listReachedIds({ ...family, memberId }), []);
});
