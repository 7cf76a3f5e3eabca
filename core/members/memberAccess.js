// Whose records an action may change.
import { Refusal, requireRecord } from '../actions/Refusal.js';
import { flattenRecordSet } from '../records/recordSet.js';
import { findRecord } from '../snapshot/readSnapshot.js';
import { assertFeatureAvailable, isFeatureAvailable } from '../tiers/tiers.js';
import { listMembers } from './memberQueries.js';

const getMemberIndex = (snapshot, memberId) =>
  listMembers(snapshot).findIndex(({ id }) => id === memberId);

function getOwnerId(snapshot, { collection, record }) {
  if (collection !== 'goalItems') return record.memberId;
  return findRecord(snapshot, 'specialPlans', { id: record.specialPlanId }).memberId;
}

/** Without Plus, members past the free limit stay viewable but cannot be changed. */
export function isMemberReadOnly(snapshot, { memberId, isPlus }) {
  return !isFeatureAvailable(isPlus, 'readOnlyMember', getMemberIndex(snapshot, memberId));
}

export function assertMemberWritable(snapshot, memberId, context) {
  const { archived, name } = requireRecord(snapshot, 'members', { id: memberId });
  if (archived) throw new Refusal('memberArchived', { name });
  assertFeatureAvailable(context, 'readOnlyMember', getMemberIndex(snapshot, memberId));
}

export function assertMembersWritable(snapshot, changes, context) {
  const ownerIds = new Set(flattenRecordSet(changes).map((entry) => getOwnerId(snapshot, entry)));
  ownerIds.delete(undefined);
  ownerIds.forEach((memberId) => assertMemberWritable(snapshot, memberId, context));
}
