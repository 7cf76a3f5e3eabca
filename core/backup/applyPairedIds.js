import { getAvatarImageId } from '../members/memberQueries.js';
import { buildRecordSet, flattenRecordSet } from '../records/recordSet.js';
import { REFERENCE_FIELDS, rewriteIds } from '../sync/mergeWithCloud.js';

/** Pairing keeps `updatedAt`, so the same revision with another reference reveals a pair. */
function findPairedIds(storedById, entries) {
  const pairedIds = new Map();
  for (const { record } of entries) {
    const storedRecord = storedById.get(record.id);
    if (storedRecord?.updatedAt !== record.updatedAt) continue;
    for (const field of REFERENCE_FIELDS) {
      const isRewritten =
        record[field] && storedRecord[field] && record[field] !== storedRecord[field];
      if (isRewritten && !storedById.has(record[field])) {
        pairedIds.set(record[field], storedRecord[field]);
      }
    }
  }
  return pairedIds;
}

/**
 * A first sign-in can replace members and tags with the account's own. This gives an earlier
 * backup's `records` the same ids, so that restoring it creates no member a second time.
 * @param {Map<string, object>} storedById The device's records, tombstones included.
 */
export function applyPairedIds(storedById, records) {
  const entries = flattenRecordSet(records);
  const pairedIds = findPairedIds(storedById, entries);
  if (pairedIds.size === 0) return records;

  const replacedMembers = (records.members ?? []).filter(({ id }) => pairedIds.has(id));
  const replacedIds = new Set([...pairedIds.keys(), ...replacedMembers.map(getAvatarImageId)]);
  return buildRecordSet(
    entries
      .filter(({ record }) => !replacedIds.has(record.id))
      .map((entry) => rewriteIds(entry, pairedIds, new Map())),
  );
}
