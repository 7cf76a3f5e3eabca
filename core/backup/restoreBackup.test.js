import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as core from '../index.js';
import { assertFamilyInvariants } from '../testing/invariants.js';
import { RANDOM_DATES, resolveStep, stepArbitrary } from '../testing/randomActions.js';
import { TestFamily, createMemberDraft } from '../testing/testFamily.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 60 };
const DAILY_REPEAT = { kind: 'daily', startDate: '2027-01-11', endDate: '2027-01-15' };
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50 });

function runSteps(family, steps) {
  for (const step of steps) {
    const resolvedStep = resolveStep(family.snapshot, step, family.createId);
    if (resolvedStep) family.tryAction(resolvedStep.action, resolvedStep.input);
  }
  return family;
}

const createRandomFamily = (steps) =>
  runSteps(new TestFamily({ today: RANDOM_DATES[2], isPlus: true }), steps);

const getRecords = (family) => core.getAllRecords(family.snapshot);

const indexRecords = (snapshot) =>
  core.indexBy(
    JSON.parse(JSON.stringify(core.flattenRecordSet(core.getAllRecords(snapshot)))),
    ({ record }) => record.id,
  );

function restoreRecords(family, records, options) {
  family.snapshot = core.restoreBackup(
    family.snapshot,
    { records, ...options },
    family.getContext(),
  );
}

const listDeletedCounts = (family, records) =>
  core.previewRestore(family.snapshot, { records }).deletedCounts;

function setPhoto(family, data) {
  const draft = {
    ...createMemberDraft('Lee'),
    avatarType: 'image',
    newImage: { mimeType: 'image/png', data },
  };
  return family.runAction(core.updateMember, { memberId: family.memberId, draft }).images[0];
}

/** A done 5-point plan is backed up and then deleted. */
function createDeletedPlanScenario() {
  const family = new TestFamily();
  const plan = family.addPlan();
  family.completePlan(plan);
  const records = getRecords(family);
  family.runAction(core.deletePlan, { planRef: plan });
  return { family, records };
}

