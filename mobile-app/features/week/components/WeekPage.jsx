import { addDays, isInRange, listDates, listPlanViews } from '@plumjar/core';
import { memo, useImperativeHandle } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components';
import { SPACING } from '../../../constants';
import { useFamilyQuery, useLayout, useToday } from '../../../hooks';
import { DayCard, EndingSeriesBanner } from '../../plans';
import { SpecialPlanSection } from '../../specialPlans';
import { TemplateOffer } from '../../templates';
import { useDayScroll } from '../hooks/useDayScroll';

const MIN_COLUMN_WIDTH = 270;
const MAX_COLUMN_COUNT = 4;
const CELL_PADDING = SPACING.md / 2;

const hasPlansInRange = (snapshot, filter) => listPlanViews(snapshot, filter).length > 0;

/** One member's week: a column of day cards on a phone, a grid on a tablet. */
function WeekPage({ ref, memberId, firstDate, initialDate, showsSpecialPlans }) {
  const { width, textScale, isTablet, tabBarClearance } = useLayout();
  const { scrollRef, scrollToDate, handleDayLayout } = useDayScroll(initialDate);
  const range = { from: firstDate, to: addDays(firstDate, 6) };
  const isCurrentWeek = isInRange(useToday(), range);
  const hasPlans = useFamilyQuery(hasPlansInRange, { memberId, ...range });

  useImperativeHandle(ref, () => ({ scrollToDate }));

  // The cards must have their final heights before the page scrolls to today.
  if (hasPlans === undefined) return <Skeleton count={3} height={180} style={styles.skeleton} />;

  const fittingColumnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * textScale)));
  const columnCount = isTablet ? Math.min(MAX_COLUMN_COUNT, fittingColumnCount) : 1;
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];

  return (
    <>
      {/* Outside the scroll view, which opens on today rather than at its top. */}
      {!hasPlans && <TemplateOffer startDate={firstDate} style={styles.offer} />}
      <ScrollView
        ref={scrollRef}
        style={styles.scroller}
        contentContainerStyle={[styles.grid, { paddingBottom: tabBarClearance }]}
      >
        {listDates(range).map((date) => (
          <View
            key={date}
            style={cellStyle}
            onLayout={({ nativeEvent }) => handleDayLayout(date, nativeEvent.layout)}
          >
            <DayCard memberId={memberId} date={date} style={styles.card} />
          </View>
        ))}
        {isCurrentWeek && <EndingSeriesBanner memberId={memberId} style={styles.footer} />}
        {showsSpecialPlans && <SpecialPlanSection memberId={memberId} style={cellStyle} />}
      </ScrollView>
    </>
  );
}

export default memo(WeekPage);

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SPACING.lg, paddingTop: CELL_PADDING },
  offer: { marginHorizontal: SPACING.lg, marginVertical: CELL_PADDING },
  scroller: { flex: 1, ...Platform.select({ web: { touchAction: 'pan-y' } }) },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  card: { flexGrow: 1 },
  footer: { width: '100%', padding: CELL_PADDING },
});
