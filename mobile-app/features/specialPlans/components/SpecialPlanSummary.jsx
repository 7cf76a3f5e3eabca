import { DEFAULT_QUADRANT } from '@plumjar/core';
import { StyleSheet, View } from 'react-native';
import { AppText, EmojiTile } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormat, useLayout } from '../../../hooks';
import { QuadrantBadge, TagLabel } from '../../tags';
import DeadlineBadge from './DeadlineBadge';
import SpecialPlanProgress from './SpecialPlanProgress';

const DEFAULT_EMOJI = '🎯';

/** The content of a special plan's card, in the list and on the detail screen. */
export default function SpecialPlanSummary({ view }) {
  const { formatDateRange } = useDateFormat();
  const { isCompact } = useLayout();
  const { emoji, title, startDate, endDate, tagId, quadrant } = view.specialPlan;

  return (
    <>
      <View style={styles.header}>
        <EmojiTile emoji={emoji || DEFAULT_EMOJI} size={isCompact ? 36 : 48} />
        <View style={styles.titles}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail" tone="muted">
            {formatDateRange(startDate, endDate)}
          </AppText>
        </View>
      </View>
      <View style={styles.badges}>
        <DeadlineBadge view={view} />
        {quadrant !== DEFAULT_QUADRANT && <QuadrantBadge quadrant={quadrant} />}
        {tagId ? <TagLabel tagId={tagId} /> : null}
      </View>
      <SpecialPlanProgress view={view} variant="smallStrong" />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
