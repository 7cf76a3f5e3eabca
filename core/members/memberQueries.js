import { compareByOrder } from '../records/ordering.js';
import { findLiveRecord, listFamilyRecords } from '../snapshot/readSnapshot.js';

/** The members who are neither archived nor deleted, in the family's order. */
export function listMembers(snapshot) {
  return listFamilyRecords(snapshot, 'members')
    .filter(({ archived }) => !archived)
    .sort(compareByOrder);
}

export function listArchivedMembers(snapshot) {
  return listFamilyRecords(snapshot, 'members')
    .filter(({ archived }) => archived)
    .sort(compareByOrder);
}

/** Also finds an archived member. */
export const findMember = (snapshot, memberId) =>
  findLiveRecord(snapshot, 'members', { id: memberId });

/** Falls back to the first member, since another device may have removed the selected one. */
export function findActiveMember(snapshot, selectedMemberId) {
  const members = listMembers(snapshot);
  return members.find(({ id }) => id === selectedMemberId) ?? members[0] ?? null;
}

export const getAvatarImageId = (member) =>
  member?.avatarType === 'image' ? member.avatarValue : null;
