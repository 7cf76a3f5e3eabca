import {
  archiveMember,
  createMember,
  deleteMember,
  getAvatarImageId,
  updateMember,
} from '@plumjar/core';
import Archive from 'lucide-react-native/icons/archive';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DeleteRow,
  EditorScreen,
  Field,
  ListRow,
  SwitchRow,
  showToast,
} from '../../../components';
import { useDiscardGuard, useDispatchAction, useUpdateSettings } from '../../../hooks';
import { useMemberForm } from '../hooks/useMemberForm';
import { confirmMemberDeletion } from '../services/confirmMemberDeletion';
import MemberFields from './MemberFields';
import MemberLimitBanner from './MemberLimitBanner';

/** @param {{ member: object | null }} props Null adds a member. */
export default function MemberForm({ member }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const updateSettings = useUpdateSettings();
  const { control, handleSubmit, formState } = useMemberForm(member);
  const { leaveEditor } = useDiscardGuard(formState.isDirty);

  async function handleCreate(draft) {
    const changes = await dispatchAction(createMember, { draft });
    if (!changes) return;
    await updateSettings({ activeMemberId: changes.members[0].id });
    leaveEditor();
  }

  async function handleUpdate(draft) {
    if (await dispatchAction(updateMember, { memberId: member.id, draft })) leaveEditor();
  }

  async function handleArchive() {
    if (!(await dispatchAction(archiveMember, { memberId: member.id }))) return;
    showToast({ message: t('members.archivedToast', { name: member.name }) });
    leaveEditor();
  }

  async function handleDelete() {
    if (!(await confirmMemberDeletion(member))) return;
    if (await dispatchAction(deleteMember, { memberId: member.id })) leaveEditor();
  }

  return (
    <EditorScreen
      title={member ? t('members.editTitle') : t('members.newTitle')}
      onSave={handleSubmit(member ? handleUpdate : handleCreate)}
    >
      {!member && <MemberLimitBanner />}
      <MemberFields control={control} storedImageId={getAvatarImageId(member)} />
      <Card isList>
        <Field
          control={control}
          name="usesPictureTiles"
          component={SwitchRow}
          icon={Images}
          title={t('members.pictureTiles')}
          subtitle={t('members.pictureTilesHint')}
        />
      </Card>
      {member && (
        <Card isList>
          <ListRow
            icon={Archive}
            title={t('members.archive')}
            subtitle={t('members.archiveHint')}
            aria-label={t('members.archive')}
            accessory={null}
            onPress={handleArchive}
          />
          <DeleteRow onPress={handleDelete} />
        </Card>
      )}
    </EditorScreen>
  );
}
