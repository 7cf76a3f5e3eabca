import { listMembers } from '@plumjar/core';
import { ChipGroup } from '../../../components';
import { useFamilyQuery } from '../../../hooks';

/**
 * A form field whose value is a member id, or an array of them. Other props go to ChipGroup.
 * @param {{ everyoneLabel?: string }} props `everyoneLabel` adds a first option with the value null.
 */
export default function MemberPicker({ everyoneLabel, ...chipGroupProps }) {
  const options = useFamilyQuery(listMembers).map(({ id, name, avatarType, avatarValue }) => ({
    value: id,
    label: name,
    emoji: avatarType === 'emoji' ? avatarValue : undefined,
  }));
  const everyoneOptions = everyoneLabel ? [{ value: null, label: everyoneLabel }] : [];
  return <ChipGroup options={[...everyoneOptions, ...options]} {...chipGroupProps} />;
}
