// A special plan's status is derived from its items and dates, never stored.
import { MIN_DATE } from '../dates/localDate.js';
import { findMember } from '../members/memberQueries.js';
import { compareByCreation, compareByOrder, compareStrings } from '../records/ordering.js';
import { findLiveRecord, listFamilyRecords } from '../snapshot/readSnapshot.js';
import { groupBy, memoizeByIdentity } from '../utils/collections.js';

/**
 * @typedef {object} SpecialPlanView
 * @property {object} specialPlan
 * @property {object[]} items In order.
 * @property {number} doneCount
 * @property {'active' | 'achieved' | 'expired'} status
 * @property {string | null} achievedAt
 */

export const SPECIAL_PLAN_STATUSES = ['active', 'achieved', 'expired'];

const groupItemsByPlan = memoizeByIdentity((goalItems) => {
  const groups = groupBy(goalItems, ({ specialPlanId }) => specialPlanId);
  groups.forEach((items) => items.sort(compareByOrder));
  return groups;
});

export const areAllItemsDone = (items) => items.length > 0 && items.every(({ done }) => done);

export function listGoalItems(snapshot, specialPlanId) {
  return groupItemsByPlan(listFamilyRecords(snapshot, 'goalItems')).get(specialPlanId) ?? [];
}

function createSpecialPlanView(snapshot, specialPlan, today) {
  const items = listGoalItems(snapshot, specialPlan.id);
  const progress = { specialPlan, items, doneCount: items.filter(({ done }) => done).length };
  if (areAllItemsDone(items)) {
    const achievedAt = items
      .map((item) => item.doneAt ?? item.updatedAt)
      .sort()
      .at(-1);
    return { ...progress, status: 'achieved', achievedAt };
  }
  return {
    ...progress,
    status: today > specialPlan.endDate ? 'expired' : 'active',
    achievedAt: null,
  };
}

/** @returns {SpecialPlanView[]} The nearest end date first. */
export function listSpecialPlanViews(snapshot, { memberId, today, minEndDate = MIN_DATE }) {
  return listFamilyRecords(snapshot, 'specialPlans')
    .filter((specialPlan) => specialPlan.memberId === memberId && specialPlan.endDate >= minEndDate)
    .sort(
      (left, right) =>
        compareStrings(left.endDate, right.endDate) || compareByCreation(left, right),
    )
    .map((specialPlan) => createSpecialPlanView(snapshot, specialPlan, today));
}

export function listActiveSpecialPlanViews(snapshot, { memberId, today }) {
  return listSpecialPlanViews(snapshot, { memberId, today, minEndDate: today }).filter(
    ({ status }) => status === 'active',
  );
}

/**
 * The first `limit` plans with `status`: active ones by nearest end date, the others by latest.
 * @returns {{ views: SpecialPlanView[], hasMore: boolean }}
 */
export function getSpecialPlanPage(snapshot, { status, limit, ...filter }) {
  const views =
    status === 'active'
      ? listActiveSpecialPlanViews(snapshot, filter)
      : listSpecialPlanViews(snapshot, filter)
          .filter((view) => view.status === status)
          .reverse();
  return { views: views.slice(0, limit), hasMore: views.length > limit };
}

/** @returns {SpecialPlanView | null} */
export function findSpecialPlanView(snapshot, { specialPlanId, today }) {
  const specialPlan = findLiveRecord(snapshot, 'specialPlans', { id: specialPlanId });
  if (!specialPlan || !findMember(snapshot, specialPlan.memberId)) return null;
  return createSpecialPlanView(snapshot, specialPlan, today);
}
