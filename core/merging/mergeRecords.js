// Merges incoming records into stored ones. The server runs it on a push, and a device on a restore.
import { getMonthKey } from '../dates/localDate.js';
import { createBalancingEntries } from '../points/balancingEntries.js';
import { collectSubjectIds, getSubjectId } from '../points/subjects.js';
import { buildRecordSet, flattenRecordSet } from '../records/recordSet.js';
import { COLLECTIONS } from '../records/schemas.js';
import { indexBy } from '../utils/collections.js';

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

/** All records of a subject share one member and home month. The first one seen fixes both. */
const getLocationId = (collection, record) => getSubjectId(collection, record) ?? record.id;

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
  if (!storedEntry) return true;
  return collection !== 'ledgerEntries' && record.updatedAt > storedEntry.record.updatedAt;
}

/** Covers unchanged records too: sending a subject again is how a device has it checked again. */
function createCorrections(mergedEntries, incoming, context) {
  const subjectIds = collectSubjectIds(incoming);
  const relatedEntries = mergedEntries.filter(
    ({ collection, record }) =>
      collection === 'members' || subjectIds.has(getSubjectId(collection, record)),
  );
  return createBalancingEntries(buildRecordSet(relatedEntries), context, { isCorrection: true });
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
  const storedEntries = flattenRecordSet(stored);
  const entriesById = indexBy(storedEntries, ({ record }) => record.id);
  const locations = new Map();
  const recordLocation = ({ collection, record }) => {
    if (record.memberId) locations.set(getLocationId(collection, record), record);
  };
  storedEntries.forEach(recordLocation);

  const acceptedById = new Map();
  const rejected = [];
  for (const collection of COLLECTIONS) {
    for (const record of incoming[collection] ?? []) {
      const location = locations.get(getLocationId(collection, record));
      const entry = { collection, record: withHomeMonth(collection, record, location) };
      const storedEntry = entriesById.get(record.id);
      const reason = findConflict(entry, storedEntry, location);
      if (reason) {
        rejected.push({ id: record.id, reason });
      } else if (replacesStored(entry, storedEntry)) {
        entriesById.set(record.id, entry);
        acceptedById.set(record.id, entry);
        recordLocation(entry);
      }
    }
  }

  const accepted = buildRecordSet(acceptedById.values());
  const corrections = createCorrections([...entriesById.values()], incoming, context);
  return { accepted, corrections, rejected };
}
