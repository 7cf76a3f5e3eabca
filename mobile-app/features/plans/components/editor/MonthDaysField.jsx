import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../../components';
import MonthDayPicker from './MonthDayPicker';

/** Connects MonthDayPicker to the two form values that it edits. */
export default function MonthDaysField() {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { field: lastDayField } = useController({
    control,
    name: 'repeat.includesLastDay',
    rules: { deps: ['repeat.monthDays', 'repeat.endDate'] },
  });

  return (
    <Field
      control={control}
      name="repeat.monthDays"
      deps={['repeat.endDate']}
      component={MonthDayPicker}
      label={t('plans.fields.monthDays')}
      includesLastDay={Boolean(lastDayField.value)}
      onLastDayChange={lastDayField.onChange}
    />
  );
}
