import {
  getPeriodRange,
  getPlanMarkers,
  getWeekday,
  holidayOn,
  isInRange,
  isValidDate,
  listPeriodWeeks,
} from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useDateFormat, useFamilyQuery, useLayout, useSetting, useToday } from '../../../hooks';
import DayCell from './DayCell';

const EMPTY_MARKER = { planCount: 0, dotColors: [] };
// Below this window width, seven touch targets fit only if the card extends into the page padding.
const MIN_PADDED_WIDTH = 350;

/** The days of a month or week. `period.date` is the selected one. */
export default function CalendarGrid({ memberId, period, onSelect }) {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormat();
  const { width } = useLayout();
  const today = useToday();
  const holidayRegion = useSetting('holidayRegion');
  const showsLunarDates = useSetting('showsLunarDates');
  const range = getPeriodRange(period);
  const weeks = listPeriodWeeks(period);
  const dates = weeks.flat();
  const markers = useFamilyQuery(getPlanMarkers, { memberId, from: dates[0], to: dates.at(-1) });

  function renderCell(date) {
    if (!isValidDate(date)) return <View key={date} style={styles.column} />;
    return (
      <DayCell
        key={date}
        date={date}
        holiday={holidayOn(date, holidayRegion)}
        marker={markers && (markers[date] ?? EMPTY_MARKER)}
        showsLunarDate={showsLunarDates}
        isInPeriod={isInRange(date, range)}
        isSelected={date === period.date}
        isToday={date === today}
        onSelect={onSelect}
      />
    );
  }

  return (
    <Card
      role="group"
      aria-label={t('calendar.days')}
      style={[styles.card, width < MIN_PADDED_WIDTH && styles.extendedCard]}
    >
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0].map(getWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            tone="muted"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.column}
          >
            {formatWeekday(weekday)}
          </AppText>
        ))}
      </View>
      {weeks.map((weekDates) => (
        <View key={weekDates[0]} style={styles.row}>
          {weekDates.map(renderCell)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  extendedCard: {
    marginHorizontal: -SPACING.md,
    paddingHorizontal: 0,
    borderRadius: RADII.control,
  },
  row: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
