// A template's repeat is a RepeatRule of which only the pattern and the length count.
import { addDays, countDaysBetween } from '../dates/localDate.js';
import { DEFAULT_REPEAT_DAY_COUNT } from '../repeats/repeatDraft.js';

const REFERENCE_DATE = '2001-01-01';

/** @param {object | null} [rule] Without both dates, it has the default length. */
export function getRepeatDayCount(rule) {
  const hasDates = rule?.startDate && rule.endDate;
  return hasDates ? countDaysBetween(rule.startDate, rule.endDate) + 1 : DEFAULT_REPEAT_DAY_COUNT;
}

/** The rule that follows `pattern` for `dayCount` days. */
export function createRuleOfLength(pattern, dayCount, startDate = REFERENCE_DATE) {
  const endDate = addDays(startDate, dayCount - 1);
  return { weekdays: [], monthDays: [], ...pattern, startDate, endDate };
}
