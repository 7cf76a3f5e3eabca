// A shard is the unit of loading and saving: one member-month, one image, a sixteenth of the
// series, or the family's small collections.
import { indexBy } from '../utils/collections.js';

/**
 * @typedef {object} Shard Immutable. An untouched collection keeps its Map between revisions.
 * @property {Record<string, Map<string, object>>} records By collection, then by id.
 * @property {Set<string>} unsentIds Records that the server has not acknowledged.
 * @property {Map<string, string>} rejections The server's reason, by record id.
 */

export const FAMILY_SHARD_KEY = 'family';

/** @type {Shard} */
export const EMPTY_SHARD = { records: {}, unsentIds: new Set(), rejections: new Map() };

const EMPTY_COLLECTION = new Map();
const MONTHLY_COLLECTIONS = new Set([
  'plans',
  'planStates',
  'planSkips',
  'approvalRequests',
  'redemptions',
  'ledgerEntries',
]);

export const getMonthShardKey = ({ memberId, homeMonth }) => `month:${memberId}:${homeMonth}`;

/** Depends only on fields that never change, so a record never moves between shards. */
export function getShardKey(collection, record) {
  if (MONTHLY_COLLECTIONS.has(collection)) return getMonthShardKey(record);
  if (collection === 'series') return `series:${record.id[0]}`;
  if (collection === 'images') return `image:${record.id}`;
  return FAMILY_SHARD_KEY;
}

/** Undefined unless `shardKey` names a member-month. */
export function getShardMemberId(shardKey) {
  const [kind, memberId] = shardKey.split(':');
  return kind === 'month' ? memberId : undefined;
}

export const getCollection = (shard, collection) => shard.records[collection] ?? EMPTY_COLLECTION;

/** Includes tombstones. */
export const listRecords = (shard, collection) => [...getCollection(shard, collection).values()];

/** @returns {import('../records/recordSet.js').RecordSet} */
export function toRecordSet(shard) {
  return Object.fromEntries(
    Object.keys(shard.records).map((collection) => [collection, listRecords(shard, collection)]),
  );
}

export function serializeShard(shard) {
  return JSON.stringify({
    records: toRecordSet(shard),
    unsentIds: [...shard.unsentIds],
    rejections: [...shard.rejections],
  });
}

/** @returns {Shard} */
export function parseShard(json) {
  const { records, unsentIds, rejections } = JSON.parse(json);
  const collections = Object.entries(records).map(([collection, list]) => [
    collection,
    indexBy(list, ({ id }) => id),
  ]);
  return {
    records: Object.fromEntries(collections),
    unsentIds: new Set(unsentIds),
    rejections: new Map(rejections),
  };
}
