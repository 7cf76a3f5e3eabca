import { listArchivedMembers, listMembers } from '../members/memberQueries.js';
import { getBalance } from '../points/ledgerQueries.js';
import { getAllRecords } from '../snapshot/readSnapshot.js';

/**
 * @typedef {object} FamilyDescription What a user needs to know before one family replaces another.
 * @property {{ member: object, balance: number }[]} members Archived ones last.
 * @property {number} planCount
 * @property {number} specialPlanCount
 * @property {number} giftCount
 */

/** Needs every shard. @returns {FamilyDescription} */
export function describeFamily(snapshot) {
  const members = [...listMembers(snapshot), ...listArchivedMembers(snapshot)];
  const memberIds = new Set(members.map(({ id }) => id));
  const countLiveRecords = (records = []) =>
    records.filter(({ deleted, memberId }) => !deleted && memberIds.has(memberId)).length;
  const { plans, specialPlans, gifts } = getAllRecords(snapshot);
  return {
    members: members.map((member) => ({ member, balance: getBalance(snapshot, member.id) })),
    planCount: countLiveRecords(plans),
    specialPlanCount: countLiveRecords(specialPlans),
    giftCount: countLiveRecords(gifts),
  };
}
