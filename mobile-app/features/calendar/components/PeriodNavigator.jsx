import { findShiftedDate, getPeriodRange, isInRange } from '@plumjar/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodHeader, Sheet } from '../../../components';
import { useDateFormat, useToday } from '../../../hooks';
import PeriodPicker from './PeriodPicker';

/**
 * A period's title, which opens a picker, and arrows to the adjacent periods.
 * @param {{ period: object, onDateChange: (date: string) => void }} props `period` is a Period.
 */
export default function PeriodNavigator({ period, onDateChange, style }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const { unit, date } = period;
  const range = getPeriodRange(period);
  const previousDate = findShiftedDate(period, -1);
  const nextDate = findShiftedDate(period, 1);

  function formatTitle() {
    if (unit === 'week') return formatDateRange(range.from, range.to);
    return formatDate(date, unit === 'month' ? 'monthYear' : 'year');
  }

  /** A week's title has no year, so a week outside the current year needs one. */
  function formatWeekYears() {
    const years = new Set([formatDate(range.from, 'year'), formatDate(range.to, 'year')]);
    return years.has(formatDate(today, 'year')) ? undefined : [...years].join(' – ');
  }

  function showPeriod(periodDate) {
    const hasToday = isInRange(today, getPeriodRange({ ...period, date: periodDate }));
    setIsPickerOpen(false);
    onDateChange(hasToday ? today : periodDate);
  }

  return (
    <>
      <PeriodHeader
        title={formatTitle()}
        subtitle={unit === 'week' ? formatWeekYears() : undefined}
        titleIcon={ChevronDown}
        previousLabel={t(`calendar.units.${unit}.previous`)}
        nextLabel={t(`calendar.units.${unit}.next`)}
        onTitlePress={() => setIsPickerOpen(true)}
        onPrevious={previousDate && (() => showPeriod(previousDate))}
        onNext={nextDate && (() => showPeriod(nextDate))}
        style={style}
      />
      <Sheet
        isOpen={isPickerOpen}
        title={t(`calendar.units.${unit}.choose`)}
        onClose={() => setIsPickerOpen(false)}
      >
        <PeriodPicker period={period} onSelect={showPeriod} />
      </Sheet>
    </>
  );
}
