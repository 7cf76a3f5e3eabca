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
