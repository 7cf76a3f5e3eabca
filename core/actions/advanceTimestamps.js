import { getNextTimestamp } from '../records/revisions.js';
import { getShards } from '../snapshot/readSnapshot.js';
import { getCollection, getShardKey } from '../snapshot/shard.js';

function advanceCollection(snapshot, collection, records) {
  const shardKeys = [...new Set(records.map((record) => getShardKey(collection, record)))];
  const shards = getShards(snapshot, shardKeys);
  return records.map((record) => {
    const shard = shards[shardKeys.indexOf(getShardKey(collection, record))];
    const storedRecord = getCollection(shard, collection).get(record.id);
    const updatedAt = getNextTimestamp(record.updatedAt, storedRecord?.updatedAt);
    return updatedAt === record.updatedAt ? record : { ...record, updatedAt };
  });
}

/**
 * Makes each record of `changes` later than the stored one with its id. An action can create a
 * record under a derived id that another device has used already. With an earlier or equal
 * timestamp, the server would ignore that record while this device kept it.
 */
export function advanceTimestamps(snapshot, changes) {
  return Object.fromEntries(
    Object.entries(changes).map(([collection, records]) => [
      collection,
      advanceCollection(snapshot, collection, records),
    ]),
  );
}
