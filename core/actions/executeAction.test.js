import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as core from '../index.js';
import { assertFamilyInvariants } from '../testing/invariants.js';
import { RANDOM_DATES, resolveStep, stepArbitrary } from '../testing/randomActions.js';
import { TestFamily } from '../testing/testFamily.js';

test("after any sequence of actions, each subject's ledger net is what it is owed", () => {
  const seenEntryTypes = new Set();
  const property = fc.property(
    fc.array(stepArbitrary, { minLength: 40, maxLength: 80 }),
    (steps) => {
      const family = new TestFamily({ today: RANDOM_DATES[2], isPlus: true });
      let { snapshot } = family;
      for (const step of steps) {
        const resolvedStep = resolveStep(snapshot, step, family.createId);
        if (!resolvedStep) continue;
        const context = { ...family.getContext(), ...resolvedStep.contextOverrides };
        const result = core.executeAction(
          snapshot,
          resolvedStep.action,
          resolvedStep.input,
          context,
        );
        result.changes?.ledgerEntries?.forEach(({ type }) => seenEntryTypes.add(type));
        ({ snapshot } = result);
      }
      assertFamilyInvariants(snapshot);
    },
  );

  fc.assert(property, { seed: 20270108, numRuns: 300 });
  assert.deepEqual([...seenEntryTypes].sort(), [...core.LEDGER_TYPES].sort());
});

test('a refused action leaves the snapshot unchanged', () => {
  const family = new TestFamily();
  const snapshotBefore = family.snapshot;
  const { refusal } = family.tryAction(core.createMember, { draft: { name: '' } });
  assert.equal(refusal.code, 'invalidInput');
  assert.equal(family.snapshot, snapshotBefore);
});

test('an action throws instead of running on a shard that is not loaded', () => {
  const family = new TestFamily();
  const planRef = family.addPlan();
  family.snapshot = { ...family.snapshot, shards: { family: family.snapshot.shards.family } };
  assert.throws(() => family.completePlan(planRef), core.ShardsNotLoadedError);
});
