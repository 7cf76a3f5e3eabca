// Intl's Chinese calendar is a day off in some years (New Year 2027), so a table is used instead.
import chineseDays from 'chinese-days';

/** @returns {{ year: number, month: number, day: number, isLeap: boolean }} */
export function lunarDate(date) {
  const { lunarYear, lunarMon, lunarDay, isLeap } = chineseDays.getLunarDate(date);
  return { year: lunarYear, month: lunarMon, day: lunarDay, isLeap };
}

/** As printed calendars show it: the month's name on its first day, otherwise the day's. */
export function getLunarLabel(date) {
  const { lunarDay, lunarDayCN, lunarMonCN, isLeap } = chineseDays.getLunarDate(date);
  if (lunarDay > 1) return lunarDayCN;
  return isLeap ? `闰${lunarMonCN}` : lunarMonCN;
}
