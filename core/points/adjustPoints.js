import * as v from 'valibot';
import { parseDraft } from '../actions/Refusal.js';
import { getMonthKey } from '../dates/localDate.js';
import {
  LIMITS,
  createRequiredTextField,
  createTypedIntegerField,
  encodeIssue,
} from '../records/fields.js';
import { createRecord } from '../records/revisions.js';

export const adjustmentDraftSchema = v.object({
  delta: v.pipe(
    createTypedIntegerField(-LIMITS.points, LIMITS.points),
    v.notValue(0, encodeIssue('nonZero')),
  ),
  note: createRequiredTextField(LIMITS.reason),
});

/** The change that typed `text` stands for, or 0 while it is invalid. */
export function parseAdjustmentDelta(text) {
  return v.parse(v.fallback(adjustmentDraftSchema.entries.delta, 0), text);
}

/** @returns {{ sign: '+' | '-', magnitude: string }} `defaultSign` applies if `text` has no sign. */
export function splitTypedSign(text, defaultSign = '+') {
  const normalizedText = text.normalize('NFKC').trimStart().replace('−', '-');
  if (!/^[+-]/.test(normalizedText)) return { sign: defaultSign, magnitude: text };
  return { sign: normalizedText[0], magnitude: normalizedText.slice(1) };
}

export function adjustPoints(snapshot, { memberId, draft }, context) {
  const fields = {
    ...parseDraft(adjustmentDraftSchema, draft),
    memberId,
    homeMonth: getMonthKey(context.now),
    type: 'manual',
    at: context.now,
  };
  return { ledgerEntries: [createRecord(fields, context)] };
}
