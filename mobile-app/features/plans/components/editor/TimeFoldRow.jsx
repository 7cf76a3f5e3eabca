import Clock from 'lucide-react-native/icons/clock';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FoldRow, TimeField } from '../../../../components';
import { ReminderPermissionBanner } from '../../../reminders';
import ReminderTimesField from './ReminderTimesField';

export default function TimeFoldRow() {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { errors } = useFormState({ control });
  const [time, reminderTimes] = useWatch({ control, name: ['time', 'reminderTimes'] });
  const reminderSummary = reminderTimes.length > 0 && `🔔 ${reminderTimes.length}`;

  return (
    <FoldRow
      icon={Clock}
      title={t('plans.fields.timeAndReminders')}
      summary={[time, reminderSummary].filter(Boolean).join(' · ')}
      hasError={Boolean(errors.time || errors.reminderTimes)}
    >
      <Field
        control={control}
        name="time"
        component={TimeField}
        label={t('plans.fields.time')}
        placeholder={t('plans.fields.noTime')}
        isClearable
      />
      <Field
        control={control}
        name="reminderTimes"
        component={ReminderTimesField}
        planTime={time}
      />
      {reminderTimes.length > 0 && <ReminderPermissionBanner />}
    </FoldRow>
  );
}
