// A plan as the editor holds it.
import * as v from 'valibot';
import {
  DEFAULT_QUADRANT,
  LIMITS,
  createTypedIntegerField,
  dateField,
  memberIdsField,
} from '../records/fields.js';
import { TURN_UNITS, planContentFields } from '../records/schemas.js';
import { createRepeatDraft, hasSamePattern, repeatDraftSchema } from '../repeats/repeatDraft.js';
import { findPlanView } from './planQueries.js';
import { findAttachedSeries } from './seriesQueries.js';

const DEFAULT_PLAN_CONTENT = {
  title: '',
  emoji: null,
  time: null,
  tagId: null,
  quadrant: DEFAULT_QUADRANT,
  points: 1,
  penalty: 0,
  notes: '',
  reminderTimes: [],
  needsApproval: false,
};

export const planDraftSchema = v.object({
  ...planContentFields,
  points: createTypedIntegerField(0, LIMITS.planPoints),
  penalty: createTypedIntegerField(0, LIMITS.planPoints),
  reminderTimes: v.pipe(
    planContentFields.reminderTimes,
    v.transform((times) => [...new Set(times)].sort()),
  ),
  memberIds: memberIdsField,
  turnUnit: v.nullish(v.picklist(TURN_UNITS)),
  date: dateField,
  repeat: repeatDraftSchema,
});

/** The fields that a plan, its series and its draft share. */
export function pickPlanContent(source) {
  return Object.fromEntries(
    Object.entries(DEFAULT_PLAN_CONTENT).map(([name, fallback]) => [
      name,
      source[name] ?? fallback,
    ]),
  );
}

/** The content fields as form values, in which numbers are text. */
export function toPlanContentDraft(source) {
  const content = pickPlanContent(source);
  return { ...content, points: String(content.points), penalty: String(content.penalty) };
}

/** `date` applies while `repeat.kind` is 'none'; otherwise the rule's own range does. */
export function createPlanDraft({ memberId, date, weekStart, region }) {
  return {
    ...toPlanContentDraft({}),
    memberIds: [memberId],
    turnUnit: null,
    date,
    repeat: createRepeatDraft({ date, weekStart, region }),
  };
}

/** The draft of a stored plan, or null. An occurrence shows its series from its own date on. */
export function findPlanDraft(snapshot, { planRef, weekStart, region }) {
  const plan = findPlanView(snapshot, planRef)?.plan;
  if (!plan) return null;
  const draft = {
    ...createPlanDraft({ memberId: plan.memberId, date: plan.date, weekStart, region }),
    ...toPlanContentDraft(plan),
  };
  const rule = findAttachedSeries(snapshot, plan)?.rule;
  if (!rule) return draft;

  const repeat = {
    ...draft.repeat,
    ...rule,
    interval: String(rule.interval ?? 1),
    // An interval counts from the start date that the form shows. Turns keep their shared anchor.
    anchorDate: rule.turn ? (rule.anchorDate ?? rule.startDate) : plan.date,
    weekStart: rule.weekStart ?? 1,
    startDate: plan.date,
    endDate: [plan.date, rule.endDate].sort().at(-1),
  };
  return { ...draft, repeat };
}

/**
 * The scopes to which an edit can apply. A changed pattern or end date needs the whole series;
 * a changed start date alone can also move the one occurrence.
 * @returns {('one' | 'future')[]}
 */
export function listEditScopes(initialDraft, draft) {
  if (initialDraft.repeat.kind === 'none') return ['one'];
  return hasSamePattern(initialDraft.repeat, draft.repeat) ? ['one', 'future'] : ['future'];
}
