// Converts between a field's string and the native picker's Date, always in local time.

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day without a daylight saving change, so that every time of day exists.
const TIME_REFERENCE_DATE = '2025-01-15';
const NOON = '12:00';

/** Converts 'YYYY-MM-DD' (`mode` 'date') or 'HH:mm' (`mode` 'time') to a Date. */
export function parsePickerValue(value, mode) {
  return parseISO(mode === 'date' ? `${value}T${NOON}` : `${TIME_REFERENCE_DATE}T${value}`);
}

/** The inverse of parsePickerValue(). */
export function formatPickerValue(date, mode) {
  return format(date, PATTERN_BY_MODE[mode]);
}
