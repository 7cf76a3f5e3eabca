import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices, useStores } from '../../../services/AppContext';
import { refreshEntitlement } from '../services/refreshEntitlement';

/** Picks up renewals and refunds on start and on resume. */
export function useEntitlementRefresh() {
  const { billing } = useServices();
  const { settingsStore } = useStores();

  useEffect(() => {
    if (!billing) return undefined;
    refreshEntitlement(billing, settingsStore);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshEntitlement(billing, settingsStore);
    });
    return () => subscription.remove();
  }, [billing, settingsStore]);
}
