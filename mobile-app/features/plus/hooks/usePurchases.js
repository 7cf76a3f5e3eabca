import { isPlusActive } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { playHaptic, showToast } from '../../../components';
import { useBusyHandler, useUpdateSettings } from '../../../hooks';
import { useServices, useStores } from '../../../services/AppContext';
import { PurchaseCancelledError } from '../../../services/billing';
import { useRequireSignIn } from '../../account';

/** Buying and restoring. The cached entitlement changes only when the store grants Plus. */
export function usePurchases() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { clockStore } = useStores();
  const updateSettings = useUpdateSettings();
  const requireSignIn = useRequireSignIn();

  async function saveEntitlement(requestType, entitlement) {
    if (!isPlusActive(entitlement, clockStore.readClock().now)) {
      showToast({ tone: 'info', message: t(`plus.${requestType}.notGranted`) });
    } else if (await updateSettings({ entitlement })) {
      playHaptic('success');
      showToast({ message: t(`plus.${requestType}.granted`) });
    }
  }

  const [runRequest, isBusy] = useBusyHandler(async (requestType, requestEntitlement) => {
    if (!(await requireSignIn(t('plus.signInReason')))) return;
    try {
      await saveEntitlement(requestType, await requestEntitlement());
    } catch (error) {
      if (error instanceof PurchaseCancelledError) return;
      console.warn(`Billing request "${requestType}" failed`, error);
      showToast({ tone: 'error', message: t(`plus.${requestType}.failed`) });
    }
  });

  return {
    isBusy,
    purchasePlan: (plan) => runRequest('purchase', () => billing.purchase(plan)),
    restorePurchases: () => runRequest('restore', () => billing.restore()),
  };
}
