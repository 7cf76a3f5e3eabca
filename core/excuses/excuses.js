// An excuse covers a member's date range, so it also applies to plans that are added later.
import * as v from 'valibot';
import { parseDraft, requireRecord } from '../actions/Refusal.js';
import { isInRange } from '../dates/localDate.js';
import { listMembers } from '../members/memberQueries.js';
import {
  LIMITS,
  createDateOrderCheck,
  createTextField,
  dateField,
  memberIdsField,
} from '../records/fields.js';
import { compareByCreation, compareStrings } from '../records/ordering.js';
import { createRecord, deleteRecord } from '../records/revisions.js';
import { listFamilyRecords } from '../snapshot/readSnapshot.js';
import { groupBy, memoizeByIdentity } from '../utils/collections.js';

export const excuseDraftSchema = v.pipe(
  v.object({
    memberIds: memberIdsField,
    from: dateField,
    to: dateField,
    reason: v.optional(createTextField(LIMITS.reason), ''),
  }),
  createDateOrderCheck('from', 'to'),
);

const compareLatestFirst = (left, right) =>
  compareStrings(right.from, left.from) || compareByCreation(right, left);

const groupExcusesByMember = memoizeByIdentity((excuses) =>
  groupBy([...excuses].sort(compareLatestFirst), ({ memberId }) => memberId),
);

/** Latest first. */
export function listExcuses(snapshot, memberId) {
  return groupExcusesByMember(listFamilyRecords(snapshot, 'excuses')).get(memberId) ?? [];
}

export function findExcuse(snapshot, { memberId, date }) {
  return listExcuses(snapshot, memberId).find((excuse) => isInRange(date, excuse)) ?? null;
}

/**
 * Every member's excuses as `{ excuse, member }` views: those that have not ended, earliest first,
 * and the latest `pastLimit` of the others.
 */
export function getExcusePage(snapshot, { today, pastLimit }) {
  const views = listMembers(snapshot)
    .flatMap((member) => listExcuses(snapshot, member.id).map((excuse) => ({ excuse, member })))
    .sort((left, right) => compareLatestFirst(left.excuse, right.excuse));
  const pastViews = views.filter(({ excuse }) => excuse.to < today);
  return {
    currentViews: views.filter(({ excuse }) => excuse.to >= today).reverse(),
    pastViews: pastViews.slice(0, pastLimit),
    hasMore: pastViews.length > pastLimit,
  };
}

export function createExcuses(snapshot, { draft }, context) {
  const { memberIds, ...fields } = parseDraft(excuseDraftSchema, draft);
  return { excuses: memberIds.map((memberId) => createRecord({ ...fields, memberId }, context)) };
}

export function deleteExcuses(snapshot, { excuseIds }, context) {
  const excuses = excuseIds.map((id) => requireRecord(snapshot, 'excuses', { id }));
  return { excuses: excuses.map((excuse) => deleteRecord(excuse, context)) };
}
