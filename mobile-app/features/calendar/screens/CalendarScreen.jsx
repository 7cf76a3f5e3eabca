import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components';
import { SPACING } from '../../../constants';
import { useActiveMember, useLayout, useSetting } from '../../../hooks';
import { MemberBar } from '../../members';
import { useAddButtonDate } from '../../plans';
import CalendarGrid from '../components/CalendarGrid';
import CalendarOptionsButton from '../components/CalendarOptionsButton';
import PeriodNavigator from '../components/PeriodNavigator';
import PeriodSwipeArea from '../components/PeriodSwipeArea';
import PeriodToolbar from '../components/PeriodToolbar';
import SelectedDay from '../components/SelectedDay';
import { useDateParam } from '../hooks/useDateParam';

const CALENDAR_UNITS = ['month', 'week'];

export default function CalendarScreen() {
  const { isTablet } = useLayout();
  const [unit, setUnit] = useState('month');
  const [date, selectDate] = useDateParam('date');
  const memberId = useActiveMember().id;
  const period = { unit, date, weekStart: useSetting('weekStart') };

  useAddButtonDate(date);

  return (
    <Screen hasTabBar isWide={isTablet} header={<MemberBar />}>
      <View style={[styles.stack, isTablet && styles.columns]}>
        <View style={[styles.stack, isTablet && styles.gridColumn]}>
          <PeriodNavigator period={period} onDateChange={selectDate} />
          <PeriodToolbar
            period={period}
            units={CALENDAR_UNITS}
            onUnitChange={setUnit}
            onDateChange={selectDate}
            trailing={<CalendarOptionsButton />}
          />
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
});
