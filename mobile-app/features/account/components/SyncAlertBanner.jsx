import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useSyncState } from '../hooks/useSyncState';
import { getSyncAlert } from '../services/syncAlert';

/** Shown for as long as sync waits for the user. */
export default function SyncAlertBanner({ onPress, style }) {
  const { t } = useTranslation();
  const alert = useSyncState(getSyncAlert);

  if (!alert) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message={t(`account.alerts.${alert}.message`)}
      actionLabel={t(`account.alerts.${alert}.action`)}
      onAction={onPress}
      style={style}
    />
  );
}
