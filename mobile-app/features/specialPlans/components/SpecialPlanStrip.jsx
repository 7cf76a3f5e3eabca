import { listActiveSpecialPlanViews } from '@plumjar/core';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../constants';
import { useFamilyQuery, useLayout, useToday } from '../../../hooks';
import SpecialPlanTile from './SpecialPlanTile';

const TILE_WIDTH = 186;

/** A member's active special plans in one scrolling row, for Screen's `header`. */
export default function SpecialPlanStrip({ memberId }) {
  const { textScale } = useLayout();
  const views = useFamilyQuery(listActiveSpecialPlanViews, { memberId, today: useToday() });
  if (views.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tiles}
    >
      {views.map((view) => (
        <SpecialPlanTile
          key={view.specialPlan.id}
          view={view}
          style={[styles.tile, { width: TILE_WIDTH * textScale }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  tiles: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  // The scroll view would clip a shadow.
  tile: { flexGrow: 1, boxShadow: 'none' },
});
