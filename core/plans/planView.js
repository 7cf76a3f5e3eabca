// Joins a plan with the records that hold its status. They all share the plan's shard.
import { toLocalDate } from '../dates/localDate.js';
import { getCollection, listRecords } from '../snapshot/shard.js';
import { indexBy, memoizeByIdentity } from '../utils/collections.js';

/** @typedef {{ id: string, memberId: string, homeMonth: string }} PlanRef Locates a plan. */

/**
 * @typedef {object} PlanView
 * @property {object} plan
 * @property {'pending' | 'done' | 'notDone'} status
 * @property {number} amount The signed points at the moment of the tick; 0 while pending.
 * @property {string | null} completedAt
 * @property {boolean} isWaiting Pending, and ticked by a child for a parent to approve.
 * @property {boolean} isSkipped Pending, and skipped individually.
 * @property {boolean} isExcused Pending, and skipped or on an excused day. Set by planQueries.js.
 */

const indexLiveRecordsByPlan = memoizeByIdentity((recordsById) =>
  indexBy(
    [...recordsById.values()].filter(({ deleted }) => !deleted),
    ({ planId }) => planId,
  ),
);

const findPlanChild = (shard, collection, plan) =>
  indexLiveRecordsByPlan(getCollection(shard, collection)).get(plan.id);

function createPlanView(shard, plan) {
  const state = findPlanChild(shard, 'planStates', plan);
  const status = state?.status ?? 'pending';
  const isPending = status === 'pending';
  return {
    plan,
    status,
    amount: isPending ? 0 : state.amount,
    completedAt: status === 'done' ? (state.completedAt ?? state.updatedAt) : null,
    isWaiting: isPending && findPlanChild(shard, 'approvalRequests', plan) !== undefined,
    isSkipped: isPending && findPlanChild(shard, 'planSkips', plan) !== undefined,
  };
}

/** A repeat rule's change must not hide a day that another device has finished meanwhile. */
const isVisible = ({ plan, status }) =>
  !plan.deleted || (plan.droppedByRule && status !== 'pending');

/** The views of the visible ones among `plans`, which default to all plans of the shard. */
export function listShardPlanViews(shard, plans = listRecords(shard, 'plans')) {
  return plans.map((plan) => createPlanView(shard, plan)).filter(isVisible);
}

export const getPlanStatus = (shard, plan) => createPlanView(shard, plan).status;

/** @returns {PlanRef} */
export const getPlanRef = ({ id, memberId, homeMonth }) => ({ id, memberId, homeMonth });

export const isImportant = (quadrant) => quadrant === 'Q1' || quadrant === 'Q2';

/** A done plan that was backdated, or made on its own day and completed on a later one. */
export function isUnplanned({ plan, status, completedAt }) {
  if (status !== 'done') return false;
  const creationDate = toLocalDate(plan.createdAt);
  if (plan.date === creationDate) return toLocalDate(completedAt) > plan.date;
  return plan.date < creationDate;
}
