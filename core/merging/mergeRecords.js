// Merges incoming records into stored ones. The server runs it on a push, and a device on a restore.
import { getMonthKey } from '../dates/localDate.js';
import { createBalancingEntries } from '../points/balancingEntries.js';
import { getSubjectId } from '../points/subjects.js';
import { buildRecordSet, flattenRecordSet } from '../records/recordSet.js';
import { COLLECTIONS } from '../records/schemas.js';

/** The field that gives a record its home month when neither it nor its subject has one. */
const HOME_MONTH_SOURCES = {
  plans: 'date',
  planStates: 'createdAt',
  planSkips: 'createdAt',
  approvalRequests: 'createdAt',
  specialPlans: 'endDate',
  redemptions: 'redeemedAt',
  ledgerEntries: 'at',
};

/**
 * @typedef {object} RecordGroup The records of one subject, or one record that has no subject.
 * @property {string} id
 * @property {{ collection: string, record: object }[]} entries
 * @property {object | null} location The first record with a member. All share its member and month.
 * @property {boolean} hasIncoming
 */

/** @returns {RecordGroup} */
function findOrCreateGroup(groupsById, collection, record) {
  const id = getSubjectId(collection, record) ?? record.id;
  let group = groupsById.get(id);
  if (!group) {
    group = { id, entries: [], location: null, hasIncoming: false };
    groupsById.set(id, group);
  }
  return group;
}

function withHomeMonth(collection, record, location) {
  const sourceField = HOME_MONTH_SOURCES[collection];
  if (!sourceField || record.homeMonth) return record;
  return { ...record, homeMonth: location?.homeMonth ?? getMonthKey(record[sourceField]) };
}

function findConflict({ collection, record }, storedEntry, location) {
  if (storedEntry && storedEntry.collection !== collection) {
    return `id: already used in ${storedEntry.collection}`;
  }
  if (
    storedEntry &&
    getSubjectId(collection, storedEntry.record) !== getSubjectId(collection, record)
  ) {
    return 'record: cannot move to another plan';
  }
  if (!location || !record.memberId) return undefined;
  if (record.memberId !== location.memberId) return 'memberId: cannot change';
  if (HOME_MONTH_SOURCES[collection] && record.homeMonth !== location.homeMonth) {
    return 'homeMonth: cannot change';
  }
  return undefined;
}

/** Ledger entries are append-only. Any other record is replaced on a strictly later timestamp. */
function replacesStored({ collection, record }, storedEntry) {
  return collection !== 'ledgerEntries' && record.updatedAt > storedEntry.record.updatedAt;
}

/**
 * Covers unchanged records too: sending a subject again is how a device has it checked again.
 * A deleted member's ledger is left as it is.
 */
function createCorrections(groupsById, entriesById, context) {
  const isMemberDeleted = (memberId) => entriesById.get(memberId)?.record.deleted;
  return [...groupsById.values()]
    .filter(({ hasIncoming }) => hasIncoming)
    .flatMap(({ id, entries }) =>
      createBalancingEntries(id, entries, context, { isCorrection: true }),
    )
    .filter(({ memberId }) => !isMemberDeleted(memberId));
}

/**
 * @param {import('../records/recordSet.js').RecordSet} stored At least the deleted members, the
 *   records with an incoming id, and all records of each incoming subject (see getSubjectId).
 * @param {import('../records/recordSet.js').RecordSet} incoming Output of validateRecord.
 * @param {{ now: string, createId: () => string }} context
 * @returns {{ accepted: object, corrections: object[], rejected: { id: string, reason: string }[] }}
 *   The records to store, each id once, and the ledger entries to store with them.
 */
export function mergeRecords(stored, incoming, context) {
  const entriesById = new Map();
  const groupsById = new Map();
  function addEntry(group, entry) {
    entriesById.set(entry.record.id, entry);
    group.entries.push(entry);
    if (entry.record.memberId) group.location ??= entry.record;
  }
  for (const entry of flattenRecordSet(stored)) {
    addEntry(findOrCreateGroup(groupsById, entry.collection, entry.record), entry);
  }

  const acceptedEntries = new Set();
  const rejected = [];
  for (const collection of COLLECTIONS) {
    for (const record of incoming[collection] ?? []) {
      const group = findOrCreateGroup(groupsById, collection, record);
      group.hasIncoming = true;
      const entry = { collection, record: withHomeMonth(collection, record, group.location) };
      const storedEntry = entriesById.get(record.id);
      const reason = findConflict(entry, storedEntry, group.location);
      if (reason) {
        rejected.push({ id: record.id, reason });
      } else if (!storedEntry) {
        addEntry(group, entry);
        acceptedEntries.add(entry);
      } else if (replacesStored(entry, storedEntry)) {
        storedEntry.record = entry.record;
        acceptedEntries.add(storedEntry);
      }
    }
  }

  const corrections = createCorrections(groupsById, entriesById, context);
  return { accepted: buildRecordSet(acceptedEntries), corrections, rejected };
}
