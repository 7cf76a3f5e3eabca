// Validation of records that come from outside: a sync request or a backup file.
import * as v from 'valibot';
import { MAX_DATE, MIN_DATE } from '../dates/localDate.js';
import { MAX_SYNC_RECORD_BYTES } from '../sync/protocolLimits.js';
import { LIMITS, isStorableText } from './fields.js';
import { buildRecordSet, flattenRecordSet } from './recordSet.js';
import { RECORD_SCHEMAS } from './schemas.js';

export const MAX_RECORD_DEPTH = 8;

const ISSUE_DESCRIPTIONS = {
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

// Valibot's own messages quote the received value, which may be large or private.
function describeIssue(issue) {
  if (issue.input === undefined) return 'is missing';
  if (!issue.message.startsWith('{')) return `expected ${issue.expected}`;
  const { code, ...params } = JSON.parse(issue.message);
  return ISSUE_DESCRIPTIONS[code](params);
}

/** Covers the unknown fields too, which the schemas let through. */
function findUnstorableValue(value, depth) {
  if (typeof value === 'string') {
    return isStorableText(value) ? undefined : ISSUE_DESCRIPTIONS.invalidText();
  }
  if (value === null || typeof value !== 'object') return undefined;
  if (depth > MAX_RECORD_DEPTH) return `is nested deeper than ${MAX_RECORD_DEPTH} levels`;
  for (const key of Object.keys(value)) {
    const reason = findUnstorableValue(key, depth) ?? findUnstorableValue(value[key], depth + 1);
    if (reason) return reason;
  }
  return undefined;
}

function findSizeViolation(record) {
  const json = JSON.stringify(record);
  // A UTF-16 code unit takes at most 3 bytes, so only a long record has to be encoded.
  const isTooLarge =
    json.length * 3 > MAX_SYNC_RECORD_BYTES &&
    new TextEncoder().encode(json).length > MAX_SYNC_RECORD_BYTES;
  return isTooLarge ? `is larger than ${MAX_SYNC_RECORD_BYTES} bytes` : undefined;
}

/**
 * @param {string} collection
 * @returns {{ record: object } | { reason: string }} The record with its defaults, or the fault.
 */
export function validateRecord(collection, input) {
  if (!Object.hasOwn(RECORD_SCHEMAS, collection)) return { reason: 'collection: is unknown' };
  const result = v.safeParse(RECORD_SCHEMAS[collection], input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    return { reason: `${v.getDotPath(issue) ?? 'record'}: ${describeIssue(issue)}` };
  }
  const reason = findUnstorableValue(result.output, 1) ?? findSizeViolation(result.output);
  return reason ? { reason: `record: ${reason}` } : { record: result.output };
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
