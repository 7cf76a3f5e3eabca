import {
  createTemplate,
  createTemplateGiftDraft,
  createTemplateItemDraft,
  deleteTemplate,
  templateDraftSchema,
  updateTemplate,
} from '@plumjar/core';
import Trash from 'lucide-react-native/icons/trash';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DeleteRow, EditorScreen, confirm } from '../../../components';
import { PLAN_EMOJI } from '../../../constants';
import { useDiscardGuard, useDispatchAction, useEditorForm } from '../../../hooks';
import EmojiTextField from './EmojiTextField';
import EntryList from './EntryList';
import GiftFields from './GiftFields';
import ItemFields from './ItemFields';

const summarizeItem = ({ title, emoji, time }) => ({ title, emoji, detail: time });
const summarizeGift = ({ name, icon, cost }) => ({ title: name, emoji: icon, detail: `★ ${cost}` });

/** Without `templateId`, saving creates a template. */
export default function TemplateForm({ templateId, initialDraft }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const form = useEditorForm({ schema: templateDraftSchema, defaultValues: initialDraft });
  const { leaveEditor } = useDiscardGuard(form.formState.isDirty);

  async function saveDraft(draft) {
    const action = templateId ? updateTemplate : createTemplate;
    if (await dispatchAction(action, { templateId, draft })) leaveEditor();
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('templates.editor.deleteTitle', { name: initialDraft.name }),
      message: t('templates.editor.deleteMessage'),
      isDestructive: true,
    });
    if (isConfirmed && (await dispatchAction(deleteTemplate, { templateId }))) leaveEditor();
  }

  return (
    <FormProvider {...form}>
      <EditorScreen
        title={templateId ? t('templates.editor.editTitle') : t('templates.editor.newTitle')}
        onSave={form.handleSubmit(saveDraft)}
      >
        <Card>
          <EmojiTextField
            name="name"
            emojiName="emoji"
            emojiOptions={PLAN_EMOJI}
            label={t('templates.editor.name')}
          />
        </Card>
        <EntryList
          name="items"
          summarizeEntry={summarizeItem}
          createEntry={createTemplateItemDraft}
          fieldsComponent={ItemFields}
        />
        <EntryList
          name="gifts"
          summarizeEntry={summarizeGift}
          createEntry={createTemplateGiftDraft}
          fieldsComponent={GiftFields}
        />
        {templateId && (
          <Card isList>
            <DeleteRow onPress={handleDelete} />
          </Card>
        )}
      </EditorScreen>
    </FormProvider>
  );
}
