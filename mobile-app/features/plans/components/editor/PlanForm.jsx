import { planDraftSchema } from '@plumjar/core';
import { FormProvider } from 'react-hook-form';
import { EditorScreen, playHaptic } from '../../../../components';
import { useDiscardGuard, useEditorForm } from '../../../../hooks';
import { useReminderPermission } from '../../../reminders';
import ContentCard from './ContentCard';
import OptionsCard from './OptionsCard';
import ScheduleCard from './ScheduleCard';

/**
 * The plan editor. Its parts reach the form through useFormContext().
 *
 * @param {object} props
 * @param {object} props.initialDraft
 * @param {boolean} [props.isNew]
 * @param {(draft: object) => Promise<boolean>} props.onSave Resolves to whether it saved.
 */
export default function PlanForm({ title, initialDraft, isNew = false, onSave }) {
  const form = useEditorForm({ schema: planDraftSchema, defaultValues: initialDraft });
  const { leaveEditor } = useDiscardGuard(form.formState.isDirty);
  const { requestPermission } = useReminderPermission();

  async function handleSave(draft) {
    if (!(await onSave(draft))) return;
    playHaptic('success');
    leaveEditor();
    if (draft.reminderTimes.length > 0) await requestPermission();
  }

  return (
    <FormProvider {...form}>
      <EditorScreen title={title} onSave={form.handleSubmit(handleSave)}>
        <ContentCard isNew={isNew} />
        <ScheduleCard />
        <OptionsCard />
      </EditorScreen>
    </FormProvider>
  );
}
