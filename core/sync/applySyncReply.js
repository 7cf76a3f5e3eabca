// Everything that one reply changes on a device. The caller commits the result in one write.
import { applyRemoteRecords } from '../merging/applyRemoteRecords.js';
import { COLLECTIONS } from '../records/schemas.js';
import { acknowledgeRecords, markAllUnsent } from './unsentRecords.js';

/**
 * @typedef {object} SyncState Stored in the same write as the records that it describes.
 * @property {string} [accountId] The account that this device's records are linked to.
 * @property {string | null} [cursor] How far the device has pulled.
 * @property {string[]} [ignoredCollections] Pulled, but unknown to this version of the app.
 */

/**
 * @typedef {object} SyncReply
 * @property {string} cursor
 * @property {import('../records/recordSet.js').RecordSet} changes
 * @property {boolean} hasMore
 * @property {import('./unsentRecords.js').Rejection[]} rejected
 * @property {boolean} [reset] The server has lost history that the request's cursor covered.
 */

const isKnownCollection = (collection) => COLLECTIONS.includes(collection);

/** Returns `syncState` itself for an empty page, so that an idle poll writes nothing. */
function getNextSyncState(syncState, { cursor, changes }) {
  const { ignoredCollections = [] } = syncState;
  // The app was updated. Restarting only after a reply lets the old cursor reveal a reset first.
  if (ignoredCollections.some(isKnownCollection)) {
    return { ...syncState, cursor: null, ignoredCollections: [] };
  }
  if (cursor === syncState.cursor) return syncState;
  const unknownCollections = Object.keys(changes).filter((name) => !isKnownCollection(name));
  return {
    ...syncState,
    cursor,
    ignoredCollections: [...new Set([...ignoredCollections, ...unknownCollections])],
  };
}

/**
 * @param {{ snapshot: object, syncState: SyncState }} state
 * @param {import('../records/recordSet.js').RecordSet} sentRecords The request's changes.
 * @param {SyncReply} reply
 * @returns {{ snapshot: object, syncState: SyncState }}
 */
export function applySyncReply({ snapshot, syncState }, sentRecords, reply) {
  const queuedSnapshot = reply.reset ? markAllUnsent(snapshot) : snapshot;
  const acknowledgedSnapshot = acknowledgeRecords(queuedSnapshot, sentRecords, reply.rejected);
  const knownRecords = Object.fromEntries(
    Object.entries(reply.changes).filter(([collection]) => isKnownCollection(collection)),
  );
  return {
    snapshot: applyRemoteRecords(acknowledgedSnapshot, knownRecords),
    syncState: getNextSyncState(syncState, reply),
  };
}
