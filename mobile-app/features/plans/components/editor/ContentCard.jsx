import { LIMITS, listMembers } from '@plumjar/core';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, EmojiField, Field, FieldRow, NumberField, TextField } from '../../../../components';
import { PLAN_EMOJI } from '../../../../constants';
import { useFamilyQuery } from '../../../../hooks';
import { MemberPicker } from '../../../members';
import RecentPlans from './RecentPlans';

/** A plan's title, members and points. A stored plan never changes its member. */
export default function ContentCard({ isNew }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const hasSeveralMembers = useFamilyQuery(listMembers).length > 1;

  return (
    <Card>
      <Field
        control={control}
        name="title"
        component={TextField}
        label={t('plans.fields.title')}
        autoFocus={isNew}
        returnKeyType="done"
        sideControl={
          <Field
            control={control}
            name="emoji"
            component={EmojiField}
            label={t('plans.fields.emoji')}
            options={PLAN_EMOJI}
            isClearable
          />
        }
      />
      {isNew && <RecentPlans />}
      {isNew && hasSeveralMembers && (
        <Field
          control={control}
          name="memberIds"
          component={MemberPicker}
          label={t('plans.fields.members')}
          isLabelHidden
          isMultiple
        />
      )}
      <FieldRow>
        <Field
          control={control}
          name="points"
          component={NumberField}
          label={t('plans.fields.points')}
          max={LIMITS.planPoints}
        />
        <Field
          control={control}
          name="penalty"
          component={NumberField}
          label={t('plans.fields.penalty')}
          max={LIMITS.planPoints}
        />
      </FieldRow>
    </Card>
  );
}
