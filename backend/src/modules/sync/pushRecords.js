import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  collectSubjectIds,
  flattenRecordSet,
  getSubjectId,
  indexBy,
  mergeRecords,
  validateRecordSet,
} from '@plumjar/core';
import { appendCommit } from './historyRepository.js';
import { findRelatedRecords, upsertRows } from './recordRepository.js';

/**
 * @typedef {object} PushResult
 * @property {import('./cursor.js').Cursor} head The account's head after the push.
 * @property {import('./recordRepository.js').Fragment[]} fragments What the push stored and its
 *   sender lacks: records that the server altered, and corrections.
 * @property {{ id: string | null, reason: string }[]} rejected
 */

const toRow = ({ collection, record }) => ({
  id: record.id,
  subjectId: getSubjectId(collection, record),
  collection,
  body: JSON.stringify(record),
});

const toFragment = ({ collection, body }, sequence) => ({
  collection,
  json: body,
  recordCount: 1,
  byteCount: Buffer.byteLength(body),
  lastSequence: sequence,
});

/** What mergeRecords needs as `stored`. */
function loadStoredRecords(connection, accountId, incoming) {
  const ids = Object.values(incoming).flatMap((records) => records.map(({ id }) => id));
  const subjectIds = [...collectSubjectIds(incoming)];
  return findRelatedRecords(connection, accountId, { ids, subjectIds });
}

/** Separates the rows that the sender holds already from those that it must be sent. */
function createRows(changes, { accepted, corrections }) {
  const sentRecordsById = indexBy(Object.values(changes).flat(), (record) => record?.id);
  const unchangedRows = [];
  const alteredRows = [];
  for (const entry of flattenRecordSet(accepted)) {
    const isUnchanged = isDeepStrictEqual(entry.record, sentRecordsById.get(entry.record.id));
    (isUnchanged ? unchangedRows : alteredRows).push(toRow(entry));
  }
  const correctionRows = flattenRecordSet({ ledgerEntries: corrections }).map(toRow);
  return { unchangedRows, replyRows: [...alteredRows, ...correctionRows] };
}

/**
 * Validates, merges and stores `changes` as one commit. The caller holds the account's row lock.
 * @param {import('./cursor.js').Cursor} head
 * @returns {Promise<PushResult>}
 */
export async function pushRecords(connection, accountId, head, changes) {
  const validation = validateRecordSet(changes);
  const stored = await loadStoredRecords(connection, accountId, validation.records);
  const context = { now: new Date().toISOString(), createId: randomUUID };
  const merge = mergeRecords(stored, validation.records, context);
  const rejected = [...validation.rejected, ...merge.rejected];

  // Unchanged rows are numbered first, so that the sender's cursor can skip them.
  const { unchangedRows, replyRows } = createRows(changes, merge);
  const rows = [...unchangedRows, ...replyRows];
  if (rows.length === 0) return { head, fragments: [], rejected };

  const newHead = { sequence: head.sequence + rows.length, commitId: randomUUID() };
  await upsertRows(connection, accountId, rows, head.sequence);
  await appendCommit(connection, accountId, newHead);
  const firstReplySequence = head.sequence + unchangedRows.length + 1;
  return {
    head: newHead,
    fragments: replyRows.map((row, index) => toFragment(row, firstReplySequence + index)),
    rejected,
  };
}
