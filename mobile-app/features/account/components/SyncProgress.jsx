import { useTranslation } from 'react-i18next';
import { AppText, ProgressBar } from '../../../components';
import { useSyncState } from '../hooks/useSyncState';

/** Shown during a sync of several requests. Only an upload has a known total, and so a bar. */
export default function SyncProgress() {
  const { t } = useTranslation();
  const { progress, unsentCount } = useSyncState();

  if (!progress) return null;
  const { sentCount, receivedCount } = progress;
  return (
    <>
      {sentCount > 0 && (
        <ProgressBar
          label={t('account.status.syncing')}
          progress={sentCount / (sentCount + unsentCount)}
        />
      )}
      <AppText variant="detail" tone="muted">
        {t('account.progress', { sentCount, receivedCount })}
      </AppText>
    </>
  );
}
