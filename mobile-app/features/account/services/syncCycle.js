// One sync: requests follow each other until nothing is left to push or pull.
import {
  acknowledgeRecords,
  applySyncReply,
  countRecords,
  flattenRecordSet,
  getSyncCounts,
  selectBatch,
} from '@plumjar/core';

/**
 * @typedef {object} SyncProgress The server does not say how much is left to pull.
 * @property {number} sentCount
 * @property {number} receivedCount
 */

/** A record over the batch limit travels alone. If it exceeds the request limit, it is rejected. */
async function sendBatch(connection, changes) {
  const { cursor = null } = connection.getFamilyState().syncState;
  try {
    return await connection.sendSyncRequest({ cursor, changes });
  } catch (error) {
    if (error.code !== 'tooLarge' || countRecords(changes) !== 1) throw error;
    const [{ record }] = flattenRecordSet(changes);
    const rejected = [{ id: record.id, reason: 'record: exceeds the request size limit' }];
    await connection.transact(({ snapshot }) => ({
      snapshot: acknowledgeRecords(snapshot, changes, rejected),
    }));
    return null;
  }
}

/**
 * @param {ReturnType<import('./accountConnection.js').openAccountConnection>} connection
 * @param {object} options
 * @param {import('@plumjar/core').BatchLimits} [options.batchLimits]
 * @param {(progress: SyncProgress) => void} options.onProgress Called between requests.
 */
export async function runSyncCycle(connection, { batchLimits, onProgress }) {
  let sentCount = 0;
  let receivedCount = 0;
  while (connection.isLinked()) {
    const changes = await connection.runQuery((snapshot) => selectBatch(snapshot, batchLimits));
    const reply = await sendBatch(connection, changes);
    if (!reply) continue;
    const { snapshot, syncState } = await connection.transact((state) =>
      applySyncReply(state, changes, reply),
    );

    const isPullComplete = !reply.hasMore && syncState.cursor === reply.cursor;
    if (isPullComplete && getSyncCounts(snapshot).unsentCount === 0) return;
    sentCount += countRecords(changes);
    receivedCount += countRecords(reply.changes);
    onProgress({ sentCount, receivedCount });
  }
}
