import { Refusal, parseDraft, requireRecord } from '../actions/Refusal.js';
import { getMonthKey } from '../dates/localDate.js';
import {
  createRecord,
  deleteRecord,
  reviseIfChanged,
  reviseRecord,
  reviseWithLowPriority,
} from '../records/revisions.js';
import { specialPlanDraftSchema } from './specialPlanDraft.js';
import { areAllItemsDone, listGoalItems } from './specialPlanQueries.js';

const requireSpecialPlan = (snapshot, id) => requireRecord(snapshot, 'specialPlans', { id });

const createGoalItem = (specialPlanId, text, order, context) =>
  createRecord({ specialPlanId, text, order, done: false }, context);

export function createSpecialPlan(snapshot, { memberId, draft }, context) {
  const { items, ...fields } = parseDraft(specialPlanDraftSchema, draft);
  const homeMonth = getMonthKey(fields.endDate);
  const specialPlan = createRecord({ ...fields, memberId, homeMonth }, context);
  return {
    specialPlans: [specialPlan],
    goalItems: items.map(({ text }, order) => createGoalItem(specialPlan.id, text, order, context)),
  };
}

/**
 * A draft item without `itemId` is new. Removal is explicit, through `removedItemIds`, so that an
 * item that syncs in while the editor is open is kept.
 */
export function updateSpecialPlan(
  snapshot,
  { specialPlanId, draft, removedItemIds = [] },
  context,
) {
  const specialPlan = requireSpecialPlan(snapshot, specialPlanId);
  const storedItems = listGoalItems(snapshot, specialPlanId);
  const { items, ...fields } = parseDraft(specialPlanDraftSchema, draft);
  if (areAllItemsDone(storedItems) && fields.points !== specialPlan.points) {
    throw new Refusal('achievedPointsFixed');
  }

  const savedItems = items.flatMap(({ itemId, text }, order) => {
    if (!itemId) return [createGoalItem(specialPlanId, text, order, context)];
    const storedItem = storedItems.find(({ id }) => id === itemId);
    return storedItem ? reviseWithLowPriority(storedItem, { text, order }) : [];
  });
  const removedItems = storedItems.filter(({ id }) => removedItemIds.includes(id));
  return {
    specialPlans: reviseIfChanged(specialPlan, fields, context),
    goalItems: [...savedItems, ...removedItems.map((item) => deleteRecord(item, context))],
  };
}

export function setGoalItemDone(snapshot, { itemId, done }, context) {
  const item = requireRecord(snapshot, 'goalItems', { id: itemId });
  requireSpecialPlan(snapshot, item.specialPlanId);
  if (item.done === done) return {};
  return { goalItems: [reviseRecord(item, { done, doneAt: done ? context.now : null }, context)] };
}

export function deleteSpecialPlan(snapshot, { specialPlanId }, context) {
  return { specialPlans: [deleteRecord(requireSpecialPlan(snapshot, specialPlanId), context)] };
}
