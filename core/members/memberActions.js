import * as v from 'valibot';
import { Refusal, parseDraft, requireRecord } from '../actions/Refusal.js';
import { deleteImage, newImageField, replaceImage } from '../images/images.js';
import {
  LIMITS,
  colorField,
  createRequiredTextField,
  emojiField,
  flagField,
} from '../records/fields.js';
import { getNextOrder, reorderRecords } from '../records/ordering.js';
import { createRecord, deleteRecord, reviseIfChanged } from '../records/revisions.js';
import { AVATAR_TYPES } from '../records/schemas.js';
import { PLUS_MEMBER_LIMIT, assertFeatureAvailable } from '../tiers/tiers.js';
import { assertMemberWritable } from './memberAccess.js';
import { getAvatarImageId, listMembers } from './memberQueries.js';

export const memberDraftSchema = v.object({
  name: createRequiredTextField(LIMITS.memberName),
  avatarType: v.picklist(AVATAR_TYPES),
  emoji: emojiField,
  color: colorField,
  newImage: newImageField,
  usesPictureTiles: flagField,
});

const requireMember = (snapshot, memberId) => requireRecord(snapshot, 'members', { id: memberId });

function resolveMemberDraft(snapshot, member, draft, context) {
  const { emoji, color, newImage, ...fields } = parseDraft(memberDraftSchema, draft);
  const usesImage = fields.avatarType === 'image';
  if (usesImage && newImage) assertFeatureAvailable(context, 'imageAvatars');

  const { imageId, images } = replaceImage(
    snapshot,
    {
      currentImageId: getAvatarImageId(member),
      newImage: usesImage ? newImage : null,
      keepsCurrent: usesImage,
    },
    context,
  );
  const avatarValue = { emoji, color, image: imageId }[fields.avatarType];
  const avatar = avatarValue ? { avatarValue } : { avatarType: 'color', avatarValue: color };
  return { fields: { ...fields, ...avatar }, images };
}

/** Changes nothing. Screens dispatch it to get the refusal before a form is filled in. */
export function checkMemberCapacity(snapshot, input, context) {
  const nextMemberCount = listMembers(snapshot).length + 1;
  if (nextMemberCount > PLUS_MEMBER_LIMIT)
    throw new Refusal('memberLimit', { max: PLUS_MEMBER_LIMIT });
  assertFeatureAvailable(context, 'members', nextMemberCount);
  return {};
}

export function createMember(snapshot, { draft }, context) {
  checkMemberCapacity(snapshot, {}, context);
  const { fields, images } = resolveMemberDraft(snapshot, null, draft, context);
  const order = getNextOrder(listMembers(snapshot));
  return { images, members: [createRecord({ ...fields, order, archived: false }, context)] };
}

export function updateMember(snapshot, { memberId, draft }, context) {
  assertMemberWritable(snapshot, memberId, context);
  const member = requireMember(snapshot, memberId);
  const { fields, images } = resolveMemberDraft(snapshot, member, draft, context);
  return { images, members: reviseIfChanged(member, fields, context) };
}

/** Frozen during a lapse, because the order decides who is read-only. */
export function reorderMembers(snapshot, { memberIds }, context) {
  const members = listMembers(snapshot);
  assertFeatureAvailable(context, 'memberOrder', members.length);
  return { members: reorderRecords(members, memberIds) };
}

export function archiveMember(snapshot, { memberId }, context) {
  return {
    members: reviseIfChanged(requireMember(snapshot, memberId), { archived: true }, context),
  };
}

export function unarchiveMember(snapshot, { memberId }, context) {
  const member = requireMember(snapshot, memberId);
  if (!member.archived) return {};
  checkMemberCapacity(snapshot, {}, context);
  const order = getNextOrder(listMembers(snapshot));
  return { members: reviseIfChanged(member, { archived: false, order }, context) };
}

/** The member's records count as deleted through this one tombstone; the ledger stays as it is. */
export function deleteMember(snapshot, { memberId }, context) {
  const member = requireMember(snapshot, memberId);
  return {
    images: deleteImage(snapshot, getAvatarImageId(member), context),
    members: [deleteRecord(member, context)],
  };
}
