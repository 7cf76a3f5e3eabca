import { useTranslation } from 'react-i18next';
import { AppText, ProgressBar } from '../../../components';
import { useSyncState } from '../hooks/useSyncState';

/** Shown during a sync of several requests. Only an upload has a known total, and so a bar. */
export default function SyncProgress() {
  const { t } = useTranslation();
  const { progress, unsentCount } = useSyncState();

  if (!progress) return null;
  const { sentCount, receivedCount } = progress;
  const isUploading = sentCount > 0 && unsentCount > 0;
  const totalCount = sentCount + unsentCount;
  return (
    <>
      {isUploading && (
        <ProgressBar label={t('account.status.syncing')} progress={sentCount / totalCount} />
      )}
      <AppText variant="detail" tone="muted">
        {isUploading
          ? t('account.progress.upload', { sentCount, totalCount })
          : t('account.progress.download', { receivedCount })}
      </AppText>
    </>
  );
}