test('a backup restored on an empty device gives the same records and balances', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const family = createRandomFamily(steps);
    const chunks = core.serializeBackup({ exportedAt: family.now, records: getRecords(family) });
    const backup = await core.validateBackup(
      JSON.parse(Array.from(chunks, ({ text }) => text).join('')),
    );
    const snapshot = core.restoreBackup(core.EMPTY_SNAPSHOT, backup, family.getContext());

    assert.deepEqual(indexRecords(snapshot), indexRecords(family.snapshot));
    for (const { id } of backup.records.members) {
      assert.equal(core.getBalance(snapshot, id), family.getBalance(id));
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

/** Calls `check` after a backup, further changes and a restore. */
function assertAfterRestore(check) {
  const property = fc.property(
    stepsArbitrary,
    stepsArbitrary,
    fc.boolean(),
    (earlierSteps, laterSteps, includesDeleted) => {
      const family = createRandomFamily(earlierSteps);
      const records = getRecords(family);
      const previousSnapshot = runSteps(family, laterSteps).snapshot;
      restoreRecords(family, records, { includesDeleted });
      check({ family, previousSnapshot, input: { records, includesDeleted } });
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

test('points end as owed after a restore on top of later changes', () => {
  assertAfterRestore(({ family }) => assertFamilyInvariants(family.snapshot));
});

test('a second restore changes nothing', () => {
  assertAfterRestore(({ family, input }) => {
    assert.equal(core.restoreBackup(family.snapshot, input, family.getContext()), family.snapshot);
  });
});

test('a server that holds the earlier state accepts everything that a restore wrote', () => {
  assertAfterRestore(({ family, previousSnapshot }) => {
    const { accepted } = core.mergeRecords(
      core.getAllRecords(previousSnapshot),
      getRecords(family),
      family.getContext(),
    );
    assert.deepEqual(
      indexRecords(core.applyLocalChanges(previousSnapshot, accepted)),
      indexRecords(family.snapshot),
    );
  });
});

test('restored records count as unsent', () => {
  const { family, records } = createDeletedPlanScenario();
  const snapshot = core.restoreBackup(core.EMPTY_SNAPSHOT, { records }, family.getContext());
  assert.equal(core.getSyncCounts(snapshot).unsentCount, core.countRecords(records));
});

test('a done plan without a ledger entry is paid', () => {
  const { family, records } = createDeletedPlanScenario();
  family.snapshot = core.EMPTY_SNAPSHOT;
  restoreRecords(family, { ...records, ledgerEntries: [] });
  assert.equal(family.getBalance(), 5);
});

test('a restore is refused while the parent lock is engaged', () => {
  const { family, records } = createDeletedPlanScenario();
  family.isLocked = true;
  assert.throws(() => restoreRecords(family, records), { code: 'parentLocked' });
});

test('a record that contradicts another fails the whole restore', () => {
  const { family, records } = createDeletedPlanScenario();
  const plans = [{ ...records.plans[0], id: family.memberId }];
  assert.throws(() => restoreRecords(family, { plans }), { code: 'conflictingRecord' });
});

test('a plan that was deleted since is offered', () => {
  const { family, records } = createDeletedPlanScenario();
  assert.deepEqual(listDeletedCounts(family, records), [{ collection: 'plans', count: 1 }]);
});

test('a deleted plan stays deleted by default', () => {
  const { family, records } = createDeletedPlanScenario();
  restoreRecords(family, records);
  assert.deepEqual(family.listPlanViews(), []);
});

test('a deleted plan comes back with its points, even on a slow clock', () => {
  const { family, records } = createDeletedPlanScenario();
  family.setTime('2026-01-01');
  restoreRecords(family, records, { includesDeleted: true });
  assert.deepEqual(family.listLedger(), [
    ['planDone', 5],
    ['planUndo', -5],
    ['planDone', 5],
  ]);
});

test('a deleted member comes back with their photo', () => {
  const family = new TestFamily({ isPlus: true });
  const image = setPhoto(family, 'AAAA');
  const records = getRecords(family);
  family.runAction(core.deleteMember, { memberId: family.memberId });
  restoreRecords(family, records, { includesDeleted: true });
  const [member] = core.listMembers(family.snapshot);
  assert.equal(core.findImageUri(family.snapshot, member.avatarValue), core.toDataUri(image));
});

test('a replaced photo does not come back', () => {
  const family = new TestFamily({ isPlus: true });
  const image = setPhoto(family, 'AAAA');
  const records = getRecords(family);
  setPhoto(family, 'BBBB');
  restoreRecords(family, records, { includesDeleted: true });
  assert.equal(core.findImageUri(family.snapshot, image.id), null);
});

test('every day that "this and future" deleted comes back', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ repeat: DAILY_REPEAT });
  const records = getRecords(family);
  family.runAction(core.deletePlan, { planRef: plans[1], scope: 'future' });
  restoreRecords(family, records, { includesDeleted: true });
  assert.equal(family.listPlanViews().length, 5);
});

test('days that a changed repeat rule dropped are not offered', () => {
  const family = new TestFamily();
  const plans = family.addPlans({ repeat: DAILY_REPEAT });
  const records = getRecords(family);
  family.editPlan(plans[0], { repeat: { kind: 'weekdays', weekdays: [1] } }, 'future');
  assert.deepEqual(listDeletedCounts(family, records), []);
});

test('a backup from before members were paired at sign-in adds no second member', () => {
  const family = new TestFamily();
  family.completePlan(family.addPlan());
  const records = getRecords(family);
  const cloudFamily = new TestFamily({ idSeed: 'cloud' });
  const pair = { localRecord: records.members[0], cloudRecord: getRecords(cloudFamily).members[0] };
  const snapshot = core.mergeWithCloud(family.snapshot, cloudFamily.snapshot, [pair]);
  assert.equal(core.restoreBackup(snapshot, { records }, family.getContext()), snapshot);
});
