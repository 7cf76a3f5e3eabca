import { PERIOD_UNITS, getPeriodPage, getPeriodRange, isInRange } from '@plumjar/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, PeriodHeader, getCurrentItemProps } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useDateFormat } from '../../../hooks';

/**
 * Chooses any period of `period.unit`. The title switches to the next longer unit, and choosing an
 * option there switches back, so a distant date takes few presses.
 */
export default function PeriodPicker({ period, onSelect }) {
  const { formatDate, formatDateRange } = useDateFormat();
  const [pagePeriod, setPagePeriod] = useState(period);
  const { unit } = pagePeriod;
  const { dates, previousDate, nextDate } = getPeriodPage(pagePeriod);
  const shorterUnit = PERIOD_UNITS[PERIOD_UNITS.indexOf(unit) - 1];
  const longerUnit = PERIOD_UNITS[PERIOD_UNITS.indexOf(unit) + 1];

  const updatePage = (patch) => setPagePeriod({ ...pagePeriod, ...patch });

  function handleOptionPress(date) {
    if (unit === period.unit) onSelect(date);
    else updatePage({ unit: shorterUnit, date });
  }

  function formatTitle() {
    if (unit === 'year')
      return `${formatDate(dates[0], 'year')} – ${formatDate(dates.at(-1), 'year')}`;
    return formatDate(pagePeriod.date, unit === 'week' ? 'monthYear' : 'year');
  }

  function formatOption({ from, to }) {
    if (unit === 'week') return formatDateRange(from, to);
    return formatDate(from, unit === 'month' ? 'monthShort' : 'year');
  }

  function renderOption(date) {
    const range = getPeriodRange({ ...pagePeriod, date });
    const isSelected = isInRange(period.date, range);
    return (
      <View key={date} style={[styles.cell, unit === 'week' && styles.weekCell]}>
        <Chip
          label={formatOption(range)}
          isSelected={isSelected}
          onPress={() => handleOptionPress(date)}
          style={styles.option}
          {...getCurrentItemProps(isSelected)}
        />
      </View>
    );
  }

  return (
    <View style={styles.picker}>
      <PeriodHeader
        title={formatTitle()}
        titleIcon={longerUnit && ChevronDown}
        onTitlePress={longerUnit && (() => updatePage({ unit: longerUnit }))}
        onPrevious={previousDate && (() => updatePage({ date: previousDate }))}
        onNext={nextDate && (() => updatePage({ date: nextDate }))}
      />
      <View style={styles.grid}>{dates.map(renderOption)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  weekCell: { width: '100%' },
  option: { maxWidth: '100%', borderRadius: RADII.control },
});
