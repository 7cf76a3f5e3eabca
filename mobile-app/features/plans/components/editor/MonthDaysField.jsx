import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../../components';
import MonthDayPicker from './MonthDayPicker';

/** Connects MonthDayPicker to the two form values that it edits. */
export default function MonthDaysField({ rulePath = 'repeat' }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { field: lastDayField } = useController({
    control,
    name: `${rulePath}.includesLastDay`,
    rules: { deps: [`${rulePath}.monthDays`, `${rulePath}.endDate`] },
  });

  return (
    <Field
      control={control}
      name={`${rulePath}.monthDays`}
      deps={[`${rulePath}.endDate`]}
      component={MonthDayPicker}
      label={t('plans.fields.monthDays')}
      includesLastDay={Boolean(lastDayField.value)}
      onLastDayChange={lastDayField.onChange}
    />
  );
}
