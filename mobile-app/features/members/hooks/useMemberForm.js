import { listMembers, memberDraftSchema } from '@plumjar/core';
import { AVATAR_EMOJI, PALETTE } from '../../../constants';
import { useEditorForm, useFamilyQuery } from '../../../hooks';

function createMemberDraft(member, familyMembers) {
  const getAvatarValue = (avatarType, options) => {
    if (member?.avatarType === avatarType) return member.avatarValue;
    const isUnused = (option) => familyMembers.every(({ avatarValue }) => avatarValue !== option);
    return options.find(isUnused) ?? options[0];
  };
  return {
    name: member?.name ?? '',
    avatarType: member?.avatarType ?? 'emoji',
    emoji: getAvatarValue('emoji', AVATAR_EMOJI),
    color: getAvatarValue(
      'color',
      PALETTE.map(({ color }) => color),
    ),
    newImage: null,
    usesPictureTiles: member?.usesPictureTiles ?? false,
  };
}

/** @param {object | null} member Null for a new member, who gets an avatar that nobody has. */
export function useMemberForm(member) {
  const familyMembers = useFamilyQuery(listMembers);
  return useEditorForm({
    schema: memberDraftSchema,
    defaultValues: createMemberDraft(member, familyMembers),
  });
}
