// A date is a local calendar day, 'YYYY-MM-DD'. Such strings compare and sort chronologically.
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** @typedef {{ from: string, to: string }} DateRange Both ends are inclusive. */

export const MIN_DATE = '1901-01-01';
export const MAX_DATE = '2099-12-31';

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAY_COUNT = 28;

const padNumber = (number) => String(number).padStart(2, '0');

/** The instant of a wall-clock time in the current zone. Noon exists on every DST change day. */
export function toInstant(date, time = '12:00') {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

/** @param {Date | string | number} instant */
export function toLocalDate(instant) {
  const value = new Date(instant);
  return `${value.getFullYear()}-${padNumber(value.getMonth() + 1)}-${padNumber(value.getDate())}`;
}

export function isValidDate(date) {
  if (!DATE_PATTERN.test(date) || date < MIN_DATE || date > MAX_DATE) return false;
  return Number(date.slice(8)) <= SHORTEST_MONTH_DAY_COUNT || toLocalDate(toInstant(date)) === date;
}

export const addDays = (date, dayCount) => toLocalDate(addDaysToDate(toInstant(date), dayCount));

export const addMonths = (date, monthCount) =>
  toLocalDate(addMonthsToDate(toInstant(date), monthCount));

/** Negative when `to` is before `from`. */
export const countDaysBetween = (from, to) =>
  differenceInCalendarDays(toInstant(to), toInstant(from));

/** 0 is Sunday, whatever the week start. */
export const getWeekday = (date) => toInstant(date).getDay();

/** The 'YYYY-MM' of a date, or the UTC month of an ISO timestamp. */
export const getMonthKey = (dateOrTimestamp) => dateOrTimestamp.slice(0, 7);

/** @returns {DateRange} */
export function getWeekRange(date, weekStart) {
  const from = toLocalDate(startOfWeek(toInstant(date), { weekStartsOn: weekStart }));
  return { from, to: addDays(from, 6) };
}

/** @returns {DateRange} */
export function getMonthRange(date) {
  return { from: `${getMonthKey(date)}-01`, to: toLocalDate(lastDayOfMonth(toInstant(date))) };
}

/** The number of week boundaries from `from` to `to`. */
export function countWeeksBetween(from, to, weekStart) {
  return countDaysBetween(getWeekRange(from, weekStart).from, getWeekRange(to, weekStart).from) / 7;
}

export const isInRange = (date, { from, to }) => date >= from && date <= to;

/** @param {DateRange} range */
export function listDates({ from, to }) {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}
