import { useNavigation } from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '../../../components';
import { useIsLocked, useSetting, useToday, useUpdateSettings } from '../../../hooks';
import { useIsSyncConfigured, useSyncState } from '../../account';
import { useBackupHistory } from '../hooks/useBackupHistory';
import { isNudgeDue } from '../services/backupNudge';

/** A dismissible card for a signed-out family, shown once after a month without a backup. */
export default function BackupNudge({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const { rescheduleNudge } = useBackupHistory();
  const nudge = useSetting('backupNudge');
  const today = useToday();
  const isLocked = useIsLocked();
  const isSyncConfigured = useIsSyncConfigured();
  const isSignedOut = useSyncState(({ status }) => status === 'signedOut') || !isSyncConfigured;

  useEffect(() => {
    if (nudge === null) rescheduleNudge();
  }, [nudge, rescheduleNudge]);

  const dismissNudge = () => updateSettings({ backupNudge: { ...nudge, isDismissed: true } });

  function handleAccept() {
    dismissNudge();
    navigation.navigate('Backup');
  }

  if (!isNudgeDue(nudge, { today, isSignedOut, isLocked })) return null;
  return (
    <OfferCard
      icon={HardDriveDownload}
      title={t('backup.nudge.title')}
      message={t('backup.nudge.message')}
      dismissLabel={t('backup.nudge.dismiss')}
      onAccept={handleAccept}
      onDismiss={dismissNudge}
      style={style}
    />
  );
}
