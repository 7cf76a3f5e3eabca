// Remembers what users did, to check afterwards that sync lost none of it.
import assert from 'node:assert/strict';
import * as core from '@plumjar/core';

const STATUS_ACTIONS = new Set([
  core.completePlan,
  core.reopenPlan,
  core.markPlanNotDone,
  core.approvePlans,
  core.declinePlans,
  core.undoTemplate,
]);

const describeState = ({ status, amount, updatedAt }) => `${status} ${amount} at ${updatedAt}`;

export class WriteLog {
  /** By plan id: the states that no user has seen and then replaced. One of them must survive. */
  #survivingCandidates = new Map();
  #deletedPlanIds = new Set();
  #entryIds = [];

  /** @param {object} previousSnapshot What the device held before the action. */
  logAction(
    previousSnapshot,
    { action, input },
    { plans = [], planStates = [], ledgerEntries = [] },
  ) {
    this.#entryIds.push(...ledgerEntries.map(({ id }) => id));
    if (action === core.deletePlan) this.#deletedPlanIds.add(input.planRef.id);
    if (action === core.undoTemplate) plans.forEach(({ id }) => this.#deletedPlanIds.add(id));
    if (!STATUS_ACTIONS.has(action)) return;
    for (const state of planStates) {
      const candidates = this.#survivingCandidates.get(state.planId) ?? new Set();
      const previousState = core.findRecord(previousSnapshot, 'planStates', state);
      if (previousState) candidates.delete(describeState(previousState));
      this.#survivingCandidates.set(state.planId, candidates.add(describeState(state)));
    }
  }

  assertNothingLost(snapshot) {
    const { plans = [], planStates = [], ledgerEntries = [] } = core.getAllRecords(snapshot);
    const userEntryIds = ledgerEntries.filter((entry) => !entry.isCorrection).map(({ id }) => id);
    assert.deepEqual(userEntryIds.sort(), [...this.#entryIds].sort(), 'ledger entries by users');

    for (const [planId, candidates] of this.#survivingCandidates) {
      const plan = plans.find(({ id }) => id === planId);
      const state = planStates.find((planState) => planState.planId === planId);
      assert.ok(candidates.has(describeState(state)), `state of plan ${planId}`);
      const mayBeHidden =
        state.status === 'pending' ||
        this.#deletedPlanIds.has(planId) ||
        !core.findMember(snapshot, plan.memberId);
      if (!mayBeHidden) {
        assert.equal(core.findPlanView(snapshot, plan)?.status, state.status, `view of ${planId}`);
      }
    }
  }
}
