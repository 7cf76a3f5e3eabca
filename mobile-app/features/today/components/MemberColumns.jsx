import { groupBy } from '@plumjar/core';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants';
import { useLayout } from '../../../hooks';
import MemberDayCard from './MemberDayCard';

const MIN_COLUMN_WIDTH = 290;

/** Distributes the members' cards over as many columns as fit: one on a phone. */
export default function MemberColumns({ days }) {
  const { width, textScale } = useLayout();
  const maxColumnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * textScale)));
  const daysByColumn = groupBy(days, (day) => days.indexOf(day) % maxColumnCount);

  return (
    <View style={styles.columns}>
      {Array.from(daysByColumn, ([columnIndex, columnDays]) => (
        <View key={columnIndex} style={styles.column}>
          {columnDays.map((day) => (
            <MemberDayCard key={`${day.member.id} ${day.date}`} day={day} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, gap: SPACING.md },
});
