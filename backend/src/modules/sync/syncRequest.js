import { MAX_SYNC_RECORDS, countRecords, validateRecordSet } from '@plumjar/core';
import * as v from 'valibot';
import { HttpError } from '../../shared/HttpError.js';
import { parseJsonBody } from '../../shared/parseJsonBody.js';
import { cursorField } from './cursor.js';

/**
 * @typedef {object} SyncRequest
 * @property {import('./cursor.js').Cursor} cursor
 * @property {import('@plumjar/core').RecordSet} records The valid records.
 * @property {Set<object>} unchangedRecords Those of `records` that equal what the device sent.
 * @property {{ id: string | null, reason: string }[]} rejected
 */

// Valibot's object and record schemas accept arrays.
const nonArraySchema = v.custom((value) => !Array.isArray(value), 'expected Object');

const changesSchema = v.record(v.string(), v.nullish(v.array(v.unknown()), []));

const syncRequestSchema = v.pipe(
  nonArraySchema,
  v.object({
    cursor: cursorField,
    changes: v.nullish(v.pipe(nonArraySchema, changesSchema), {}),
  }),
);

/** The valid records to which validation added no default and which it did not normalize. */
function findUnchangedRecords(changes, records) {
  const inputs = new Set(Object.values(changes).flat());
  const validRecords = Object.values(records).flat();
  return new Set(validRecords.filter((record) => inputs.has(record)));
}

/**
 * Throws a 4xx for a bad envelope. A bad record is only listed, so that it cannot block the rest.
 * @returns {SyncRequest}
 */
export function parseSyncRequest(buffer) {
  const { cursor, changes } = parseJsonBody(buffer, syncRequestSchema);
  const recordCount = countRecords(changes);
  if (recordCount > MAX_SYNC_RECORDS) {
    const message = `changes: expected at most ${MAX_SYNC_RECORDS} records, got ${recordCount}`;
    throw new HttpError(413, 'tooManyRecords', message);
  }
  const { records, rejected } = validateRecordSet(changes);
  return { cursor, records, unchangedRecords: findUnchangedRecords(changes, records), rejected };
}
