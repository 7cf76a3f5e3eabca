import { Refusal } from '../actions/Refusal.js';
import { advanceTimestamps } from '../actions/advanceTimestamps.js';
import { requeueRevivedMembers } from '../merging/applyRemoteRecords.js';
import { mergeRecords } from '../merging/mergeRecords.js';
import { createEntriesForChanges } from '../points/entriesForChanges.js';
import { compareByOrder } from '../records/ordering.js';
import { buildRecordSet, flattenRecordSet } from '../records/recordSet.js';
import { reviseRecord } from '../records/revisions.js';
import { getAllRecords } from '../snapshot/readSnapshot.js';
import { applyLocalChanges } from '../snapshot/writeSnapshot.js';
import { indexBy } from '../utils/collections.js';
import { applyPairedIds } from './applyPairedIds.js';
import { BackupError } from './backupFormat.js';
import { DELETABLE_COLLECTIONS, findDeletedRecords } from './findDeletedRecords.js';

const PREVIEWED_COLLECTIONS = ['plans', 'specialPlans', 'gifts', 'ledgerEntries'];

/**
 * @typedef {object} RestorePreview Counts of 0 are left out.
 * @property {string[]} memberNames
 * @property {{ collection: string, count: number }[]} contentCounts
 * @property {{ collection: string, count: number }[]} deletedCounts Deleted since the backup.
 */

function listCounts(collections, getRecords) {
  return collections
    .map((collection) => ({ collection, count: getRecords(collection).length }))
    .filter(({ count }) => count > 0);
}

function compareWithStored(snapshot, backupRecords) {
  const storedById = indexBy(Object.values(getAllRecords(snapshot)).flat(), ({ id }) => id);
  const records = applyPairedIds(storedById, backupRecords);
  return { storedById, records, deletedRecords: findDeletedRecords(storedById, records) };
}

/** Each new revision is later than its tombstone, so that it also wins on the server. */
function undeleteRecords(snapshot, { storedById, deletedRecords }, context) {
  const revisions = flattenRecordSet(deletedRecords).map(({ collection, record }) => {
    const { homeMonth } = storedById.get(record.id);
    return { collection, record: reviseRecord(record, homeMonth ? { homeMonth } : {}, context) };
  });
  const changes = advanceTimestamps(snapshot, buildRecordSet(revisions));
  const changedSnapshot = applyLocalChanges(snapshot, changes);
  const ledgerEntries = createEntriesForChanges(changedSnapshot, changes, context);
  return applyLocalChanges(changedSnapshot, { ledgerEntries });
}

/**
 * Needs every shard.
 * @param {{ records: object }} backup Output of validateBackup.
 * @returns {RestorePreview}
 */
export function previewRestore(snapshot, { records }) {
  const { deletedRecords } = compareWithStored(snapshot, records);
  const members = (records.members ?? []).filter(({ deleted }) => !deleted).sort(compareByOrder);
  const memberIds = new Set(members.map(({ id }) => id));
  const listVisible = (collection) =>
    (records[collection] ?? []).filter(
      ({ deleted, memberId }) => !deleted && memberIds.has(memberId),
    );

  return {
    memberNames: members.map(({ name }) => name),
    contentCounts: listCounts(PREVIEWED_COLLECTIONS, listVisible),
    deletedCounts: listCounts(DELETABLE_COLLECTIONS, (collection) => deletedRecords[collection]),
  };
}

/**
 * Merges a backup by the sync rules. It needs every shard, and applies no tier limit.
 * @param {{ records: object, includesDeleted?: boolean }} input `records` is from validateBackup.
 *   `includesDeleted` also brings back what was deleted since.
 * @param {import('../actions/executeAction.js').ActionContext} context
 * @returns {import('../snapshot/readSnapshot.js').Snapshot} `snapshot` itself if nothing is new.
 * @throws {BackupError | Refusal}
 */
export function restoreBackup(snapshot, { records, includesDeleted = false }, context) {
  if (context.isLocked) throw new Refusal('parentLocked');

  const comparison = compareWithStored(snapshot, records);
  const baseSnapshot = includesDeleted ? undeleteRecords(snapshot, comparison, context) : snapshot;
  const { accepted, corrections, rejected } = mergeRecords(
    getAllRecords(baseSnapshot),
    comparison.records,
    context,
  );
  if (rejected.length > 0) throw new BackupError('conflictingRecord', { id: rejected[0].id });

  const ledgerEntries = [...(accepted.ledgerEntries ?? []), ...corrections];
  const mergedSnapshot = applyLocalChanges(baseSnapshot, { ...accepted, ledgerEntries });
  return requeueRevivedMembers(snapshot, mergedSnapshot, comparison.records.members);
}
