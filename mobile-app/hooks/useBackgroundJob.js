import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../services/AppContext';
import { startBackgroundJob } from '../store/backgroundJob';

/**
 * Calls `runJob` after a change of the records or settings, on leaving and resuming the app, and
 * each minute, which covers midnight and a change of time zone.
 *
 * @param {string} name
 * @param {(() => Promise<void>) | null} runJob A stable function, or null to run nothing.
 * @param {{ subscribe: Function }} [extraStore] Another store that `runJob` reads.
 */
export function useBackgroundJob(name, runJob, extraStore) {
  const { familyStore, settingsStore, clockStore } = useStores();

  useEffect(() => {
    if (!runJob) return undefined;
    const stores = [familyStore, settingsStore, clockStore, extraStore].filter(Boolean);
    const job = startBackgroundJob({ name, runJob, stores });
    const subscription = AppState.addEventListener('change', (state) =>
      job.setIsForeground(state === 'active'),
    );
    return () => {
      subscription.remove();
      job.stop();
    };
  }, [name, runJob, familyStore, settingsStore, clockStore, extraStore]);
}
