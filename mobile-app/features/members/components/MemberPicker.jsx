import { listMembers } from '@plumjar/core';
import { ChipGroup } from '../../../components';
import { useFamilyQuery } from '../../../hooks';

/** A form field whose value is a member id, or an array of them. Props go to ChipGroup. */
export default function MemberPicker(chipGroupProps) {
  const options = useFamilyQuery(listMembers).map(({ id, name, avatarType, avatarValue }) => ({
    value: id,
    label: name,
    emoji: avatarType === 'emoji' ? avatarValue : undefined,
  }));
  return <ChipGroup options={options} {...chipGroupProps} />;
}
