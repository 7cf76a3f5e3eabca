import { deleteMember, listArchivedMembers, unarchiveMember } from '@plumjar/core';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, SectionTitle } from '../../../components';
import { useDispatchAction, useFamilyQuery } from '../../../hooks';
import { confirmMemberDeletion } from '../services/confirmMemberDeletion';
import MemberRow from './MemberRow';

export default function ArchivedMembers() {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const members = useFamilyQuery(listArchivedMembers);

  async function handleDelete(member) {
    if (await confirmMemberDeletion(member))
      await dispatchAction(deleteMember, { memberId: member.id });
  }

  if (members.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('members.archived')} />
      <Card isList>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            trailing={
              <>
                <IconButton
                  icon={ArchiveRestore}
                  label={t('members.restoreNamed', { name: member.name })}
                  variant="tinted"
                  tone="primary"
                  onPress={() => dispatchAction(unarchiveMember, { memberId: member.id })}
                />
                <IconButton
                  icon={Trash}
                  label={t('members.deleteNamed', { name: member.name })}
                  variant="tinted"
                  tone="danger"
                  onPress={() => handleDelete(member)}
                />
              </>
            }
          />
        ))}
      </Card>
    </>
  );
}
