import { findRecord, listMemberShardKeys } from '../snapshot/readSnapshot.js';
import { FAMILY_SHARD_KEY, getCollection } from '../snapshot/shard.js';
import { putRecords, updateShardsOfRecords } from '../snapshot/writeSnapshot.js';
import { markAllUnsent } from '../sync/unsentRecords.js';

/** The server keeps the first of two equal timestamps, so a device yields on a tie. */
function replacesLocal(shard, { collection, record }) {
  const localRecord = getCollection(shard, collection).get(record.id);
  return !localRecord || record.updatedAt >= localRecord.updatedAt;
}

const isMemberDeleted = (snapshot, id) => findRecord(snapshot, 'members', { id })?.deleted;

/**
 * A later edit can bring a deleted member back. The server corrected none of that member's
 * subjects in between, so they are sent again for it to check.
 */
export function requeueRevivedMembers(previousSnapshot, snapshot, members = []) {
  const shardKeys = members
    .filter(({ id }) => isMemberDeleted(previousSnapshot, id) && !isMemberDeleted(snapshot, id))
    .flatMap(({ id }) => [FAMILY_SHARD_KEY, ...listMemberShardKeys(snapshot, id, () => true)]);
  return markAllUnsent(snapshot, shardKeys);
}

/** Stores pulled records. It writes no ledger entry: the server has balanced them already. */
export function applyRemoteRecords(snapshot, records) {
  const nextSnapshot = updateShardsOfRecords(snapshot, records, (shard, entries) => {
    const newerEntries = entries.filter((entry) => replacesLocal(shard, entry));
    return putRecords(shard, newerEntries, { isUnsent: false });
  });
  return requeueRevivedMembers(snapshot, nextSnapshot, records.members);
}
