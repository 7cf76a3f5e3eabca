import { createExcuses, deleteExcuses, excuseDraftSchema } from '@plumjar/core';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  ChipGroup,
  DateField,
  EditorScreen,
  Field,
  FieldRow,
  TextField,
  showToast,
} from '../../../components';
import {
  useActiveMember,
  useDiscardGuard,
  useDispatchAction,
  useEditorForm,
  useToday,
} from '../../../hooks';
import { MemberPicker } from '../../members';

const REASON_EMOJI = { unwell: '🤒', trip: '🧳', dayOff: '🌤️' };

export default function ExcuseEditorScreen() {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const today = useToday();
  const { control, formState, getValues, setValue, handleSubmit } = useEditorForm({
    schema: excuseDraftSchema,
    defaultValues: { memberIds: [useActiveMember().id], from: today, to: today, reason: '' },
  });
  const { leaveEditor } = useDiscardGuard(formState.isDirty);

  const reasonOptions = Object.entries(REASON_EMOJI).map(([key, emoji]) => {
    const label = t(`excuses.reasons.${key}`);
    return { value: label, label, emoji };
  });

  function handleFromChange(from) {
    const to = getValues('to');
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('from', from, options);
    setValue('to', from > to ? from : to, options);
  }

  async function saveDraft(draft) {
    const changes = await dispatchAction(createExcuses, { draft });
    if (!changes) return;
    const excuseIds = changes.excuses.map(({ id }) => id);
    showToast({
      message: t('excuses.saved'),
      actionLabel: t('common.undo'),
      onAction: () => dispatchAction(deleteExcuses, { excuseIds }),
    });
    leaveEditor();
  }

  return (
    <EditorScreen title={t('excuses.add')} onSave={handleSubmit(saveDraft)}>
      <Card>
        <Field
          control={control}
          name="memberIds"
          component={MemberPicker}
          label={t('excuses.members')}
          isMultiple
        />
        <FieldRow>
          <Field
            control={control}
            name="from"
            component={DateField}
            label={t('excuses.from')}
            onChange={handleFromChange}
          />
          <Field control={control} name="to" component={DateField} label={t('excuses.to')} />
        </FieldRow>
      </Card>
      <Card>
        <Field
          control={control}
          name="reason"
          component={TextField}
          label={t('excuses.reason')}
          returnKeyType="done"
        />
        <Field
          control={control}
          name="reason"
          component={ChipGroup}
          label={t('excuses.suggestions')}
          isLabelHidden
          options={reasonOptions}
        />
      </Card>
      <Banner icon={Info} message={t('excuses.explanation')} />
    </EditorScreen>
  );
}
