import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldFrame, Touchable, toggleValue } from '../../../../components';
import { RADII, SIZES, SPACING } from '../../../../constants';
import { useTheme } from '../../../../hooks';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const MIN_MONTH_LENGTH = 28;

function DayToggle({ label, isSelected, onPress, style }) {
  const { tones } = useTheme();
  const tone = isSelected ? 'onPrimary' : 'default';

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.cell, style]}
    >
      <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        <AppText variant={isSelected ? 'smallStrong' : 'small'} tone={tone}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/**
 * Chooses days of the month.
 *
 * @param {object} props
 * @param {number[]} props.value In ascending order.
 * @param {boolean} props.includesLastDay
 * @param {(includesLastDay: boolean) => void} props.onLastDayChange
 */
export default function MonthDayPicker({
  label,
  value,
  onChange,
  includesLastDay,
  onLastDayChange,
  error,
}) {
  const { t } = useTranslation();
  const skipsShortMonths = value.some((day) => day > MIN_MONTH_LENGTH) && !includesLastDay;

  return (
    <FieldFrame
      error={error}
      hint={skipsShortMonths ? t('plans.repeat.shortMonthHint') : undefined}
    >
      <View role="group" aria-label={label} style={styles.grid}>
        {MONTH_DAYS.map((day) => (
          <DayToggle
            key={day}
            label={String(day)}
            isSelected={value.includes(day)}
            onPress={() => onChange(toggleValue(value, day).sort((left, right) => left - right))}
            style={styles.day}
          />
        ))}
        <DayToggle
          label={t('plans.repeat.lastDay')}
          isSelected={includesLastDay}
          onPress={() => onLastDayChange(!includesLastDay)}
          style={styles.lastDay}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: {
    maxWidth: 7 * (SIZES.touchTarget + SPACING.sm),
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  cell: { padding: SPACING.xxs },
  // Seven columns, or fewer where the minimum width of a touch target takes precedence.
  day: { width: '14.28%' },
  lastDay: { flexBasis: '50%', flexGrow: 1 },
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
