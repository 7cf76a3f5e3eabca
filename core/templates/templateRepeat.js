// A template's repeat is a RepeatRule of which only the pattern and the length count.
import { addDays, countDaysBetween } from '../dates/localDate.js';

const REFERENCE_DATE = '2001-01-01';

export const getRepeatDayCount = ({ startDate, endDate }) =>
  countDaysBetween(startDate, endDate) + 1;

/** The rule that follows `pattern` for `dayCount` days. */
export function createRuleOfLength(pattern, dayCount, startDate = REFERENCE_DATE) {
  const endDate = addDays(startDate, dayCount - 1);
  return { weekdays: [], monthDays: [], ...pattern, startDate, endDate };
}
