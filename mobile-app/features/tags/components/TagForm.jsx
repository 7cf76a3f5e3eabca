import { createTag, updateTag } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Card, DeleteRow, EditorScreen } from '../../../components';
import { useDiscardGuard, useDispatchAction } from '../../../hooks';
import { useDeleteTag } from '../hooks/useDeleteTag';
import { useTagForm } from '../hooks/useTagForm';
import TagFields from './TagFields';

/** @param {{ tag?: object, parentId?: string | null }} props Without `tag`, the form adds one. */
export default function TagForm({ tag, parentId }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const requestDeletion = useDeleteTag();
  const { control, handleSubmit, formState } = useTagForm({ tag, parentId });
  const { leaveEditor } = useDiscardGuard(formState.isDirty);

  async function handleCreate(draft) {
    if (await dispatchAction(createTag, { draft })) leaveEditor();
  }

  async function handleUpdate(draft) {
    if (await dispatchAction(updateTag, { tagId: tag.id, draft })) leaveEditor();
  }

  async function handleDelete() {
    if (await requestDeletion(tag)) leaveEditor();
  }

  return (
    <EditorScreen
      title={tag ? t('tags.editTitle') : t('tags.newTitle')}
      onSave={handleSubmit(tag ? handleUpdate : handleCreate)}
    >
      <Card>
        <TagFields control={control} tagId={tag?.id} />
      </Card>
      {tag && (
        <Card isList>
          <DeleteRow onPress={handleDelete} />
        </Card>
      )}
    </EditorScreen>
  );
}
