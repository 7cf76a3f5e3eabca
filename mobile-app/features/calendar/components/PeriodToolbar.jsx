import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, SegmentedControl } from '../../../components';
import { SPACING } from '../../../constants';
import { useToday } from '../../../hooks';

/**
 * Switches a period's unit, and returns to today from any other date.
 *
 * @param {object} props
 * @param {object} props.period A Period.
 * @param {string[]} props.units Some of PERIOD_UNITS.
 * @param {React.ReactNode} [props.trailing]
 */
export default function PeriodToolbar({
  period,
  units,
  onUnitChange,
  onDateChange,
  trailing,
  style,
}) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <View style={[styles.toolbar, style]}>
      <SegmentedControl
        label={t('calendar.period')}
        options={units.map((unit) => ({ value: unit, label: t(`calendar.units.${unit}.name`) }))}
        value={period.unit}
        onChange={onUnitChange}
        style={styles.units}
      />
      {period.date !== today && (
        <IconButton
          icon={CalendarCheck}
          label={t('week.backToToday')}
          variant="tinted"
          tone="primary"
          onPress={() => onDateChange(today)}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  units: { flex: 1 },
});
