import { addDays, getWeekRange } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { ChipGroup, DateField } from '../../../components';
import { useToday } from '../../../hooks';

const MONDAY = 1;

/** A DateField with shortcuts to today and next Monday. */
export default function StartDateField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const nextMonday = addDays(getWeekRange(today, MONDAY).to, 1);

  return (
    <>
      <DateField
        label={t('plans.fields.startDate')}
        value={value}
        onChange={onChange}
        {...fieldProps}
      />
      <ChipGroup
        label={t('templates.apply.shortcuts')}
        isLabelHidden
        options={[
          { value: today, label: t('common.today') },
          { value: nextMonday, label: t('templates.apply.nextMonday') },
        ]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
