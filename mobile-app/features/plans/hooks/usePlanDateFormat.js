import { useDateFormat, useToday } from '../../../hooks';

/** Returns a function that gives "Mon 29 March" in the current year, otherwise "29 Mar 2028". */
export function usePlanDateFormat() {
  const { formatDate } = useDateFormat();
  const currentYear = useToday().slice(0, 4);

  return function formatPlanDate(date) {
    return formatDate(date, date.startsWith(currentYear) ? 'weekdayDayMonth' : 'dayMonthYear');
  };
}
