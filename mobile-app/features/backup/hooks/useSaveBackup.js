import { useTranslation } from 'react-i18next';
import { useBusyHandler } from '../../../hooks';
import { useServices, useStores } from '../../../services/AppContext';
import { writeBackupFile } from '../services/backupFile';
import { reportFailure } from '../services/reportFailure';
import { useBackupHistory } from './useBackupHistory';
import { useProgress } from './useProgress';

/** @returns {{ saveBackup: () => Promise<void>, isSaving: boolean, progress: number }} */
export function useSaveBackup() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { clockStore, familyStore } = useStores();
  const { recordBackup } = useBackupHistory();
  const { progress, reportProgress, resetProgress } = useProgress();

  const [saveBackup, isSaving] = useBusyHandler(async () => {
    const { now } = clockStore.readClock();
    resetProgress();
    try {
      const fileExport = await writeBackupFile({
        familyStore,
        files,
        now,
        onProgress: reportProgress,
      });
      await fileExport.share();
      await recordBackup(now);
    } catch (error) {
      reportFailure(error, t('backup.exportFailed'));
    }
  });

  return { saveBackup, isSaving, progress };
}
