// The one definition of the completion rate, for day cards and statistics alike.
import { sumBy } from '../utils/collections.js';

/**
 * @typedef {object} PlanTally
 * @property {number} doneCount
 * @property {number} pendingCount Excludes excused plans; includes those waiting for approval.
 * @property {number} notDoneCount
 * @property {number} totalCount The sum of the three.
 * @property {number | null} percent Null when totalCount is 0.
 * @property {number} points The net of these plans, whenever they were ticked.
 */

/** Rounding never claims 0% or 100% for a partly done period. */
function getPercent(doneCount, totalCount) {
  if (totalCount === 0) return null;
  const percent = Math.round((doneCount / totalCount) * 100);
  const isPartlyDone = doneCount > 0 && doneCount < totalCount;
  return isPartlyDone ? Math.min(99, Math.max(1, percent)) : percent;
}

/** @returns {PlanTally} */
export function tallyPlans(planViews) {
  const countedViews = planViews.filter(({ isExcused }) => !isExcused);
  const countStatus = (status) => countedViews.filter((view) => view.status === status).length;
  const doneCount = countStatus('done');
  return {
    doneCount,
    pendingCount: countStatus('pending'),
    notDoneCount: countStatus('notDone'),
    totalCount: countedViews.length,
    percent: getPercent(doneCount, countedViews.length),
    points: sumBy(countedViews, ({ amount }) => amount),
  };
}
