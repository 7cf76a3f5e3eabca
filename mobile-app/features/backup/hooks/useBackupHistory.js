import { useMemo } from 'react';
import { useStores } from '../../../services/AppContext';
import { scheduleNudge } from '../services/backupNudge';

/**
 * Keeps the date of the last backup and of the next nudge. It needs no PIN, because the share sheet
 * locks the app on Android. A failed write is only logged: a backup of a full device has succeeded.
 */
export function useBackupHistory() {
  const { clockStore, settingsStore } = useStores();

  return useMemo(() => {
    const saveSettings = (patch) =>
      settingsStore
        .update(patch)
        .catch((error) => console.warn('Failed to save the backup history', error));
    const getNextNudge = () => scheduleNudge(clockStore.readClock().today);

    return {
      recordBackup: (lastBackupAt) => saveSettings({ lastBackupAt, backupNudge: getNextNudge() }),
      rescheduleNudge: () => saveSettings({ backupNudge: getNextNudge() }),
    };
  }, [clockStore, settingsStore]);
}
