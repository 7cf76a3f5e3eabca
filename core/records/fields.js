// Field rules, declared once for forms, the server and backup files.
import * as v from 'valibot';
import { isValidDate } from '../dates/localDate.js';

export const LIMITS = {
  memberName: 20,
  tagName: 16,
  title: 60,
  notes: 500,
  goalItemText: 80,
  goalItemCount: 100,
  giftName: 30,
  templateName: 30,
  templateItemCount: 50,
  templateDayCount: 366,
  reason: 60,
  emoji: 32,
  planPoints: 999,
  points: 99999,
  stock: 9999,
  reminderCount: 5,
  repeatInterval: 99,
  occurrenceCount: 366,
  imageBytes: 64 * 1024,
};

export const QUADRANTS = ['Q1', 'Q2', 'Q3', 'Q4'];
export const DEFAULT_QUADRANT = 'Q4';

// Unlike v.uuid, this ignores the version and variant bits, which a hand-written id may lack.
const ID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;
const INLINE_IMAGE_PATTERN = /^data:image\/(jpeg|png|webp);base64,/;
const TIMESTAMP_PATTERN =
  /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;
const CANONICAL_TIMESTAMP_PATTERN = /\.\d{3}Z$/;
// With the u flag, the surrogate range matches only unpaired halves. PostgreSQL stores neither.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** An issue's message is JSON, so that a form can translate it and name the limit. */
export const encodeIssue = (code, params) => JSON.stringify({ code, ...params });

export const isStorableText = (text) => !UNSTORABLE_CHARACTER.test(text);

export const isInlineImage = (value) =>
  typeof value === 'string' && INLINE_IMAGE_PATTERN.test(value);

function isValidTimestamp(text) {
  if (!TIMESTAMP_PATTERN.test(text)) return false;
  // Date rolls a day that its month lacks over into the next month.
  const day = Number(text.slice(8, 10));
  return day <= 28 || new Date(text.slice(0, 10)).getUTCDate() === day;
}

/** Canonical timestamps compare as strings. */
function normalizeTimestamp(timestamp) {
  return CANONICAL_TIMESTAMP_PATTERN.test(timestamp)
    ? timestamp
    : new Date(timestamp).toISOString();
}

/** Accepts full-width digits, a typographic minus and thousands separators. Otherwise NaN. */
export function parseTypedInteger(input) {
  const text = String(input).normalize('NFKC').trim().replace('−', '-');
  return /^[+-]?(\d+|\d{1,3}(,\d{3})+)$/.test(text) ? Number(text.replaceAll(',', '')) || 0 : NaN;
}

export const idField = v.pipe(
  v.string(),
  v.regex(ID_PATTERN, encodeIssue('invalidId')),
  v.toLowerCase(),
);

/** The id of an image record or, in a record that the app did not write, a data URI. */
export const imageIdField = v.nullish(
  v.lazy((input) => (isInlineImage(input) ? v.string() : idField)),
);

export const timestampField = v.pipe(
  v.string(),
  v.check(isValidTimestamp, encodeIssue('invalidTimestamp')),
  v.transform(normalizeTimestamp),
);

export const dateField = v.pipe(
  v.string(encodeIssue('invalidDate')),
  v.check(isValidDate, encodeIssue('invalidDate')),
);

export const monthField = v.pipe(
  v.string(),
  v.regex(/^\d{4}-(0[1-9]|1[0-2])$/, encodeIssue('invalidMonth')),
);

export const timeField = v.pipe(
  v.string(encodeIssue('invalidTime')),
  v.isoTime(encodeIssue('invalidTime')),
);

export const colorField = v.pipe(
  v.string(encodeIssue('invalidColor')),
  v.hexColor(encodeIssue('invalidColor')),
);

export const quadrantField = v.nullish(v.picklist(QUADRANTS), DEFAULT_QUADRANT);

export const flagField = v.nullish(v.boolean(), false);

export function createTextField(max) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxCodePoints(max, encodeIssue('tooLong', { max })),
    v.check(isStorableText, encodeIssue('invalidText')),
  );
}

export function createRequiredTextField(max) {
  return v.pipe(createTextField(max), v.nonEmpty(encodeIssue('required')));
}

export const emojiField = v.nullish(createTextField(LIMITS.emoji));

export function createIntegerField(min, max) {
  return v.custom(
    (value) => Number.isInteger(value) && value >= min && value <= max,
    encodeIssue('integerRange', { min, max }),
  );
}

/** An integer as a form holds it: a number, or the text that was typed. */
export function createTypedIntegerField(min, max) {
  return v.pipe(v.unknown(), v.transform(parseTypedInteger), createIntegerField(min, max));
}

export function createListField(itemSchema, max) {
  const listSchema = v.pipe(v.array(itemSchema), v.maxLength(max, encodeIssue('tooMany', { max })));
  return v.nullish(listSchema, () => []);
}

/** A check for an object schema that reports on `endKey`. */
export function createDateOrderCheck(startKey, endKey) {
  return v.forward(
    v.partialCheck(
      [[startKey], [endKey]],
      (values) => values[endKey] >= values[startKey],
      encodeIssue('endBeforeStart'),
    ),
    [endKey],
  );
}

export const memberIdsField = v.pipe(
  v.array(idField),
  v.transform((memberIds) => [...new Set(memberIds)]),
  v.nonEmpty(encodeIssue('chooseMember')),
);
