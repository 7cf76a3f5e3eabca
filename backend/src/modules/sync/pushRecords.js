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
 * @property {{ sequence: number, collection: string, body: string }[]} replyRows The stored rows
 *   that the sender lacks: records that the server altered, and corrections.
 * @property {{ id: string | null, reason: string }[]} rejected
 */

const toRow = ({ collection, record }) => ({
  id: record.id,
  subjectId: getSubjectId(collection, record),
  collection,
  body: JSON.stringify(record),
});

function loadStoredRecords(connection, accountId, incoming) {
  return findRelatedRecords(connection, accountId, {
    ids: flattenRecordSet(incoming).map(({ record }) => record.id),
    subjectIds: [...collectSubjectIds(incoming)],
  });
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
  if (rows.length === 0) return { head, replyRows, rejected };

  const newHead = { sequence: head.sequence + rows.length, commitId: randomUUID() };
  await upsertRows(connection, accountId, rows, head.sequence);
  await appendCommit(connection, accountId, newHead);
  const firstReplySequence = head.sequence + unchangedRows.length + 1;
  return {
    head: newHead,
    replyRows: replyRows.map((row, index) => ({ ...row, sequence: firstReplySequence + index })),
    rejected,
  };
}
