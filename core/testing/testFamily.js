// An in-memory family that runs real actions, for tests of the rules.
import assert from 'node:assert/strict';
import * as core from '../index.js';

// A zone behind UTC with daylight saving exposes any date that passes through UTC.
process.env.TZ = 'America/New_York';

/** Reproducible ids, so that a failing seed fails again. Each `seed` gives its own sequence. */
export function createIdGenerator(seed) {
  let count = 0;
  return () => core.deriveId(`${seed}:${count++}`, '00000000-0000-4000-8000-000000000000');
}

export const createMemberDraft = (name) => ({
  name,
  avatarType: 'emoji',
  emoji: '🦊',
  color: '#7C3AED',
});

/** A valid plan draft. `fields.repeat` is merged into the default rule. */
export function buildPlanDraft({ memberId, date, repeat, ...fields }) {
  const draft = core.createPlanDraft({ memberId, date, weekStart: 1, region: 'CN' });
  return { ...draft, title: 'Piano', points: 5, ...fields, repeat: { ...draft.repeat, ...repeat } };
}

/** Starts at 09:00 on `today` with one member, Lee, whose id is `memberId`. */
export class TestFamily {
  snapshot = core.EMPTY_SNAPSHOT;
  isLocked = false;

  constructor({ today = '2027-01-11', isPlus = false, idSeed = 'family' } = {}) {
    this.createId = createIdGenerator(idSeed);
    this.isPlus = isPlus;
    this.setTime(today);
    this.memberId = this.addMember('Lee').id;
  }

  setTime(date, time = '09:00') {
    this.today = date;
    this.now = core.toInstant(date, time).toISOString();
  }

  getContext() {
    const { now, today, isPlus, isLocked, createId } = this;
    return { now, today, isPlus, isLocked, createId };
  }

  /** @returns {{ changes?: object, refusal?: object }} */
  tryAction(action, input = {}) {
    const { snapshot, ...result } = core.executeAction(
      this.snapshot,
      action,
      input,
      this.getContext(),
    );
    this.snapshot = snapshot;
    this.now = new Date(Date.parse(this.now) + 10).toISOString();
    return result;
  }

  /** Returns the changed records, and fails the test on a refusal. */
  runAction(action, input) {
    const { changes, refusal } = this.tryAction(action, input);
    assert.equal(refusal, undefined);
    return changes;
  }

  addMember(name) {
    return this.runAction(core.createMember, { draft: createMemberDraft(name) }).members[0];
  }

  addPlans(fields) {
    const draft = buildPlanDraft({ memberId: this.memberId, date: this.today, ...fields });
    return this.runAction(core.createPlans, { draft }).plans;
  }

  addPlan(fields) {
    return this.addPlans(fields)[0];
  }

  editPlan(planRef, { repeat, ...fields }, scope = 'one') {
    const initialDraft = core.findPlanDraft(this.snapshot, { planRef, weekStart: 1, region: 'CN' });
    const draft = { ...initialDraft, ...fields, repeat: { ...initialDraft.repeat, ...repeat } };
    return this.runAction(core.updatePlan, { planRef, draft, scope });
  }

  completePlan(planRef) {
    return this.runAction(core.completePlan, { planRef });
  }

  addGift(fields) {
    const draft = { memberIds: [this.memberId], name: 'Film', cost: 25, ...fields };
    return this.runAction(core.createGifts, { draft }).gifts[0];
  }

  redeemGift(gift) {
    const input = { giftId: gift.id, redemptionId: this.createId() };
    return this.runAction(core.redeemGift, input).redemptions[0];
  }

  addExcuse({ from = this.today, to = from, ...fields } = {}) {
    const draft = { memberIds: [this.memberId], from, to, ...fields };
    return this.runAction(core.createExcuses, { draft }).excuses[0];
  }

  addTag(name, parentId = null) {
    return this.runAction(core.createTag, { draft: { name, color: '#3498DB', parentId } }).tags[0];
  }

  addPoints(delta) {
    this.runAction(core.adjustPoints, { memberId: this.memberId, draft: { delta, note: 'Bonus' } });
  }

  getBalance(memberId = this.memberId) {
    return core.getBalance(this.snapshot, memberId);
  }

  listPlanViews(memberId = this.memberId) {
    return core.listPlanViews(this.snapshot, { memberId, from: core.MIN_DATE, to: core.MAX_DATE });
  }

  getTally(date = this.today) {
    return core.getDayView(this.snapshot, { memberId: this.memberId, date }).tally;
  }

  /** @returns {[type: string, delta: number][]} Oldest first. */
  listLedger() {
    const { rows } = core.getLedgerPage(this.snapshot, { memberId: this.memberId });
    return rows.map(({ entry }) => [entry.type, entry.delta]).reverse();
  }
}
