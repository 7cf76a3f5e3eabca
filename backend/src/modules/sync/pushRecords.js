import { randomUUID } from 'node:crypto';
import {
  collectSubjectIds,
  flattenRecordSet,
  getSubjectId,
  mergeRecords,
  sumBy,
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

/** A commit's row and index entry, so that endless edits of one record also reach the quota. */
const COMMIT_BYTES = 128;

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

function countAddedBytes(stored, rows) {
  const rowIds = new Set(rows.map(({ id }) => id));
  const replacedRows = flattenRecordSet(stored)
    .filter(({ record }) => rowIds.has(record.id))
    .map(toRow);
  const getByteCount = ({ body }) => Buffer.byteLength(body);
  return COMMIT_BYTES + sumBy(rows, getByteCount) - sumBy(replacedRows, getByteCount);
}

/** All or none are stored, because a part of a subject would get a wrong correction. */
export function rejectOverQuota(head, { records }) {
  const reason = 'account: has reached its storage quota';
  const rejected = flattenRecordSet(records).map(({ record }) => ({ id: record.id, reason }));
  return { head, fragments: [], rejected };
}

/** What mergeRecords needs as `stored`. */
function loadStoredRecords(connection, accountId, incoming) {
  const ids = Object.values(incoming).flatMap((records) => records.map(({ id }) => id));
  const subjectIds = [...collectSubjectIds(incoming)];
  return findRelatedRecords(connection, accountId, { ids, subjectIds });
}

/**
 * Merges and stores the request's records as one commit. The caller holds the account's row lock.
 * @param {import('./cursor.js').Cursor} head
 * @param {import('./syncRequest.js').SyncRequest} request
 * @returns {Promise<PushResult>}
 */
export async function pushRecords(connection, accountId, head, { records, unchangedRecords }) {
  const stored = await loadStoredRecords(connection, accountId, records);
  const context = { now: new Date().toISOString(), createId: randomUUID };
  const { accepted, corrections, rejected } = mergeRecords(stored, records, context);
  const entries = [accepted, { ledgerEntries: corrections }].flatMap(flattenRecordSet);

  // Unchanged rows are numbered first, so that the sender's cursor can skip them.
  const unchangedRows = entries.filter(({ record }) => unchangedRecords.has(record)).map(toRow);
  const replyRows = entries.filter(({ record }) => !unchangedRecords.has(record)).map(toRow);
  const rows = [...unchangedRows, ...replyRows];
  if (rows.length === 0) return { head, fragments: [], rejected };

  const newHead = { sequence: head.sequence + rows.length, commitId: randomUUID() };
  await upsertRows(connection, accountId, rows, head.sequence);
  await appendCommit(connection, accountId, newHead, countAddedBytes(stored, rows));
  const firstReplySequence = head.sequence + unchangedRows.length + 1;
  return {
    head: newHead,
    fragments: replyRows.map((row, index) => toFragment(row, firstReplySequence + index)),
    rejected,
  };
}
