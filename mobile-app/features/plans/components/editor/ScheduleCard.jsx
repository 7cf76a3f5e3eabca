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
import { useSchedule } from '../../hooks/useSchedule';
import MonthDaysField from './MonthDaysField';
import RepeatPreview from './RepeatPreview';

const SEGMENT_KINDS = ['none', 'daily', 'weekdays', 'monthDays'];

/** A plan's date or repeat rule. */
export default function ScheduleCard() {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { kind, setKind, setDate } = useSchedule();
  const weekStart = useSetting('weekStart');
  const segmentKind = kind === 'schoolDays' ? 'daily' : kind;

  function handleSegmentChange(nextKind) {
    if (nextKind !== segmentKind) setKind(nextKind);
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
          onChange={setDate}
        />
      ) : (
        <>
          <FieldRow>
            <Field
              control={control}
              name="repeat.startDate"
              component={DateField}
              label={t('plans.fields.startDate')}
              onChange={setDate}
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
