// The week, month or year that the calendar and statistics show.
import {
  MAX_DATE,
  MIN_DATE,
  addDays,
  addMonths,
  getMonthRange,
  getWeekRange,
  listDates,
} from '../dates/localDate.js';

/**
 * @typedef {object} Period
 * @property {'week' | 'month' | 'year'} unit
 * @property {string} date Any date in the period.
 * @property {0 | 1} weekStart
 */

/** From the shortest to the longest. */
export const PERIOD_UNITS = ['week', 'month', 'year'];

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
const YEARS_PER_PAGE = 12;
const MONTHS_PER_PAGE = { week: 1, month: MONTHS_PER_YEAR, year: YEARS_PER_PAGE * MONTHS_PER_YEAR };

const getYear = (date) => Number(date.slice(0, 4));

const hasSupportedDate = ({ from, to }) => to >= MIN_DATE && from <= MAX_DATE;

function clampDate(date) {
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}

/** @param {Period} period */
export function getPeriodRange({ unit, date, weekStart }) {
  if (unit === 'week') return getWeekRange(date, weekStart);
  if (unit === 'month') return getMonthRange(date);
  return { from: `${getYear(date)}-01-01`, to: `${getYear(date)}-12-31` };
}

function addPeriods({ unit, date }, periodCount) {
  if (unit === 'week') return addDays(date, periodCount * DAYS_PER_WEEK);
  return addMonths(date, unit === 'month' ? periodCount : periodCount * MONTHS_PER_YEAR);
}

/** The matching date `offset` periods away, or null if that period has no supported date. */
export function findShiftedDate(period, offset) {
  const date = addPeriods(period, offset);
  return hasSupportedDate(getPeriodRange({ ...period, date })) ? clampDate(date) : null;
}

/** @returns {string[][]} The dates of every week that overlaps the period, in week-start order. */
export function listPeriodWeeks(period) {
  const { from, to } = getPeriodRange(period);
  const dates = listDates({
    from: getWeekRange(from, period.weekStart).from,
    to: getWeekRange(to, period.weekStart).to,
  });
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, index) =>
    dates.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
}

/** The first date of each month in the year of `date`. */
export function listMonthStarts(date) {
  const yearStart = `${getYear(date)}-01-01`;
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(yearStart, index));
}

function listPageDates({ unit, date, weekStart }) {
  if (unit === 'month') return listMonthStarts(date);
  if (unit === 'week') {
    return listPeriodWeeks({ unit: 'month', date, weekStart }).map(([firstDate]) => firstDate);
  }
  const firstYear = getYear(date) - (getYear(date) % YEARS_PER_PAGE);
  return Array.from({ length: YEARS_PER_PAGE }, (_, index) => `${firstYear + index}-01-01`).filter(
    (yearStart) => yearStart === clampDate(yearStart),
  );
}

/**
 * One page of a period picker: a month's weeks, a year's months or twelve years.
 * @returns {{ dates: string[], previousDate: string | null, nextDate: string | null }} The first
 *   supported date of each period, and a date on each adjacent page that exists.
 */
export function getPeriodPage(period) {
  const dates = listPageDates(period);

  function findAdjacentDate(offset) {
    const date = clampDate(addMonths(period.date, offset * MONTHS_PER_PAGE[period.unit]));
    const isSamePage = listPageDates({ ...period, date })[0] === dates[0];
    return isSamePage ? null : date;
  }

  return {
    dates: dates.map(clampDate),
    previousDate: findAdjacentDate(-1),
    nextDate: findAdjacentDate(1),
  };
}
