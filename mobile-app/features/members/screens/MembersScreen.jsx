import { listMembers, reorderMembers } from '@plumjar/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ReorderList, Screen, TitleBar } from '../../../components';
import { useDispatchAction, useFamilyQuery } from '../../../hooks';
import ArchivedMembers from '../components/ArchivedMembers';
import MemberRow from '../components/MemberRow';
import { useAddMember } from '../hooks/useAddMember';

export default function MembersScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const addMember = useAddMember();
  const members = useFamilyQuery(listMembers);

  const handleReorder = (orderedMembers) =>
    dispatchAction(reorderMembers, { memberIds: orderedMembers.map(({ id }) => id) });

  const handleMemberPress = ({ id }) => navigation.navigate('EditMember', { memberId: id });

  return (
    <Screen header={<TitleBar leading="menu" isLarge title={t('routes.Members')} />}>
      {members.length === 0 ? (
        <EmptyState icon={Users} title={t('members.emptyTitle')} />
      ) : (
        <ReorderList
          items={members}
          getLabel={({ name }) => name}
          onReorder={handleReorder}
          renderItem={(member) => (
            <MemberRow
              member={member}
              aria-label={t('members.editNamed', { name: member.name })}
              onPress={() => handleMemberPress(member)}
            />
          )}
        />
      )}
      <Button variant="secondary" icon={UserPlus} label={t('members.add')} onPress={addMember} />
      <ArchivedMembers />
    </Screen>
  );
}
