import { useTranslation } from 'react-i18next';

/** Returns the functions that translate a result of holidayOn(). */
export function useHolidayFormat() {
  const { t } = useTranslation();

  /** Fits a calendar cell: "National" or "Work". */
  function formatHolidayLabel({ name, kind }) {
    return kind === 'workday' ? t('calendar.workdayBadge') : t(`holidays.${name}.short`);
  }

  /** "National Day" or "Working day for National Day". */
  function formatHolidayName({ name, kind }) {
    const longName = t(`holidays.${name}.long`);
    return kind === 'workday' ? t('calendar.workday', { name: longName }) : longName;
  }

  return { formatHolidayLabel, formatHolidayName };
}
