import {
  approvePlans,
  completePlan,
  declinePlans,
  deletePlan,
  getPlanRef,
  markPlanNotDone,
  movePlan,
  reopenPlan,
  setPlanSkipped,
} from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { useDispatchAction, useGoBack } from '../../../hooks';
import { chooseDeletionScope } from '../services/scopePrompts';
import { usePlanDateFormat } from './usePlanDateFormat';

/**
 * The handlers of the plan detail. Those that settle the plan close the screen, so that the
 * previous screen shows the result.
 *
 * @param {object} detail The result of findPlanDetail().
 */
export function usePlanActions(detail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const dispatchAction = useDispatchAction();
  const formatPlanDate = usePlanDateFormat();
  const { plan } = detail.planView;
  const planRef = getPlanRef(plan);

  async function dispatchAndClose(action, input) {
    const changes = await dispatchAction(action, input);
    // After a double tap, the first call has already closed the screen.
    if (changes && navigation.isFocused()) goBack();
    return changes;
  }

  const showUndoToast = (message, onAction) =>
    showToast({ message, actionLabel: t('common.undo'), onAction });

  /** An occurrence that its rule has dropped exists only while it is finished. */
  const handleReopen = () =>
    plan.droppedByRule
      ? dispatchAndClose(reopenPlan, { planRef })
      : dispatchAction(reopenPlan, { planRef });

  const handleUnskip = () => dispatchAction(setPlanSkipped, { planRef, isSkipped: false });

  async function handleSkip() {
    if (!(await dispatchAndClose(setPlanSkipped, { planRef, isSkipped: true }))) return;
    showUndoToast(t('plans.detail.skipped'), handleUnskip);
  }

  async function handlePostpone() {
    const date = detail.postponedDate;
    if (!(await dispatchAndClose(movePlan, { planRef, date }))) return;
    showUndoToast(t('plans.moved', { date: formatPlanDate(date) }), () =>
      dispatchAction(movePlan, { planRef, date: plan.date }),
    );
  }

  async function handleDelete() {
    const scope = await chooseDeletionScope(detail);
    if (!scope) return;
    // Closing first prevents the screen from rendering the deleted plan as a missing record.
    goBack();
    await dispatchAction(deletePlan, { planRef, scope });
  }

  return {
    handleComplete: () => dispatchAndClose(completePlan, { planRef }),
    handleMarkNotDone: () => dispatchAndClose(markPlanNotDone, { planRef }),
    handleApprove: () => dispatchAndClose(approvePlans, { planRefs: [planRef] }),
    handleDecline: () => dispatchAndClose(declinePlans, { planRefs: [planRef] }),
    // A changed rule can drop this occurrence, so the editor must not return to its detail.
    handleEdit: () => navigation.replace('EditPlan', planRef),
    handleReopen,
    handleSkip,
    handleUnskip,
    handlePostpone,
    handleDelete,
  };
}
