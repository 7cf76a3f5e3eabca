import { getWeekday } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../hooks';

/** Returns the formatters of chart texts. `unit` is the period's; a year's intervals are months. */
export function useChartFormat() {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useDateFormat();

  function formatIntervalName(date, unit) {
    return formatDate(date, unit === 'year' ? 'month' : 'weekdayDay');
  }

  function formatIntervalTick(date, unit) {
    if (unit === 'week') return formatWeekday(getWeekday(date), 'narrow');
    return formatDate(date, unit === 'year' ? 'monthNarrow' : 'day');
  }

  function formatTally(tally) {
    return tally.percent === null ? t('statistics.noPlans') : t('statistics.tally', tally);
  }

  return { formatIntervalName, formatIntervalTick, formatTally };
}
