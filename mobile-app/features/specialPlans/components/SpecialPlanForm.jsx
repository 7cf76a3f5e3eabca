import {
  LIMITS,
  createSpecialPlan,
  createSpecialPlanDraft,
  listRemovedItemIds,
  specialPlanDraftSchema,
  toSpecialPlanDraft,
  updateSpecialPlan,
} from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { useAnimatedRef } from 'react-native-reanimated';
import {
  Card,
  DateField,
  EditorScreen,
  EmojiField,
  Field,
  FieldFrame,
  FieldRow,
  NumberField,
  Points,
  TextField,
} from '../../../components';
import { PLAN_EMOJI } from '../../../constants';
import {
  useActiveMember,
  useDiscardGuard,
  useDispatchAction,
  useEditorForm,
  useFirstResult,
  useToday,
} from '../../../hooks';
import { QuadrantFoldRow, TagFoldRow } from '../../tags';
import GoalItemFields from './GoalItemFields';

const START_DATE_DEPENDENTS = ['endDate'];

/** @param {{ view: object | null }} props A SpecialPlanView, or null to add a special plan. */
export default function SpecialPlanForm({ view }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const scrollRef = useAnimatedRef();
  const today = useToday();
  const memberId = useFirstResult(useActiveMember()).id;
  const { control, formState, handleSubmit } = useEditorForm({
    schema: specialPlanDraftSchema,
    defaultValues: view ? toSpecialPlanDraft(view) : createSpecialPlanDraft(today),
  });
  const { leaveEditor } = useDiscardGuard(formState.isDirty);

  async function handleCreate(draft) {
    if (await dispatchAction(createSpecialPlan, { memberId, draft })) leaveEditor();
  }

  async function handleUpdate(draft) {
    const removedItemIds = listRemovedItemIds(view.items, draft);
    const input = { specialPlanId: view.specialPlan.id, draft, removedItemIds };
    if (await dispatchAction(updateSpecialPlan, input)) leaveEditor();
  }

  const emojiField = (
    <Field
      control={control}
      name="emoji"
      component={EmojiField}
      label={t('specialPlans.emoji')}
      options={PLAN_EMOJI}
      isClearable
    />
  );

  return (
    <EditorScreen
      title={view ? t('specialPlans.editTitle') : t('specialPlans.newTitle')}
      onSave={handleSubmit(view ? handleUpdate : handleCreate)}
      scrollRef={scrollRef}
    >
      <Card>
        <Field
          control={control}
          name="title"
          component={TextField}
          label={t('specialPlans.title')}
          placeholder={t('specialPlans.titlePlaceholder')}
          returnKeyType="done"
          sideControl={emojiField}
        />
        <FieldRow>
          <Field
            control={control}
            name="startDate"
            component={DateField}
            label={t('specialPlans.startDate')}
            deps={START_DATE_DEPENDENTS}
          />
          <Field
            control={control}
            name="endDate"
            component={DateField}
            label={t('specialPlans.endDate')}
          />
        </FieldRow>
        {view?.status === 'achieved' ? (
          <FieldFrame label={t('specialPlans.points')} hint={t('specialPlans.fixedPointsHint')}>
            <Points value={view.specialPlan.points} />
          </FieldFrame>
        ) : (
          <Field
            control={control}
            name="points"
            component={NumberField}
            label={t('specialPlans.points')}
            hint={t('specialPlans.pointsHint')}
            max={LIMITS.points}
          />
        )}
      </Card>
      <GoalItemFields
        control={control}
        hasError={Boolean(formState.errors.items)}
        scrollRef={scrollRef}
      />
      <Card isList>
        <TagFoldRow control={control} />
        <QuadrantFoldRow control={control} />
      </Card>
    </EditorScreen>
  );
}
