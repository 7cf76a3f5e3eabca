// Validation of records that come from outside: a sync request or a backup file.
import * as v from 'valibot';
import { MAX_DATE, MIN_DATE } from '../dates/localDate.js';
import { MAX_SYNC_RECORD_BYTES } from '../sync/protocolLimits.js';
import { LIMITS, isStorableText } from './fields.js';
import { buildRecordSet, flattenRecordSet } from './recordSet.js';
import { RECORD_SCHEMAS } from './schemas.js';

const MAX_RECORD_DEPTH = 8;

/** @typedef {{ field: string | null, code: string, min?: number, max?: number }} RecordFault */

const PARSE_OPTIONS = { abortEarly: true };
// In JSON: the longest escape, and the longest number with its punctuation.
const MAX_CHARACTER_BYTES = 6;
const MAX_SCALAR_BYTES = 32;

const FAULT_DESCRIPTIONS = {
  missing: () => 'is missing',
  unknown: () => 'is unknown',
  tooDeep: () => `is nested deeper than ${MAX_RECORD_DEPTH} levels`,
  tooLarge: () => `is larger than ${MAX_SYNC_RECORD_BYTES} bytes`,
  invalidType: ({ expected }) => `expected ${expected}`,
  required: () => 'expected a non-empty string',
  tooLong: ({ max }) => `expected at most ${max} characters`,
  tooMany: ({ max }) => `expected at most ${max} items`,
  integerRange: ({ min, max }) => `expected an integer from ${min} to ${max}`,
  invalidText: () => 'contains a NUL character or an unpaired surrogate',
  invalidDate: () => `expected a YYYY-MM-DD date from ${MIN_DATE} to ${MAX_DATE}`,
  invalidMonth: () => 'expected a YYYY-MM month',
  invalidTime: () => 'expected an HH:mm time',
  invalidTimestamp: () => 'expected an ISO 8601 timestamp',
  invalidColor: () => 'expected a hex colour',
  invalidId: () => 'expected a UUID',
  invalidDerivedId: () => "expected the UUID v5 derived from the owning record's id",
  invalidImage: () => `expected base64 of at most ${LIMITS.imageBytes} bytes`,
};

const isContainer = (value) => value !== null && typeof value === 'object';

// Valibot's own messages quote the received value, which may be large or private.
function decodeIssue({ input, message, expected }) {
  if (input === undefined) return { code: 'missing' };
  return message.startsWith('{') ? JSON.parse(message) : { code: 'invalidType', expected };
}

/** Covers the unknown fields too, which the schemas let through. */
function findUnstorableValue(value, depth) {
  if (typeof value === 'string') return isStorableText(value) ? undefined : 'invalidText';
  if (!isContainer(value)) return undefined;
  if (depth > MAX_RECORD_DEPTH) return 'tooDeep';
  for (const key in value) {
    const code = findUnstorableValue(key, depth) ?? findUnstorableValue(value[key], depth + 1);
    if (code) return code;
  }
  return undefined;
}

/** At least the bytes of `value` as JSON, and far cheaper than serializing it. */
function estimateMaxBytes(value) {
  if (typeof value === 'string') return MAX_SCALAR_BYTES + value.length * MAX_CHARACTER_BYTES;
  let byteCount = MAX_SCALAR_BYTES;
  if (!isContainer(value)) return byteCount;
  for (const key in value) byteCount += estimateMaxBytes(key) + estimateMaxBytes(value[key]);
  return byteCount;
}

function findSizeViolation(record) {
  const isTooLarge =
    estimateMaxBytes(record) > MAX_SYNC_RECORD_BYTES &&
    new TextEncoder().encode(JSON.stringify(record)).length > MAX_SYNC_RECORD_BYTES;
  return isTooLarge ? 'tooLarge' : undefined;
}

function isSameValue(left, right) {
  if (!isContainer(left) || !isContainer(right)) return left === right;
  for (const key in left) {
    if (!isSameValue(left[key], right[key])) return false;
  }
  return Object.keys(left).length === Object.keys(right).length;
}

function createFailure(fault) {
  return { fault, reason: `${fault.field ?? 'record'}: ${FAULT_DESCRIPTIONS[fault.code](fault)}` };
}

/**
 * @param {string} collection
 * @returns {{ record: object } | { fault: RecordFault, reason: string }} `record` has its defaults
 *   and normalized values. It is `input` itself if that needed neither.
 */
export function validateRecord(collection, input) {
  if (!Object.hasOwn(RECORD_SCHEMAS, collection)) {
    return createFailure({ field: 'collection', code: 'unknown' });
  }
  const { output, issues } = v.safeParse(RECORD_SCHEMAS[collection], input, PARSE_OPTIONS);
  if (issues) return createFailure({ field: v.getDotPath(issues[0]), ...decodeIssue(issues[0]) });

  const record = isSameValue(input, output) ? input : output;
  const code = findUnstorableValue(record, 1) ?? findSizeViolation(record);
  return code ? createFailure({ field: null, code }) : { record };
}

/**
 * @param {Record<string, unknown[]>} inputs By collection name.
 * @returns {{ records: import('./recordSet.js').RecordSet, rejected: { id: string | null, reason: string }[] }}
 */
export function validateRecordSet(inputs) {
  const validEntries = [];
  const rejected = [];
  for (const { collection, record: input } of flattenRecordSet(inputs)) {
    const { record, reason } = validateRecord(collection, input);
    if (record) validEntries.push({ collection, record });
    else rejected.push({ id: typeof input?.id === 'string' ? input.id : null, reason });
  }
  return { records: buildRecordSet(validEntries), rejected };
}
