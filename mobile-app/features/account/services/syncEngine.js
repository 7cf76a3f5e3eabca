// The entry to accounts and sync: a zustand store of SyncEngineState, with the user's commands.
import { getSyncCounts, markRejectedUnsent } from '@plumjar/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { ConnectionClosedError } from './accountConnection.js';
import { deriveEngineState } from './engineState.js';
import { createLastSyncStore } from './lastSyncStore.js';
import { createSessionStore } from './sessionStore.js';
import { IDLE_ACTIVITY, createSessionSync } from './sessionSync.js';

/** Changes within this delay share a request, and a tick has rendered before sync does any work. */
export const CHANGE_DELAY_MS = 300;

/**
 * @typedef {object} SyncEngineOptions
 * @property {import('../../../services/backend.js').Backend} backend
 * @property {object} familyStore
 * @property {import('../../../services/interfaces.js').KeyValueStorage} storage
 * @property {import('../../../services/secureStore.js').SecureStore} secureStore
 * @property {import('../../../services/deviceStatus.js').DeviceStatus} deviceStatus
 * @property {{ setTimeout: Function, clearTimeout: Function }} timers `globalThis` in the app.
 * @property {() => number} getRandomFraction `Math.random` in the app.
 * @property {() => Date} getCurrentTime
 * @property {import('@plumjar/core').BatchLimits} [batchLimits]
 */

/**
 * A command that fails rejects and leaves the records as they were. The error's `code` is a
 * BackendErrorCode, or 'signedOut' when the session has ended; any other error is the device's.
 * @param {SyncEngineOptions} options
 */
export function createSyncEngine(options) {
  const { backend, familyStore, storage, secureStore, deviceStatus, timers } = options;
  const sessionStore = createSessionStore({ secureStore, backend });
  const lastSyncStore = createLastSyncStore(storage);
  const accountQueue = new Mutex();
  let isStarted = false;
  let sessionSync = null;
  let changeTimer = null;
  let unsubscribers = [];

  const deriveState = () =>
    deriveEngineState({
      isStarted,
      sessionState: sessionStore.getState(),
      familyState: familyStore.getState(),
      lastSync: lastSyncStore.getState(),
      activity: sessionSync?.getActivity() ?? IDLE_ACTIVITY,
      isOnline: deviceStatus.getState().isOnline,
    });
  const store = createStore(deriveState);

  function publishState() {
    const state = deriveState();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function handleSessionChange({ session }) {
    if (session !== sessionSync?.session) {
      sessionSync?.stop();
      sessionSync =
        session &&
        createSessionSync(options, {
          session,
          onActivityChange: publishState,
          onSynced: () => lastSyncStore.saveSyncTime(session.accountId, options.getCurrentTime()),
          onUnauthorized: () => sessionStore.expireSession(session),
        });
      sessionSync?.forceSync();
    }
    publishState();
  }

  /** Runs inside every commit, so it only sets a timer. */
  function handleFamilyChange() {
    changeTimer ??= timers.setTimeout(() => {
      changeTimer = null;
      publishState();
      const { unsentCount } = getSyncCounts(familyStore.getState().snapshot);
      if (unsentCount > 0 && deviceStatus.getState().isOnline) sessionSync?.requestSync();
    }, CHANGE_DELAY_MS);
  }

  /** Leaving the foreground pushes at once, because a suspended app's timers do not fire. */
  function handleDeviceStatusChange(status, previousStatus) {
    if (shallow(status, previousStatus)) return;
    publishState();
    if (!status.isOnline) return;
    sessionStore.revokeTokens();
    if (status.isForeground || store.getState().unsentCount > 0) sessionSync?.forceSync();
  }

  function requireSessionSync() {
    if (!sessionSync) throw new ConnectionClosedError();
    return sessionSync;
  }

  function publishAndSync() {
    publishState();
    sessionSync?.forceSync();
  }

  /** Reads the stored session and starts the first sync, without waiting for that sync. */
  function start() {
    return accountQueue.runExclusive(async () => {
      await Promise.all([sessionStore.loadSession(), lastSyncStore.loadSyncTime()]);
      isStarted = true;
      unsubscribers = [
        sessionStore.subscribe(handleSessionChange),
        familyStore.subscribe(handleFamilyChange),
        deviceStatus.subscribe(handleDeviceStatusChange),
      ];
      handleSessionChange(sessionStore.getState());
      sessionStore.revokeTokens();
    });
  }

  /** Cancels all timers and drops any reply that is still under way. The session stays stored. */
  function stop() {
    return accountQueue.runExclusive(() => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      timers.clearTimeout(changeTimer);
      changeTimer = null;
      sessionSync?.stop();
      sessionSync = null;
    });
  }

  /**
   * Afterwards the status is 'needsChoice', or a sync is under way.
   * @param {import('../../../services/backend.js').Credentials} credentials
   */
  function signIn(credentials) {
    return accountQueue.runExclusive(async () => {
      const { token, accountId } = await backend.createSession(credentials);
      await sessionStore.replaceSession({ token, accountId, provider: credentials.provider });
    });
  }

  /** Keeps the records. Offline, the token is revoked when the device next has a connection. */
  function signOut() {
    return accountQueue.runExclusive(() => sessionStore.replaceSession(null));
  }

  /** Erases the account on the server and signs out. The device keeps its records. */
  function deleteAccount() {
    return accountQueue.runExclusive(async () => {
      const { session } = requireSessionSync();
      await backend.deleteAccount(session.token).catch(async (error) => {
        if (error.code === 'unauthorized') await sessionStore.expireSession(session);
        throw error;
      });
      await sessionStore.replaceSession(null);
      await familyStore.transact(({ syncState }) => {
        if (syncState.accountId !== session.accountId) return {};
        return { syncState: { ...syncState, accountId: null, cursor: null } };
      });
      publishState();
    });
  }

  /** Resolves when the sync has ended. It never rejects: the outcome is in the state. */
  async function syncNow() {
    await sessionSync?.syncNow();
  }

  /**
   * Downloads the account, and neither pushes nor stores anything.
   * @returns {Promise<import('./accountLinker.js').ChoicePreview>}
   */
  async function previewChoice() {
    return requireSessionSync().linker.previewChoice();
  }

  /**
   * "Merge". Resolves once the device holds both sides; the push follows in the background.
   * @param {string[]} [pairedLocalIds] The `localRecord.id` of each pair that the user accepted.
   */
  async function mergeLocalData(pairedLocalIds) {
    await requireSessionSync().linker.mergeLocalData(pairedLocalIds);
    publishAndSync();
  }

  /** "Use cloud data". Saves the replaced records (see replacedCopy.js) over any earlier copy. */
  async function replaceLocalData() {
    await requireSessionSync().linker.replaceLocalData();
    publishAndSync();
  }

  /** Sends the rejected records again, for example after the server has been updated. */
  async function retryRejectedRecords() {
    const requeue = ({ snapshot }) => ({ snapshot: markRejectedUnsent(snapshot) });
    await familyStore.transact(requeue, { isBulk: true });
    await syncNow();
  }

  const { getState, getInitialState, subscribe } = store;
  return {
    getState,
    getInitialState,
    subscribe,
    start,
    stop,
    signIn,
    signOut,
    deleteAccount,
    syncNow,
    previewChoice,
    mergeLocalData,
    replaceLocalData,
    retryRejectedRecords,
  };
}
