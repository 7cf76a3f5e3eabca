// What screens observe of the sync engine.
import { getSyncCounts } from '@plumjar/core';

/**
 * @typedef {object} SyncEngineState
 * @property {'starting' | 'signedOut' | 'needsChoice' | 'syncing' | 'offline' | 'failed' | 'idle'} status
 *   'needsChoice': signed in, but nothing syncs before mergeLocalData or replaceLocalData.
 * @property {boolean} isSignedIn
 * @property {string | null} provider The one that the user signed in with.
 * @property {boolean} isSessionExpired The server ended the session. Cleared by signIn and signOut.
 * @property {boolean} isFromOtherAccount With 'needsChoice': the device's records were last synced
 *   with a different account.
 * @property {import('../../../services/backend.js').BackendErrorCode | 'device' | null} errorCode
 *   Why the last sync failed; 'device' is usually full storage. The engine retries by itself.
 * @property {number} unsentCount
 * @property {number} rejectedCount Core's listRejectedRecords lists them with their reasons.
 * @property {string | null} lastSyncedAt An ISO timestamp, correct to the minute. Null until the
 *   first sync with the linked account has finished.
 * @property {import('./syncCycle.js').SyncProgress | null} progress Set while a sync, or the
 *   download for a choice, takes more than one request.
 * @property {string | null} replacedCopySavedAt When replaceLocalData saved the copy, if one exists.
 */

function getStatus({ isStarted, sessionState, familyState, activity, isOnline }) {
  const { session } = sessionState;
  const { snapshot, syncState } = familyState;
  if (!isStarted) return 'starting';
  if (!session) return 'signedOut';
  const isLinked = syncState.accountId === session.accountId;
  if (!isLinked && Object.keys(snapshot.summaries).length > 0) return 'needsChoice';
  if (activity.isSyncing) return 'syncing';
  if (!isOnline) return 'offline';
  if (activity.errorCode) return 'failed';
  return isLinked ? 'idle' : 'syncing';
}

/** @returns {SyncEngineState} */
export function deriveEngineState(sources) {
  const { sessionState, familyState, activity, lastSync } = sources;
  const { accountId: linkedAccountId, replacedCopy } = familyState.syncState;
  const status = getStatus(sources);
  return {
    status,
    isSignedIn: sessionState.session !== null,
    provider: sessionState.session?.provider ?? null,
    isSessionExpired: sessionState.isExpired,
    isFromOtherAccount: status === 'needsChoice' && linkedAccountId != null,
    errorCode: activity.errorCode,
    ...getSyncCounts(familyState.snapshot),
    lastSyncedAt: lastSync.accountId === linkedAccountId ? lastSync.syncedAt : null,
    progress: activity.progress,
    replacedCopySavedAt: replacedCopy?.savedAt ?? null,
  };
}
