import { moveRepeatStart } from '@plumjar/core';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  Field,
  FieldRow,
  SegmentedControl,
  WeekdayPicker,
} from '../../../../components';
import { useSetting } from '../../../../hooks';
import { useRepeatKind } from '../../hooks/useRepeatKind';
import MonthDaysField from './MonthDaysField';
import RepeatPreview from './RepeatPreview';

const SEGMENT_KINDS = ['none', 'daily', 'weekdays', 'monthDays'];

/** A plan's date or repeat rule. The date and the rule's start date always hold the same value. */
export default function ScheduleCard() {
  const { t } = useTranslation();
  const { control, getFieldState, getValues, setValue, trigger } = useFormContext();
  const [kind, setKind] = useRepeatKind();
  const weekStart = useSetting('weekStart');
  const segmentKind = kind === 'schoolDays' ? 'daily' : kind;

  function handleSegmentChange(nextKind) {
    if (nextKind !== segmentKind) setKind(nextKind);
  }

  function handleDateChange(date) {
    const isEndDateFixed = getFieldState('repeat.endDate').isTouched;
    const repeat = moveRepeatStart(getValues('repeat'), date, { isEndDateFixed });
    setValue('date', date, { shouldDirty: true });
    setValue('repeat', repeat, { shouldDirty: true });
    trigger(['date', 'repeat']);
  }

  return (
    <Card>
      <SegmentedControl
        label={t('plans.fields.repeat')}
        options={SEGMENT_KINDS.map((value) => ({ value, label: t(`plans.repeat.kinds.${value}`) }))}
        value={segmentKind}
        onChange={handleSegmentChange}
      />
      {kind === 'weekdays' && (
        <Field
          control={control}
          name="repeat.weekdays"
          deps={['repeat.endDate']}
          component={WeekdayPicker}
          label={t('plans.fields.weekdays')}
          weekStart={weekStart}
        />
      )}
      {kind === 'monthDays' && <MonthDaysField />}
      {kind === 'none' ? (
        <Field
          control={control}
          name="date"
          component={DateField}
          label={t('plans.fields.date')}
          onChange={handleDateChange}
        />
      ) : (
        <>
          <FieldRow>
            <Field
              control={control}
              name="repeat.startDate"
              component={DateField}
              label={t('plans.fields.startDate')}
              onChange={handleDateChange}
            />
            <Field
              control={control}
              name="repeat.endDate"
              component={DateField}
              label={t('plans.fields.endDate')}
            />
          </FieldRow>
          <RepeatPreview />
        </>
      )}
    </Card>
  );
}
