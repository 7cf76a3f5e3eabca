import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { getSyncAlert } from '../services/syncAlert';
import { useIsSyncConfigured } from './useIsSyncConfigured';
import { useSyncState } from './useSyncState';

const NEUTRAL = { icon: Cloud, tone: 'primary' };
const WARNING = { icon: CloudAlert, tone: 'warning' };

const STATUS_STYLES = {
  notConfigured: NEUTRAL,
  starting: NEUTRAL,
  signedOut: NEUTRAL,
  syncing: { icon: RefreshCw, tone: 'primary' },
  idle: { icon: CloudCheck, tone: 'success' },
  offline: { icon: CloudOff, tone: 'muted' },
  failed: WARNING,
  needsChoice: WARNING,
  rejected: WARNING,
  sessionExpired: WARNING,
};

const selectStatus = (state) => getSyncAlert(state) ?? state.status;

/** The state of sync in a few words, as `{ text, icon, tone }`. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const engineStatus = useSyncState(selectStatus);
  const status = useIsSyncConfigured() ? engineStatus : 'notConfigured';
  return { text: t(`account.status.${status}`), ...STATUS_STYLES[status] };
}
