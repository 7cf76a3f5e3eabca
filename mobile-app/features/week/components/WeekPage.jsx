import { addDays, groupBy, isInRange, listDates, listPlanViews } from '@plumjar/core';
import { memo, useDeferredValue, useImperativeHandle } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components';
import { SPACING } from '../../../constants';
import { useFamilyQuery, useLayout, useToday } from '../../../hooks';
import { DayCard, EndingSeriesBanner, PLAN_ROW_HEIGHT } from '../../plans';
import { SpecialPlanSection } from '../../specialPlans';
import { TemplateOffer } from '../../templates';
import { useDayScroll } from '../hooks/useDayScroll';
import { listOpeningDates } from '../services/listOpeningDates';

const MIN_COLUMN_WIDTH = 270;
const MAX_COLUMN_COUNT = 4;
const CELL_PADDING = SPACING.md / 2;
// Keeps today in place while the placeholders above it become rows of slightly different heights.
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

function countPlansByDay(snapshot, filter) {
  const viewsByDate = groupBy(listPlanViews(snapshot, filter), ({ plan }) => plan.date);
  return listDates(filter).map((date) => ({ date, planCount: viewsByDate.get(date)?.length ?? 0 }));
}

const renderPlaceholder = (planViews) => (
  <View style={{ height: planViews.length * PLAN_ROW_HEIGHT }} />
);

/**
 * One member's week: a column of day cards on a phone, a grid on a tablet. The rows outside the
 * window render in the background, once the page is the active one and has scrolled to today.
 */
function WeekPage({ ref, memberId, firstDate, isActive, showsSpecialPlans }) {
  const { width, height, textScale, isTablet, tabBarClearance } = useLayout();
  const today = useToday();
  const range = { from: firstDate, to: addDays(firstDate, 6) };
  const initialDate = isInRange(today, range) ? today : firstDate;
  const { isPositioned, scrollRef, scrollToDate, getCellProps } = useDayScroll(initialDate);
  const rendersAllRows = useDeferredValue(isActive && isPositioned) || isTablet;
  const days = useFamilyQuery(countPlansByDay, { memberId, ...range });

  useImperativeHandle(ref, () => ({ scrollToDate }));

  if (!days) return <Skeleton count={3} height={180} style={styles.skeleton} />;

  const fittingColumnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * textScale)));
  const columnCount = isTablet ? Math.min(MAX_COLUMN_COUNT, fittingColumnCount) : 1;
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];
  const openingDates = listOpeningDates(days, initialDate, height / PLAN_ROW_HEIGHT);
  const isEmpty = days.every(({ planCount }) => planCount === 0);

  return (
    <>
      {/* Outside the scroll view, which opens on today rather than at its top. */}
      {isEmpty && <TemplateOffer startDate={firstDate} style={styles.offer} />}
      <ScrollView
        ref={scrollRef}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        style={styles.scroller}
        contentContainerStyle={[styles.grid, { paddingBottom: tabBarClearance }]}
      >
        {days.map(({ date }) => (
          <View key={date} style={cellStyle} {...getCellProps(date)}>
            <DayCard
              memberId={memberId}
              date={date}
              renderPlans={
                rendersAllRows || openingDates.includes(date) ? undefined : renderPlaceholder
              }
              style={styles.card}
            />
            {date === today && <EndingSeriesBanner memberId={memberId} />}
          </View>
        ))}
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
  cell: { gap: SPACING.md, padding: CELL_PADDING },
  card: { flexGrow: 1 },
});
