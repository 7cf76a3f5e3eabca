// Every query and action reads a family through these functions. Reading a shard that exists but
// is not loaded throws, so no rule can run on partial data; the store loads it and calls again.
import { concatRecordSets } from '../records/recordSet.js';
import { groupBy, memoizeByIdentity } from '../utils/collections.js';
import {
  EMPTY_SHARD,
  FAMILY_SHARD_KEY,
  getCollection,
  getShardKey,
  getShardMemberId,
  toRecordSet,
} from './shard.js';

/**
 * @typedef {object} Snapshot A family's records at one moment. Immutable.
 * @property {Record<string, import('./shardSummary.js').ShardSummary>} summaries Of every shard.
 * @property {Record<string, import('./shard.js').Shard>} shards The loaded ones.
 */

/** @type {Snapshot} */
export const EMPTY_SNAPSHOT = { summaries: {}, shards: {} };

export class ShardsNotLoadedError extends Error {
  constructor(shardKeys) {
    super(`Shards are not loaded: ${shardKeys.join(', ')}`);
    this.shardKeys = shardKeys;
  }
}

const groupShardKeysByMember = memoizeByIdentity((summaries) =>
  groupBy(Object.keys(summaries), getShardMemberId),
);

const getMemberShardKeys = (snapshot, memberId) =>
  groupShardKeysByMember(snapshot.summaries).get(memberId) ?? [];

const listLiveRecords = memoizeByIdentity((recordsById) =>
  [...recordsById.values()].filter(({ deleted }) => !deleted),
);

/** @throws {ShardsNotLoadedError} Naming all missing shards, so that they load in one read. */
export function getShards(snapshot, shardKeys) {
  const missingKeys = shardKeys.filter((key) => snapshot.summaries[key] && !snapshot.shards[key]);
  if (missingKeys.length > 0) throw new ShardsNotLoadedError(missingKeys);
  return shardKeys.map((key) => snapshot.shards[key] ?? EMPTY_SHARD);
}

export const getShard = (snapshot, shardKey) => getShards(snapshot, [shardKey])[0];

export function listMemberSummaries(snapshot, memberId) {
  return getMemberShardKeys(snapshot, memberId).map((shardKey) => snapshot.summaries[shardKey]);
}

/** The keys of the member's shards whose summary passes `isRelevant`, oldest first. */
export function listMemberShardKeys(snapshot, memberId, isRelevant) {
  return getMemberShardKeys(snapshot, memberId)
    .filter((shardKey) => isRelevant(snapshot.summaries[shardKey]))
    .sort();
}

export function listMemberShards(snapshot, memberId, isRelevant) {
  return getShards(snapshot, listMemberShardKeys(snapshot, memberId, isRelevant));
}

/** A small collection by id, tombstones included. */
export function getFamilyCollection(snapshot, collection) {
  return getCollection(getShard(snapshot, FAMILY_SHARD_KEY), collection);
}

/** A small collection without tombstones. The array is shared: copy it before sorting. */
export function listFamilyRecords(snapshot, collection) {
  return listLiveRecords(getFamilyCollection(snapshot, collection));
}

/**
 * Also finds tombstones.
 * @param {{ id: string, memberId?: string, homeMonth?: string }} ref All three for a monthly record.
 */
export function findRecord(snapshot, collection, ref) {
  return getCollection(getShard(snapshot, getShardKey(collection, ref)), collection).get(ref.id);
}

/** @returns {object | null} */
export function findLiveRecord(snapshot, collection, ref) {
  const record = findRecord(snapshot, collection, ref);
  return record && !record.deleted ? record : null;
}

/** Every record, tombstones included. It needs every shard, so no screen calls it. */
export function getAllRecords(snapshot) {
  return concatRecordSets(getShards(snapshot, Object.keys(snapshot.summaries)).map(toRecordSet));
}
