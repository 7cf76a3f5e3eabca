// The upload queue is a mark on each record, stored in the record's own shard.
import { flattenRecordSet } from '../records/recordSet.js';
import { getShards } from '../snapshot/readSnapshot.js';
import { getCollection, toRecordSet } from '../snapshot/shard.js';
import { updateShards, updateShardsOfRecords } from '../snapshot/writeSnapshot.js';
import { memoizeByIdentity, sumBy } from '../utils/collections.js';

/** @typedef {{ id: string, reason: string }} Rejection */

const sumSyncCounts = memoizeByIdentity((summaries) => ({
  unsentCount: sumBy(Object.values(summaries), ({ unsentCount }) => unsentCount),
  rejectedCount: sumBy(Object.values(summaries), ({ rejectedCount }) => rejectedCount),
}));

const listShardEntries = (shard) => flattenRecordSet(toRecordSet(shard));

const listRejectedShardKeys = ({ summaries }) =>
  Object.keys(summaries).filter((shardKey) => summaries[shardKey].rejectedCount > 0);

/** Loads no shard. @returns {{ unsentCount: number, rejectedCount: number }} */
export const getSyncCounts = (snapshot) => sumSyncCounts(snapshot.summaries);

export const listUnsentEntries = (shard) =>
  listShardEntries(shard).filter(({ record }) => shard.unsentIds.has(record.id));

/** @returns {{ collection: string, record: object, reason: string }[]} */
export function listRejectedRecords(snapshot) {
  return getShards(snapshot, listRejectedShardKeys(snapshot)).flatMap((shard) =>
    listShardEntries(shard)
      .filter(({ record }) => shard.rejections.has(record.id))
      .map((entry) => ({ ...entry, reason: shard.rejections.get(entry.record.id) })),
  );
}

/**
 * Takes `sentRecords` off the queue, except those that have been revised since.
 * @param {Rejection[]} rejected These stay on the device with their reason.
 */
export function acknowledgeRecords(snapshot, sentRecords, rejected) {
  const reasonsById = new Map(rejected.map(({ id, reason }) => [id, reason]));
  return updateShardsOfRecords(snapshot, sentRecords, (shard, entries) => {
    const unsentIds = new Set(shard.unsentIds);
    const rejections = new Map(shard.rejections);
    for (const { collection, record } of entries) {
      if (getCollection(shard, collection).get(record.id)?.updatedAt !== record.updatedAt) continue;
      unsentIds.delete(record.id);
      if (reasonsById.has(record.id)) rejections.set(record.id, reasonsById.get(record.id));
    }
    return unsentIds.size === shard.unsentIds.size ? shard : { ...shard, unsentIds, rejections };
  });
}

/** Queues every record of `shardKeys`, which default to all shards. */
export function markAllUnsent(snapshot, shardKeys = Object.keys(snapshot.summaries)) {
  return updateShards(snapshot, shardKeys, (shard) => ({
    ...shard,
    unsentIds: new Set(listShardEntries(shard).map(({ record }) => record.id)),
    rejections: new Map(),
  }));
}

export function markRejectedUnsent(snapshot) {
  return updateShards(snapshot, listRejectedShardKeys(snapshot), (shard) => ({
    ...shard,
    unsentIds: new Set([...shard.unsentIds, ...shard.rejections.keys()]),
    rejections: new Map(),
  }));
}
