// What a plan's circle shows, and what a tap on it does.
import { completePlan, reopenPlan } from './statusActions.js';

/** @typedef {'pending' | 'done' | 'notDone' | 'waiting' | 'excused'} DisplayStatus */

/** @returns {DisplayStatus} */
export function getDisplayStatus({ status, isWaiting, isExcused }) {
  if (isWaiting) return 'waiting';
  return isExcused ? 'excused' : status;
}

export const isChildToggleable = ({ plan, status }, today) =>
  plan.date === today && status !== 'notDone';

function chooseToggle({ plan, status, isWaiting }, isLocked) {
  if (status === 'done' || (isWaiting && isLocked))
    return { action: reopenPlan, nextStatus: 'pending' };
  return { action: completePlan, nextStatus: isLocked && plan.needsApproval ? 'waiting' : 'done' };
}

/**
 * @returns {{ action: Function, nextStatus: DisplayStatus }} `nextStatus` can be shown while the
 *   write is pending. It is the current status if the tap needs the PIN first.
 */
export function describeToggle(planView, { isLocked, today }) {
  const toggle = chooseToggle(planView, isLocked);
  const needsPin = isLocked && !isChildToggleable(planView, today);
  return needsPin ? { ...toggle, nextStatus: getDisplayStatus(planView) } : toggle;
}
