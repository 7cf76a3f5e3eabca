// What a child may do while the parent lock is engaged. Any action not listed needs the PIN.
import { redeemGift } from '../gifts/redemptionActions.js';
import { requirePlanView } from '../plans/planQueries.js';
import { isChildToggleable } from '../plans/planToggle.js';
import { completePlan, reopenPlan } from '../plans/statusActions.js';
import { setGoalItemDone } from '../specialPlans/specialPlanActions.js';

function canChildTogglePlan(snapshot, { planRef }, { today }) {
  return isChildToggleable(requirePlanView(snapshot, planRef), today);
}

const CHILD_ACTION_CONDITIONS = new Map([
  [completePlan, canChildTogglePlan],
  [reopenPlan, canChildTogglePlan],
  [setGoalItemDone, () => true],
  [redeemGift, () => true],
]);

export function isAllowedWhileLocked(snapshot, action, input, context) {
  const isAllowed = CHILD_ACTION_CONDITIONS.get(action);
  return isAllowed !== undefined && isAllowed(snapshot, input, context);
}
