// Joins a device's records with an account's, before any of them has been pushed to that account.
import { getAvatarImageId } from '../members/memberQueries.js';
import { applyRemoteRecords } from '../merging/applyRemoteRecords.js';
import { getSubjectId } from '../points/subjects.js';
import { getGiftPinId } from '../records/ids.js';
import { buildRecordSet, flattenRecordSet } from '../records/recordSet.js';
import { EMPTY_SNAPSHOT, getAllRecords } from '../snapshot/readSnapshot.js';
import { applyLocalChanges } from '../snapshot/writeSnapshot.js';
import { indexMemberIds } from './findPairs.js';

export const REFERENCE_FIELDS = ['memberId', 'tagId', 'parentId'];

/** Keeps `updatedAt`: a new id is not an edit, and must not win over another device's edit. */
export function rewriteIds({ collection, record }, cloudIdsByLocalId, cloudMemberIds) {
  const nextRecord = { ...record };
  for (const field of REFERENCE_FIELDS) {
    const cloudId = cloudIdsByLocalId.get(record[field]);
    if (cloudId) nextRecord[field] = cloudId;
  }
  const storedMemberId = cloudMemberIds.get(getSubjectId(collection, record) ?? record.id);
  if (record.memberId && storedMemberId) nextRecord.memberId = storedMemberId;
  if (collection === 'giftPins') nextRecord.id = getGiftPinId(nextRecord.memberId);
  return { collection, record: nextRecord };
}

/**
 * The cloud record of each pair replaces the local one and takes over all references to it. The
 * snapshot is rebuilt, since shard keys contain member ids. Whatever the cloud lacks is unsent.
 * @param {import('./findPairs.js').Pair[]} pairs
 */
export function mergeWithCloud(localSnapshot, cloudSnapshot, pairs) {
  const cloudIdsByLocalId = new Map(
    pairs.map((pair) => [pair.localRecord.id, pair.cloudRecord.id]),
  );
  const replacedIds = new Set(
    pairs.flatMap(({ localRecord }) => [localRecord.id, getAvatarImageId(localRecord)]),
  );
  const cloudMemberIds = indexMemberIds(cloudSnapshot);
  const localEntries = flattenRecordSet(getAllRecords(localSnapshot))
    .filter(({ record }) => !replacedIds.has(record.id))
    .map((entry) => rewriteIds(entry, cloudIdsByLocalId, cloudMemberIds));

  const rewrittenSnapshot = applyLocalChanges(EMPTY_SNAPSHOT, buildRecordSet(localEntries));
  return applyRemoteRecords(rewrittenSnapshot, getAllRecords(cloudSnapshot));
}
