import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components';
import { SPACING } from '../../../constants';
import { useActiveMember, useLayout, useSetting } from '../../../hooks';
import { MemberBar } from '../../members';
import CalendarGrid from '../components/CalendarGrid';
import CalendarOptionsButton from '../components/CalendarOptionsButton';
import PeriodNavigator from '../components/PeriodNavigator';
import PeriodSwipeArea from '../components/PeriodSwipeArea';
import PeriodUnitControl from '../components/PeriodUnitControl';
import SelectedDay from '../components/SelectedDay';
import { useSelectedDate } from '../hooks/useSelectedDate';

const CALENDAR_UNITS = ['month', 'week'];

export default function CalendarScreen() {
  const { isTablet } = useLayout();
  const [unit, setUnit] = useState('month');
  const [date, selectDate] = useSelectedDate();
  const memberId = useActiveMember().id;
  const period = { unit, date, weekStart: useSetting('weekStart') };

  return (
    <Screen hasTabBar isWide={isTablet} header={<MemberBar />}>
      <View style={[styles.stack, isTablet && styles.columns]}>
        <View style={[styles.stack, isTablet && styles.gridColumn]}>
          <PeriodNavigator period={period} onDateChange={selectDate} />
          <View style={styles.controls}>
            <PeriodUnitControl
              units={CALENDAR_UNITS}
              value={unit}
              onChange={setUnit}
              style={styles.unitControl}
            />
            <CalendarOptionsButton />
          </View>
          <PeriodSwipeArea period={period} onDateChange={selectDate}>
            <CalendarGrid memberId={memberId} period={period} onSelect={selectDate} />
          </PeriodSwipeArea>
        </View>
        <View style={isTablet && styles.dayColumn}>
          <SelectedDay memberId={memberId} date={date} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  gridColumn: { flex: 3 },
  dayColumn: { flex: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  unitControl: { flex: 1 },
});
