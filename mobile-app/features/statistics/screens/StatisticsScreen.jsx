import { PERIOD_UNITS, getStatistics, isFeatureAvailable } from '@plumjar/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, Skeleton } from '../../../components';
import { SPACING } from '../../../constants';
import { useActiveMember, useFamilyQuery, useIsPlus, useLayout, useSetting } from '../../../hooks';
import { PeriodNavigator, PeriodToolbar, useDateParam } from '../../calendar';
import { MemberBar } from '../../members';
import ChartGrid from '../components/ChartGrid';
import LockedCharts from '../components/LockedCharts';
import SummaryTiles from '../components/SummaryTiles';

export default function StatisticsScreen() {
  const { isTablet } = useLayout();
  const [unit, setUnit] = useState('week');
  // Not `date`: the tab bar's Add button would backdate a new plan to the period on screen.
  const [date, selectDate] = useDateParam('periodDate');
  const memberId = useActiveMember().id;
  const period = { unit, date, weekStart: useSetting('weekStart') };
  const statistics = useFamilyQuery(getStatistics, { memberId, period });
  const hasCharts = isFeatureAvailable(useIsPlus(), 'charts');

  function renderStatistics() {
    if (!statistics) return <Skeleton count={3} height={140} />;
    // A new key clears the charts' selections, which belong to the previous data.
    const chartKey = JSON.stringify({ memberId, period });
    return (
      <>
        <SummaryTiles statistics={statistics} />
        {hasCharts ? (
          <ChartGrid key={chartKey} period={period} statistics={statistics} />
        ) : (
          <LockedCharts />
        )}
      </>
    );
  }

  return (
    <Screen hasTabBar isWide={isTablet} header={<MemberBar />}>
      <View style={[styles.controls, isTablet && styles.row]}>
        <PeriodToolbar
          period={period}
          units={PERIOD_UNITS}
          onUnitChange={setUnit}
          onDateChange={selectDate}
          style={isTablet && styles.column}
        />
        <PeriodNavigator
          period={period}
          onDateChange={selectDate}
          style={isTablet && styles.column}
        />
      </View>
      {renderStatistics()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
