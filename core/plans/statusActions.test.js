import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

test('completing a plan adds its points', () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan({ points: 5 }));
  assert.deepEqual(family.listLedger(), [['planDone', 5]]);
  assert.equal(family.getBalance(), 5);
});

test('completing a plan twice pays once', () => {
  const family = new TestFamily();
  const plan = family.addPlan({ points: 5 });
  family.completePlan(plan);
  assert.deepEqual(family.completePlan(plan), {});
});

test('a tick never writes the plan record', () => {
  const family = new TestFamily();
  assert.deepEqual(Object.keys(family.completePlan(family.addPlan())), [
    'planStates',
    'ledgerEntries',
  ]);
});

test('undo returns the logged amount, and the next tick pays the edited one', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ points: 5 });
  family.completePlan(planRef);
  family.editPlan(planRef, { points: 8 });
  family.runAction(core.reopenPlan, { planRef });
  assert.equal(family.getBalance(), 0);
  family.completePlan(planRef);
  assert.deepEqual(family.listLedger(), [
    ['planDone', 5],
    ['planUndo', -5],
    ['planDone', 8],
  ]);
});

test('reverting a not-done mark returns the logged penalty, not the edited one', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ penalty: 3 });
  family.runAction(core.markPlanNotDone, { planRef });
  family.editPlan(planRef, { penalty: 30 });
  family.runAction(core.reopenPlan, { planRef });
  assert.deepEqual(family.listLedger(), [
    ['planNotDone', -3],
    ['notDoneUndo', 3],
  ]);
});

test('switching between done and not done writes two entries each time', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ points: 5, penalty: 3 });
  family.completePlan(planRef);
  family.runAction(core.markPlanNotDone, { planRef });
  family.completePlan(planRef);
  assert.deepEqual(family.listLedger(), [
    ['planDone', 5],
    ['planUndo', -5],
    ['planNotDone', -3],
    ['notDoneUndo', 3],
    ['planDone', 5],
  ]);
});

test('a change of 0 points writes no entry', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ points: 0, penalty: 0 });
  family.completePlan(planRef);
  family.runAction(core.markPlanNotDone, { planRef });
  assert.deepEqual(family.listLedger(), []);
});

function createWaitingPlan() {
  const family = new TestFamily();
  const plan = family.addPlan({ points: 5, needsApproval: true });
  family.isLocked = true;
  family.completePlan(plan);
  family.isLocked = false;
  return { family, plan };
}

test("a child's tick on a plan that needs approval waits, pays nothing and counts as pending", () => {
  const { family, plan } = createWaitingPlan();
  assert.deepEqual(
    core.listWaitingPlanViews(family.snapshot).map((view) => view.plan),
    [plan],
  );
  assert.equal(family.getBalance(), 0);
  assert.equal(family.getTally().pendingCount, 1);
});

test('a request for approval writes no plan state', () => {
  const { family } = createWaitingPlan();
  assert.equal(core.getAllRecords(family.snapshot).planStates, undefined);
});

test('approving a waiting plan pays it', () => {
  const { family, plan } = createWaitingPlan();
  family.runAction(core.approvePlans, { planRefs: [plan] });
  assert.equal(family.getBalance(), 5);
  assert.deepEqual(core.listWaitingPlanViews(family.snapshot), []);
});

test('declining a waiting plan leaves it pending', () => {
  const { family, plan } = createWaitingPlan();
  family.runAction(core.declinePlans, { planRefs: [plan] });
  const { status, isWaiting } = core.findPlanView(family.snapshot, plan);
  assert.deepEqual({ status, isWaiting }, { status: 'pending', isWaiting: false });
});

test('declining a plan that was approved meanwhile keeps its tick', () => {
  const { family, plan } = createWaitingPlan();
  family.runAction(core.approvePlans, { planRefs: [plan] });
  family.runAction(core.declinePlans, { planRefs: [plan] });
  assert.equal(family.getBalance(), 5);
});

test('a skipped plan leaves the completion rate until the skip is undone', () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan());
  const planRef = family.addPlan();
  family.runAction(core.setPlanSkipped, { planRef, isSkipped: true });
  assert.equal(family.getTally().percent, 100);
  family.runAction(core.setPlanSkipped, { planRef, isSkipped: false });
  assert.equal(family.getTally().percent, 50);
});
