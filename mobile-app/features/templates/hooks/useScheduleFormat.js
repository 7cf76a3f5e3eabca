import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../hooks';

/** Returns a formatter of sorted dates: "Mon 11 January" or "28 times, 11 Jan – 7 Feb". */
export function useScheduleFormat() {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useDateFormat();

  return function formatSchedule(dates) {
    if (dates.length === 0) return t('templates.apply.noMatchingDay');
    if (dates.length === 1) return formatDate(dates[0], 'weekdayDayMonth');
    const range = formatDateRange(dates[0], dates.at(-1));
    return t('templates.apply.schedule', { planCount: dates.length, range });
  };
}
