import { describeToggle, getDisplayStatus, getPlanRef } from '@plumjar/core';
import { useState } from 'react';
import { useDispatchAction } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

/** The circle answers at once and ignores taps until the write ends; a failed write reverts it. */
export function usePlanToggle(planView) {
  const { getActionContext } = useStores();
  const dispatchAction = useDispatchAction();
  const [optimisticStatus, setOptimisticStatus] = useState(null);

  async function togglePlan() {
    if (optimisticStatus) return;
    const { action, nextStatus } = describeToggle(planView, getActionContext());
    setOptimisticStatus(nextStatus);
    await dispatchAction(action, { planRef: getPlanRef(planView.plan) });
    setOptimisticStatus(null);
  }

  return { displayStatus: optimisticStatus ?? getDisplayStatus(planView), togglePlan };
}
