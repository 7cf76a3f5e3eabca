import { parseTypedInteger } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { useDateFormat, useSetting } from '../../../hooks';

const DAYS_PER_WEEK = 7;
const INTERVAL_KINDS = ['daily', 'weekdays'];

/** Returns formatters for a repeat rule or its draft. */
export function useRepeatFormat() {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormat();
  const weekStart = useSetting('weekStart');

  const getWeekdayOffset = (weekday) => (weekday - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;

  function listDayNames({ kind, weekdays, monthDays, includesLastDay }) {
    if (kind === 'weekdays') {
      return [...weekdays]
        .sort((left, right) => getWeekdayOffset(left) - getWeekdayOffset(right))
        .map((weekday) => formatWeekday(weekday));
    }
    if (kind !== 'monthDays') return [];
    const dayNames = monthDays.map((day) => t('plans.repeat.monthDay', { day }));
    return includesLastDay ? [...dayNames, t('plans.repeat.lastDay')] : dayNames;
  }

  /** "Every 2 weeks". */
  function formatFrequency(rule) {
    const interval = parseTypedInteger(rule.interval);
    return interval > 1 && INTERVAL_KINDS.includes(rule.kind)
      ? t(`plans.repeat.intervalFrequencies.${rule.kind}`, { interval })
      : t(`plans.repeat.frequencies.${rule.kind}`);
  }

  /** "Every 2 weeks · Mon, Wed". */
  function formatRule(rule) {
    const dayNames = listDayNames(rule).join(t('plans.listSeparator'));
    const turnText = rule.turn && t(`plans.turns.descriptions.${rule.turn.unit}`);
    return [formatFrequency(rule), dayNames, turnText].filter(Boolean).join(' · ');
  }

  return { formatFrequency, formatRule };
}
