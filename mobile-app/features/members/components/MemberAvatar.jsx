import { findImageUri, getAvatarImageId } from '@plumjar/core';
import { Avatar } from '../../../components';
import { useFamilyQuery, useTheme } from '../../../hooks';

/** A stored member's avatar. The initial stands in for a photo that is loading or not synced yet. */
export default function MemberAvatar({ member, ...avatarProps }) {
  const { colors } = useTheme();
  const imageUri = useFamilyQuery(findImageUri, getAvatarImageId(member));

  if (member.avatarType !== 'image') return <Avatar member={member} {...avatarProps} />;
  const avatar = imageUri
    ? { avatarValue: imageUri }
    : { avatarType: 'color', avatarValue: colors.primaryTint };
  return <Avatar member={{ ...member, ...avatar }} {...avatarProps} />;
}
