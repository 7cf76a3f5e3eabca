// Formats dates with date-fns, because Intl's output differs between Hermes and browsers.

import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { en: enGB, zh: zhCN };
const TIME_PATTERN = 'HH:mm';

const DATE_PATTERNS = {
  weekday: { en: 'EEE', zh: 'EEE' }, // Thu
  weekdayDay: { en: 'EEE d', zh: 'd日 EEE' }, // Thu 7
  weekdayDayMonth: { en: 'EEE d MMMM', zh: 'M月d日 EEE' }, // Thu 7 January
  full: { en: 'EEEE d MMMM', zh: 'M月d日 EEEE' }, // Thursday 7 January
  fullWithYear: { en: 'EEEE d MMMM yyyy', zh: 'yyyy年M月d日 EEEE' }, // Thursday 7 January 2027
  day: { en: 'd', zh: 'd' }, // 7
  dayMonth: { en: 'd MMM', zh: 'M月d日' }, // 7 Jan
  dayMonthYear: { en: 'd MMM yyyy', zh: 'yyyy年M月d日' }, // 7 Jan 2027
  month: { en: 'MMMM', zh: 'M月' }, // January
  monthShort: { en: 'MMM', zh: 'M月' }, // Jan
  monthNarrow: { en: 'MMMMM', zh: 'M' }, // J
  monthYear: { en: 'MMMM yyyy', zh: 'yyyy年M月' }, // January 2027
  year: { en: 'yyyy', zh: 'yyyy年' }, // 2027
};

const SAME_MONTH_RANGE_PATTERNS = {
  en: { start: 'd', end: 'd MMMM' },
  zh: { start: 'M月d日', end: 'd日' },
};

const WEEKDAY_WIDTHS = { narrow: 'narrow', short: 'abbreviated', long: 'wide' };

/**
 * Creates the date formatters of a language. A 'YYYY-MM-DD' value is a local calendar day, and an
 * ISO timestamp is shown in the device's time zone.
 *
 * @param {'en'|'zh'} language
 */
export function createDateFormat(language) {
  const locale = LOCALES[language];
  const applyPattern = (value, pattern) => format(parseISO(value), pattern, { locale });

  /** Formats a date or timestamp. `style` is a key of DATE_PATTERNS. */
  function formatDate(value, style = 'dayMonthYear') {
    return applyPattern(value, DATE_PATTERNS[style][language]);
  }

  /** "4 – 10 January" within one month, otherwise "28 Dec – 3 Jan", with years from 12 months. */
  function formatDateRange(startDate, endDate) {
    if (startDate === endDate) return formatDate(startDate, 'dayMonth');
    if (isSameMonth(parseISO(startDate), parseISO(endDate))) {
      const { start, end } = SAME_MONTH_RANGE_PATTERNS[language];
      return `${applyPattern(startDate, start)} – ${applyPattern(endDate, end)}`;
    }
    const yearCount = differenceInYears(parseISO(endDate), parseISO(startDate));
    const style = yearCount > 0 ? 'dayMonthYear' : 'dayMonth';
    return `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
  }

  /** Formats an 'HH:mm' value or a timestamp on the 24-hour clock. */
  function formatTime(value) {
    const isTimestamp = value.includes('T');
    return isTimestamp ? applyPattern(value, TIME_PATTERN) : value;
  }

  /** "7 Jan 2027, 16:05". */
  function formatDateTime(timestamp) {
    const separator = language === 'zh' ? ' ' : ', ';
    return `${formatDate(timestamp)}${separator}${formatTime(timestamp)}`;
  }

  /**
   * @param {number} weekdayIndex 0 is Sunday.
   * @param {'narrow'|'short'|'long'} [width] "M", "Mon" or "Monday".
   */
  function formatWeekday(weekdayIndex, width = 'short') {
    return locale.localize.day(weekdayIndex, { width: WEEKDAY_WIDTHS[width] });
  }

  return { formatDate, formatDateRange, formatTime, formatDateTime, formatWeekday };
}
