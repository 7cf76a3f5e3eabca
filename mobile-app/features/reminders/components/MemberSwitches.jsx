import { listMembers } from '@plumjar/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, SwitchRow, toggleValue } from '../../../components';
import { useFamilyQuery, useSetting, useUpdateSettings } from '../../../hooks';

/** Mutes and unmutes each member's reminders on this device. */
export default function MemberSwitches() {
  const { t } = useTranslation();
  const members = useFamilyQuery(listMembers);
  const mutedMemberIds = useSetting('mutedMemberIds');
  const updateSettings = useUpdateSettings();

  const toggleMember = (memberId) =>
    updateSettings((settings) => ({
      mutedMemberIds: toggleValue(settings.mutedMemberIds, memberId),
    }));

  if (members.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('reminders.members')} />
      <Card isList>
        {members.map(({ id, name }) => {
          const isMuted = mutedMemberIds.includes(id);
          return (
            <SwitchRow
              key={id}
              icon={isMuted ? BellOff : Bell}
              title={name}
              value={!isMuted}
              onChange={() => toggleMember(id)}
            />
          );
        })}
      </Card>
    </>
  );
}
