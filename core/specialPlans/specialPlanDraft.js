// A special plan as its editor holds it.
import * as v from 'valibot';
import { addDays } from '../dates/localDate.js';
import {
  DEFAULT_QUADRANT,
  LIMITS,
  createDateOrderCheck,
  createListField,
  createRequiredTextField,
  createTextField,
  createTypedIntegerField,
  dateField,
  emojiField,
  encodeIssue,
  idField,
  quadrantField,
} from '../records/fields.js';

const DEFAULT_DURATION_DAYS = 28;
const DEFAULT_POINTS = 20;

export const BLANK_GOAL_ITEM_DRAFT = { itemId: null, text: '' };

/** A new item may be blank, and is then dropped. A stored item is only ever removed explicitly. */
const goalItemDraftSchema = v.pipe(
  v.object({ itemId: v.nullish(idField), text: createTextField(LIMITS.goalItemText) }),
  v.forward(
    v.check(({ itemId, text }) => !itemId || text !== '', encodeIssue('required')),
    ['text'],
  ),
);

export const specialPlanDraftSchema = v.pipe(
  v.object({
    title: createRequiredTextField(LIMITS.title),
    emoji: emojiField,
    startDate: dateField,
    endDate: dateField,
    tagId: v.nullish(idField),
    quadrant: quadrantField,
    points: createTypedIntegerField(0, LIMITS.points),
    items: v.pipe(
      createListField(goalItemDraftSchema, LIMITS.goalItemCount),
      v.filterItems(({ text }) => text !== ''),
    ),
  }),
  createDateOrderCheck('startDate', 'endDate'),
);

export function createSpecialPlanDraft(today) {
  return {
    title: '',
    emoji: null,
    startDate: today,
    endDate: addDays(today, DEFAULT_DURATION_DAYS),
    tagId: null,
    quadrant: DEFAULT_QUADRANT,
    points: String(DEFAULT_POINTS),
    items: [BLANK_GOAL_ITEM_DRAFT],
  };
}

/** @param {import('./specialPlanQueries.js').SpecialPlanView} view */
export function toSpecialPlanDraft({ specialPlan, items }) {
  const { title, emoji = null, startDate, endDate, tagId = null, quadrant, points } = specialPlan;
  return {
    title,
    emoji,
    startDate,
    endDate,
    tagId,
    quadrant,
    points: String(points),
    items: items.map(({ id, text }) => ({ itemId: id, text })),
  };
}

/** The ids of the items that the editor opened with and that `draft` no longer has. */
export function listRemovedItemIds(initialItems, draft) {
  const keptItemIds = new Set(draft.items.map(({ itemId }) => itemId));
  return initialItems.map(({ id }) => id).filter((id) => !keptItemIds.has(id));
}
