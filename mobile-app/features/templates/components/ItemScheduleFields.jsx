import { LIMITS, REPEAT_KINDS } from '@plumjar/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, FieldRow, NumberField, WeekdayPicker } from '../../../components';
import { useSetting } from '../../../hooks';
import { MonthDaysField } from '../../plans';

/** When an item starts, relative to the template's start date, and how it repeats. */
export default function ItemScheduleFields({ path }) {
  const { t } = useTranslation();
  const weekStart = useSetting('weekStart');
  const kind = useWatch({ name: `${path}.repeat.kind` });

  const kindOptions = REPEAT_KINDS.map((value) => ({
    value,
    label:
      value === 'schoolDays'
        ? t('plans.repeat.frequencies.schoolDays')
        : t(`plans.repeat.kinds.${value}`),
  }));

  return (
    <>
      <Field
        name={`${path}.repeat.kind`}
        deps={[`${path}.repeat`]}
        component={ChipGroup}
        label={t('plans.fields.repeat')}
        options={kindOptions}
      />
      {kind === 'weekdays' && (
        <Field
          name={`${path}.repeat.weekdays`}
          component={WeekdayPicker}
          label={t('plans.fields.weekdays')}
          weekStart={weekStart}
        />
      )}
      {kind === 'monthDays' && <MonthDaysField rulePath={`${path}.repeat`} />}
      <FieldRow>
        <Field
          name={`${path}.dayNumber`}
          component={NumberField}
          label={kind === 'none' ? t('templates.editor.onDay') : t('templates.editor.fromDay')}
          hint={t('templates.editor.dayHint')}
          min={1}
          max={LIMITS.templateDayCount}
        />
        {kind !== 'none' && (
          <Field
            name={`${path}.repeat.dayCount`}
            component={NumberField}
            label={t('templates.editor.dayCount')}
            min={1}
            max={LIMITS.templateDayCount}
          />
        )}
      </FieldRow>
    </>
  );
}
