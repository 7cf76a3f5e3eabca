import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../../components';
import { i18n } from '../../../i18n';
import { useStores } from '../../../services/AppContext';
import { getSyncAlert } from '../services/syncAlert';
import { useIsSyncConfigured } from './useIsSyncConfigured';
import { useSyncState } from './useSyncState';

/** Runs the sync engine, and shows a toast when it needs the user. Call it outside any screen. */
export function useBackgroundSync() {
  const rootNavigation = useNavigation();
  const { syncEngine } = useStores();
  const isConfigured = useIsSyncConfigured();
  const alert = useSyncState(getSyncAlert);

  useEffect(() => {
    if (!isConfigured) return undefined;
    syncEngine.start();
    return () => {
      syncEngine.stop();
    };
  }, [isConfigured, syncEngine]);

  useEffect(() => {
    if (!alert || rootNavigation.getCurrentRoute()?.name === 'Account') return;
    showToast({
      tone: 'warning',
      message: i18n.t(`account.alerts.${alert}.message`),
      actionLabel: i18n.t(`account.alerts.${alert}.action`),
      onAction: () => rootNavigation.navigate('Account'),
    });
  }, [alert, rootNavigation]);
}
