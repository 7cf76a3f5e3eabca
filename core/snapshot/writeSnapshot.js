// Produces the next snapshot. Local, pulled and restored records all pass through here.
import { flattenRecordSet } from '../records/recordSet.js';
import { groupBy } from '../utils/collections.js';
import { getShards } from './readSnapshot.js';
import { getCollection, getShardKey } from './shard.js';
import { summarizeShard } from './shardSummary.js';

/**
 * Replaces each named shard with `updateShard(shard, shardKey)` and derives its summary again.
 * @returns {import('./readSnapshot.js').Snapshot} `snapshot` itself when no shard has changed.
 */
export function updateShards(snapshot, shardKeys, updateShard) {
  const shards = getShards(snapshot, shardKeys);
  const changedShards = shardKeys
    .map((shardKey, index) => [shardKey, updateShard(shards[index], shardKey)])
    .filter(([, shard], index) => shard !== shards[index]);
  if (changedShards.length === 0) return snapshot;

  const next = { summaries: { ...snapshot.summaries }, shards: { ...snapshot.shards } };
  for (const [shardKey, shard] of changedShards) {
    next.shards[shardKey] = shard;
    next.summaries[shardKey] = summarizeShard(shard);
  }
  return next;
}

/** Calls `updateShard(shard, entries)` with the `{ collection, record }` entries of each shard. */
export function updateShardsOfRecords(snapshot, recordSet, updateShard) {
  const entriesByShard = groupBy(flattenRecordSet(recordSet), ({ collection, record }) =>
    getShardKey(collection, record),
  );
  return updateShards(snapshot, [...entriesByShard.keys()], (shard, shardKey) =>
    updateShard(shard, entriesByShard.get(shardKey)),
  );
}

/** A copy of `shard` that holds `entries`. A new revision clears an earlier rejection. */
export function putRecords(shard, entries, { isUnsent }) {
  if (entries.length === 0) return shard;
  const next = {
    records: { ...shard.records },
    unsentIds: new Set(shard.unsentIds),
    rejections: new Map(shard.rejections),
  };
  for (const [collection, group] of groupBy(entries, (entry) => entry.collection)) {
    next.records[collection] = new Map(getCollection(shard, collection));
    for (const { record } of group) {
      next.records[collection].set(record.id, record);
      next.rejections.delete(record.id);
      if (isUnsent) next.unsentIds.add(record.id);
      else next.unsentIds.delete(record.id);
    }
  }
  return next;
}

/** Stores records that originate on this device, and marks them for the next sync. */
export function applyLocalChanges(snapshot, changes) {
  return updateShardsOfRecords(snapshot, changes, (shard, entries) =>
    putRecords(shard, entries, { isUnsent: true }),
  );
}
