// Chooses the unsent records of one request.
import { getSubjectId } from '../points/subjects.js';
import { buildRecordSet } from '../records/recordSet.js';
import { getFamilyCollection, getShard, getShards } from '../snapshot/readSnapshot.js';
import { FAMILY_SHARD_KEY, getMonthShardKey } from '../snapshot/shard.js';
import { groupBy, sumBy } from '../utils/collections.js';
import { MAX_SYNC_RECORDS, MAX_SYNC_REQUEST_BYTES } from './protocolLimits.js';
import { getSyncCounts, listUnsentEntries } from './unsentRecords.js';

/** @typedef {{ maxRecordCount: number, maxByteCount: number }} BatchLimits */

/** Well under the request limit, so that a slow uplink finishes a batch within the timeout. */
const DEFAULT_BATCH_LIMITS = {
  maxRecordCount: MAX_SYNC_RECORDS,
  maxByteCount: MAX_SYNC_REQUEST_BYTES / 4,
};

/** Bounds how much one batch reads from storage, and how much its acknowledgement writes. */
const MAX_BATCH_SHARD_COUNT = 16;

const textEncoder = new TextEncoder();

const getByteCount = ({ record }) => textEncoder.encode(JSON.stringify(record)).length;

/** A special plan and its items are in the family shard, but its ledger entries are not. */
function listSpecialPlanShardKeys(snapshot) {
  const specialPlansById = getFamilyCollection(snapshot, 'specialPlans');
  return listUnsentEntries(getShard(snapshot, FAMILY_SHARD_KEY))
    .flatMap(
      ({ collection, record }) => specialPlansById.get(getSubjectId(collection, record)) ?? [],
    )
    .map(getMonthShardKey);
}

function listBatchShardKeys(snapshot, maxRecordCount) {
  const hasFamilyChanges = snapshot.summaries[FAMILY_SHARD_KEY]?.unsentCount > 0;
  const shardKeys = new Set(
    hasFamilyChanges ? [FAMILY_SHARD_KEY, ...listSpecialPlanShardKeys(snapshot)] : [],
  );
  let recordCount = 0;
  for (const [shardKey, { unsentCount }] of Object.entries(snapshot.summaries)) {
    if (recordCount >= maxRecordCount || shardKeys.size >= MAX_BATCH_SHARD_COUNT) break;
    if (unsentCount > 0) shardKeys.add(shardKey);
    recordCount += unsentCount;
  }
  return [...shardKeys];
}

/** Members lead, because whether a member is deleted decides whether the server corrects. */
function listSubjectGroups(entries) {
  const members = entries.filter(({ collection }) => collection === 'members');
  const others = entries.filter(({ collection }) => collection !== 'members');
  const getGroupId = ({ collection, record }) => getSubjectId(collection, record) ?? record.id;
  return [...groupBy([...members, ...others], getGroupId).values()];
}

/** The longest run of whole groups within `limits`. A single record is never too large. */
function takeGroups(groups, limits) {
  const entries = [];
  let byteCount = 0;
  for (const group of groups) {
    const recordCount = entries.length + group.length;
    byteCount += sumBy(group, getByteCount);
    const exceedsLimits = recordCount > limits.maxRecordCount || byteCount > limits.maxByteCount;
    if (exceedsLimits && recordCount > 1) break;
    entries.push(...group);
  }
  return entries;
}

/**
 * A subject's records stay together, or the server would correct a ledger that is only incomplete.
 * The exception is a subject that exceeds `limits` on its own: its corrections then cancel out.
 * @param {BatchLimits} [limits]
 * @returns {import('../records/recordSet.js').RecordSet} Empty only when nothing is unsent.
 */
export function selectBatch(snapshot, limits = DEFAULT_BATCH_LIMITS) {
  if (getSyncCounts(snapshot).unsentCount === 0) return {};
  const shards = getShards(snapshot, listBatchShardKeys(snapshot, limits.maxRecordCount));
  const groups = listSubjectGroups(shards.flatMap(listUnsentEntries));
  const entries = takeGroups(groups, limits);
  if (entries.length > 0) return buildRecordSet(entries);

  const singleRecordGroups = groups[0].map((entry) => [entry]);
  return buildRecordSet(takeGroups(singleRecordGroups, limits));
}
