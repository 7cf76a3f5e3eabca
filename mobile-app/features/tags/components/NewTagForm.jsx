import { createTag } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useBusyHandler, useDispatchAction } from '../../../hooks';
import { useTagForm } from '../hooks/useTagForm';
import TagFields from './TagFields';

/** The content of TagField's sheet. */
export default function NewTagForm({ onCreated }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const { control, handleSubmit } = useTagForm();

  async function saveDraft(draft) {
    const changes = await dispatchAction(createTag, { draft });
    if (changes) onCreated(changes.tags[0]);
  }

  const [handleSave, isSaving] = useBusyHandler(handleSubmit(saveDraft));

  return (
    <>
      <TagFields control={control} />
      <Button size="large" label={t('tags.add')} isBusy={isSaving} onPress={handleSave} />
    </>
  );
}
