import { addDays, getDayView, listDates } from '@plumjar/core';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressRing, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useDateFormat, useFamilyQuery, useToday } from '../../../hooks';
import { useDaySummary } from '../../plans';

function DayRing({ memberId, date, onPress }) {
  const { formatDate } = useDateFormat();
  const formatDaySummary = useDaySummary();
  const isToday = useToday() === date;
  const tally = useFamilyQuery(getDayView, { memberId, date })?.tally;
  const weekdayText = formatDate(date, 'weekday');
  const dateText = formatDate(date, 'weekdayDay');

  return (
    <Touchable
      aria-label={tally ? `${dateText}, ${formatDaySummary(tally)}` : dateText}
      onPress={onPress}
      style={styles.day}
    >
      <AppText
        variant="caption"
        tone={isToday ? 'primary' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {weekdayText}
      </AppText>
      <ProgressRing
        progress={(tally?.percent ?? 0) / 100}
        text={Number(date.slice(8))}
        isHighlighted={isToday}
      />
    </Touchable>
  );
}

/** The week at a glance. A ring scrolls the board to its day. */
export default function DayRings({ memberId, firstDate, onDatePress }) {
  return (
    <View style={styles.row}>
      {listDates({ from: firstDate, to: addDays(firstDate, 6) }).map((date) => (
        <DayRing key={date} memberId={memberId} date={date} onPress={() => onDatePress(date)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets need part of the side padding on a 320-point screen.
  row: { flexDirection: 'row', marginHorizontal: -10 },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs, borderRadius: RADII.cell },
});
