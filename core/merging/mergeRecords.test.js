import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

/** Two devices that hold the same 5-point plan. */
function createDevicePair() {
  const [deviceA, deviceB] = [new TestFamily(), new TestFamily({ idSeed: 'deviceB' })];
  const plan = deviceA.addPlan({ points: 5 });
  deviceB.snapshot = deviceA.snapshot;
  const mergeIntoA = (incoming) =>
    core.mergeRecords(core.getAllRecords(deviceA.snapshot), incoming, deviceA.getContext());
  return { deviceA, deviceB, plan, mergeIntoA };
}

test('a plan ticked on two devices gets one correction', () => {
  const { deviceA, deviceB, plan, mergeIntoA } = createDevicePair();
  deviceA.completePlan(plan);
  const { corrections } = mergeIntoA(deviceB.completePlan(plan));
  assert.deepEqual(
    corrections.map(({ delta, isCorrection }) => ({ delta, isCorrection })),
    [{ delta: -5, isCorrection: true }],
  );
});

test("a deleted member's ledger is not corrected", () => {
  const { deviceA, deviceB, plan, mergeIntoA } = createDevicePair();
  deviceA.completePlan(plan);
  deviceA.runAction(core.deleteMember, { memberId: plan.memberId });
  assert.deepEqual(mergeIntoA(deviceB.completePlan(plan)).corrections, []);
});

test('a revision with an equal timestamp does not replace the stored one', () => {
  const { plan, mergeIntoA } = createDevicePair();
  assert.deepEqual(mergeIntoA({ plans: [{ ...plan, title: 'Violin' }] }).accepted, {});
});

test('a device takes the remote revision on an equal timestamp', () => {
  const { deviceA, plan } = createDevicePair();
  const snapshot = core.applyRemoteRecords(deviceA.snapshot, {
    plans: [{ ...plan, title: 'Violin' }],
  });
  assert.equal(core.findPlanView(snapshot, plan).plan.title, 'Violin');
});

test('an edit on a device with a slow clock still gets a later timestamp', () => {
  const { deviceB, plan, mergeIntoA } = createDevicePair();
  deviceB.setTime('2026-01-01');
  assert.equal(
    mergeIntoA(deviceB.editPlan(plan, { title: 'Violin' })).accepted.plans[0].title,
    'Violin',
  );
});

test('a changed memberId is rejected', () => {
  const { deviceA, plan, mergeIntoA } = createDevicePair();
  const { rejected } = mergeIntoA({ plans: [{ ...plan, memberId: deviceA.createId() }] });
  assert.deepEqual(rejected, [{ id: plan.id, reason: 'memberId: cannot change' }]);
});

test("a state without homeMonth takes its plan's", () => {
  const { deviceB, plan, mergeIntoA } = createDevicePair();
  deviceB.setTime('2027-05-01');
  const [{ homeMonth, ...state }] = deviceB.completePlan(plan).planStates;
  assert.equal(mergeIntoA({ planStates: [state] }).accepted.planStates[0].homeMonth, '2027-01');
});

test('a field from a newer version survives an edit', () => {
  const { deviceA, plan } = createDevicePair();
  const { record } = core.validateRecord('plans', { ...plan, location: 'Park' });
  deviceA.snapshot = core.applyRemoteRecords(deviceA.snapshot, { plans: [record] });
  assert.equal(deviceA.editPlan(plan, { title: 'Violin' }).plans[0].location, 'Park');
});
