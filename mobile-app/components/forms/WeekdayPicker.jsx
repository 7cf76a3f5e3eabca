import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { toggleValue } from '../controls/toggleValue';
import Touchable from '../controls/Touchable';
import AppText from '../text/AppText';
import FieldFrame from './FieldFrame';

const DAYS_PER_WEEK = 7;
// Seven touch targets, plus the padding and border of a Screen and a Card.
const SINGLE_ROW_MIN_WINDOW_WIDTH = 374;

function WeekdayToggle({ weekday, isSelected, onPress }) {
  const { tones } = useTheme();
  const { formatWeekday } = useDateFormat();
  const tone = isSelected ? 'onPrimary' : 'default';
  const name = formatWeekday(weekday, 'long');
  const initial = formatWeekday(weekday, 'narrow');

  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.day, { backgroundColor: tones[tone].background }]}
    >
      <AppText variant={isSelected ? 'smallStrong' : 'small'} tone={tone}>
        {initial}
      </AppText>
    </Touchable>
  );
}

/**
 * Chooses days of the week.
 *
 * @param {object} props
 * @param {number[]} props.value Weekday indexes in ascending order; 0 is Sunday.
 * @param {(weekdays: number[]) => void} props.onChange
 * @param {0|1} [props.weekStart]
 * @param {string} [props.label] The accessible name of the group.
 */
export default function WeekdayPicker({ value, onChange, weekStart = 1, label, error, style }) {
  const { width } = useLayout();
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (weekStart + index) % DAYS_PER_WEEK,
  );

  return (
    <FieldFrame error={error} style={style}>
      <View
        role="group"
        aria-label={label}
        style={width >= SINGLE_ROW_MIN_WINDOW_WIDTH ? styles.singleRow : styles.twoRows}
      >
        {weekdays.map((weekday) => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleValue(value, weekday).sort((a, b) => a - b))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  singleRow: {
    maxWidth: DAYS_PER_WEEK * (SIZES.touchTarget + SPACING.sm),
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  twoRows: {
    maxWidth: 5 * (SIZES.touchTarget + SPACING.sm),
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
