// The wire format of POST /sync.
import { MAX_SYNC_RECORDS, countRecords, groupBy } from '@plumjar/core';
import * as v from 'valibot';
import { HttpError } from '../../shared/HttpError.js';
import { parseJsonBody } from '../../shared/parseJsonBody.js';
import { cursorField, encodeCursor } from './cursor.js';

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

/** Checks the envelope only. An invalid record must not fail the request. */
export function parseSyncRequest(buffer) {
  const request = parseJsonBody(buffer, syncRequestSchema);
  const recordCount = countRecords(request.changes);
  if (recordCount > MAX_SYNC_RECORDS) {
    const message = `changes: expected at most ${MAX_SYNC_RECORDS} records, got ${recordCount}`;
    throw new HttpError(413, 'tooManyRecords', message);
  }
  return request;
}

/** Fragments are JSON already, so they are spliced in rather than parsed and serialized. */
function serializeChanges(fragments) {
  const properties = Array.from(
    groupBy(fragments, ({ collection }) => collection),
    ([collection, group]) => `"${collection}":[${group.map(({ json }) => json).join(',')}]`,
  );
  return `{${properties.join(',')}}`;
}

/** @param {import('./syncService.js').SyncResult} result */
export function serializeSyncReply({ cursor, fragments, hasMore, rejected, isReset }) {
  const properties = [
    `"cursor":"${encodeCursor(cursor)}"`,
    `"changes":${serializeChanges(fragments)}`,
    `"hasMore":${hasMore}`,
    `"rejected":${JSON.stringify(rejected)}`,
  ];
  if (isReset) properties.push('"reset":true');
  return `{${properties.join(',')}}`;
}
