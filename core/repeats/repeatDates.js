// Expands a repeat rule into dates.
import { holidayOn } from '../calendar/holidays.js';
import {
  addDays,
  countDaysBetween,
  countWeeksBetween,
  getMonthRange,
  getWeekday,
} from '../dates/localDate.js';
import { LIMITS } from '../records/fields.js';

/**
 * @typedef {object} RepeatRule
 * @property {'none' | 'daily' | 'weekdays' | 'monthDays' | 'schoolDays'} kind
 * @property {string} startDate
 * @property {string} endDate Inclusive.
 * @property {number[]} weekdays 0 is Sunday.
 * @property {number[]} monthDays A day that a month lacks is skipped.
 * @property {boolean} [includesLastDay] With monthDays: also each month's last day.
 * @property {number} [interval] Every N days (daily) or N weeks (weekdays).
 * @property {string} [region] With schoolDays: whose holidays apply.
 * @property {{ unit: 'occurrence' | 'week', index: number, count: number }} [turn] Keeps only the
 *   occurrences or weeks whose number modulo `count` is `index`.
 * @property {string} [anchorDate] Where intervals and turns count from; defaults to startDate.
 * @property {0 | 1} [weekStart] For weekly intervals and turns; defaults to Monday.
 */

const getAnchorDate = (rule) => rule.anchorDate ?? rule.startDate;

/** The same rule from another date on. Its intervals and turns keep their phase. */
export const startRuleOn = (rule, startDate) => ({
  ...rule,
  anchorDate: getAnchorDate(rule),
  startDate,
});

const getWeekIndex = (rule, date) =>
  countWeeksBetween(getAnchorDate(rule), date, rule.weekStart ?? 1);

function isSchoolDay(date, region) {
  const holiday = holidayOn(date, region);
  if (holiday) return holiday.kind === 'workday';
  return ![0, 6].includes(getWeekday(date));
}

function matchesPattern(rule, date) {
  const interval = rule.interval ?? 1;
  switch (rule.kind) {
    case 'daily':
      return interval === 1 || countDaysBetween(getAnchorDate(rule), date) % interval === 0;
    case 'weekdays':
      return rule.weekdays.includes(getWeekday(date)) && getWeekIndex(rule, date) % interval === 0;
    case 'monthDays':
      if (rule.includesLastDay && date === getMonthRange(date).to) return true;
      return rule.monthDays.includes(Number(date.slice(8)));
    case 'schoolDays':
      return isSchoolDay(date, rule.region);
    default:
      return false;
  }
}

function* generatePatternDates(rule, firstDate) {
  for (let date = firstDate; date <= rule.endDate; date = addDays(date, 1)) {
    if (matchesPattern(rule, date)) yield date;
  }
}

/**
 * Counts from the anchor, so that turns stay fixed when startDate moves. Only weeks with an
 * occurrence count, so a holiday week is nobody's turn.
 */
function* generateTurnDates(rule) {
  const { unit, index, count } = rule.turn;
  let turnNumber = -1;
  let previousTurnKey;
  for (const date of generatePatternDates(rule, getAnchorDate(rule))) {
    const turnKey = unit === 'week' ? getWeekIndex(rule, date) : date;
    if (turnKey !== previousTurnKey) turnNumber += 1;
    previousTurnKey = turnKey;
    if (turnNumber % count === index) yield date;
  }
}

/**
 * @param {RepeatRule} rule
 * @returns {string[]} The first `limit` matching dates, in order.
 */
export function repeatDates(rule, limit = LIMITS.occurrenceCount) {
  if (rule.kind === 'none') return [rule.startDate];
  const dates = [];
  const candidates = rule.turn
    ? generateTurnDates(rule)
    : generatePatternDates(rule, rule.startDate);
  for (const date of candidates) {
    if (date >= rule.startDate) dates.push(date);
    if (dates.length === limit) break;
  }
  return dates;
}
