// Links a device's records to an account for the first time. The account is downloaded into memory
// first, and each choice is then one atomic write, so a failure at any point changes nothing.
import {
  EMPTY_SNAPSHOT,
  applySyncReply,
  countRecords,
  describeFamily,
  findPairs,
  getShards,
  mergeWithCloud,
} from '@plumjar/core';
import { Mutex } from 'async-mutex';
import { getUnusedSlot, removeCopy, writeCopy } from './replacedCopy.js';

/**
 * @typedef {object} ChoicePreview
 * @property {import('@plumjar/core').FamilyDescription} local What "Use cloud data" replaces.
 * @property {import('@plumjar/core').FamilyDescription} cloud
 * @property {import('@plumjar/core').Pair[]} pairs What Merge treats as the same member or tag.
 */

function requireAllShards(snapshot) {
  getShards(snapshot, Object.keys(snapshot.summaries));
  return snapshot;
}

/**
 * @param {object} options
 * @param {ReturnType<import('./accountConnection.js').openAccountConnection>} options.connection
 * @param {import('../../../services/interfaces.js').KeyValueStorage} options.storage
 * @param {() => Date} options.getCurrentTime
 * @param {(progress: import('./syncCycle.js').SyncProgress | null) => void} options.onProgress
 */
export function createAccountLinker({ connection, storage, getCurrentTime, onProgress }) {
  const emptyCloud = {
    snapshot: EMPTY_SNAPSHOT,
    syncState: { accountId: connection.accountId, cursor: null, ignoredCollections: [] },
  };
  const queue = new Mutex();
  let cloud = emptyCloud;

  /** Continues from the last page that an earlier call received. */
  async function downloadCloud() {
    let receivedCount = 0;
    try {
      for (;;) {
        const { cursor } = cloud.syncState;
        const reply = await connection.sendSyncRequest({ cursor, changes: {} });
        cloud = applySyncReply(reply.reset ? emptyCloud : cloud, {}, reply);
        if (!reply.hasMore) return;
        receivedCount += countRecords(reply.changes);
        onProgress({ sentCount: 0, receivedCount });
      }
    } finally {
      onProgress(null);
    }
  }

  /** Does nothing once the device is linked, so a second press cannot replace the copy. */
  function applyChoice(commitChoice) {
    return queue.runExclusive(async () => {
      if (connection.isLinked()) return;
      await downloadCloud();
      await commitChoice();
      cloud = emptyCloud;
    });
  }

  /** Commits nothing if a record changed while the copy was being written. */
  async function tryReplaceRecords(slot) {
    const copiedSnapshot = await connection.runQuery(requireAllShards);
    await writeCopy(storage, slot, copiedSnapshot);
    const replacedCopy = { slot, savedAt: getCurrentTime().toISOString() };
    await connection.transact(({ snapshot, syncState }) => {
      if (snapshot.summaries !== copiedSnapshot.summaries) return {};
      return { ...cloud, syncState: { ...syncState, ...cloud.syncState, replacedCopy } };
    });
  }

  /** Frees space only, so a failure is not the caller's failure. */
  async function removeUnusedCopy() {
    const slot = getUnusedSlot(connection.getFamilyState().syncState.replacedCopy);
    await removeCopy(storage, slot).catch((error) => {
      console.warn(`Failed to remove the unused copy in slot ${slot}`, error);
    });
  }

  async function linkIfEmpty() {
    await connection.transact(({ snapshot, syncState }) => {
      if (connection.isLinked() || Object.keys(snapshot.summaries).length > 0) return {};
      return { syncState: { ...syncState, ...emptyCloud.syncState } };
    });
  }

  /** @returns {Promise<ChoicePreview>} */
  function previewChoice() {
    return queue.runExclusive(async () => {
      await downloadCloud();
      return connection.runQuery((snapshot) => ({
        local: describeFamily(snapshot),
        cloud: describeFamily(cloud.snapshot),
        pairs: findPairs(snapshot, cloud.snapshot),
      }));
    });
  }

  /** @param {string[]} [pairedLocalIds] The `localRecord.id` of each pair that the user accepted. */
  function mergeLocalData(pairedLocalIds = []) {
    const isAccepted = (pair) => pair.isRequired || pairedLocalIds.includes(pair.localRecord.id);
    return applyChoice(() =>
      connection.transact(({ snapshot, syncState }) => {
        const pairs = findPairs(snapshot, cloud.snapshot).filter(isAccepted);
        return {
          snapshot: mergeWithCloud(snapshot, cloud.snapshot, pairs),
          syncState: { ...syncState, ...cloud.syncState },
        };
      }),
    );
  }

  function replaceLocalData() {
    return applyChoice(async () => {
      const slot = getUnusedSlot(connection.getFamilyState().syncState.replacedCopy);
      try {
        while (!connection.isLinked()) await tryReplaceRecords(slot);
      } finally {
        await removeUnusedCopy();
      }
    });
  }

  return { linkIfEmpty, previewChoice, mergeLocalData, replaceLocalData };
}
