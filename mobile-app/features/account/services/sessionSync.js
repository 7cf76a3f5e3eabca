// Everything that runs for one session. Signing out or switching accounts discards it as a whole.
import { getSyncCounts } from '@plumjar/core';
import { BackendError } from '../../../services/backend.js';
import { ConnectionClosedError, openAccountConnection } from './accountConnection.js';
import { createAccountLinker } from './accountLinker.js';
import { runSyncCycle } from './syncCycle.js';
import { createSyncScheduler } from './syncScheduler.js';

export const IDLE_ACTIVITY = { isSyncing: false, progress: null, errorCode: null };

/**
 * @param {import('./syncEngine.js').SyncEngineOptions} options
 * @param {object} context
 * @param {import('../../../services/backend.js').Session} context.session
 * @param {() => void} context.onActivityChange
 * @param {() => Promise<void>} context.onSynced
 * @param {() => Promise<void>} context.onUnauthorized
 */
export function createSessionSync(
  options,
  { session, onActivityChange, onSynced, onUnauthorized },
) {
  const { backend, familyStore, storage, deviceStatus, getCurrentTime, batchLimits } = options;
  let activity = IDLE_ACTIVITY;

  function setActivity(patch) {
    activity = { ...activity, ...patch };
    onActivityChange();
  }

  const connection = openAccountConnection({ session, backend, familyStore, onUnauthorized });
  const linker = createAccountLinker({
    connection,
    storage,
    getCurrentTime,
    onProgress: (progress) => setActivity({ progress }),
  });
  const scheduler = createSyncScheduler({
    runSync,
    canPoll: () => deviceStatus.getState().isOnline && deviceStatus.getState().isForeground,
    timers: options.timers,
    getRandomFraction: options.getRandomFraction,
  });

  /** A poll with nothing to send does not count as syncing, so the status does not flicker. */
  async function runSync() {
    try {
      await linker.linkIfEmpty();
      if (!connection.isLinked()) return;
      const { snapshot, syncState } = familyStore.getState();
      if (!syncState.cursor || getSyncCounts(snapshot).unsentCount > 0) {
        setActivity({ isSyncing: true });
      }
      await runSyncCycle(connection, {
        batchLimits,
        onProgress: (progress) => setActivity({ isSyncing: true, progress }),
      });
      await onSynced();
      setActivity(IDLE_ACTIVITY);
    } catch (error) {
      const isExpected = error instanceof BackendError || error instanceof ConnectionClosedError;
      if (!isExpected) console.warn('Sync failed on the device', error);
      setActivity({ ...IDLE_ACTIVITY, errorCode: isExpected ? error.code : 'device' });
      throw error;
    }
  }

  async function syncNow() {
    setActivity({ isSyncing: true });
    await scheduler.forceSync();
    setActivity({ isSyncing: false });
  }

  function stop() {
    scheduler.stop();
    connection.close();
  }

  const { requestSync, forceSync } = scheduler;
  return { session, linker, getActivity: () => activity, requestSync, forceSync, syncNow, stop };
}
