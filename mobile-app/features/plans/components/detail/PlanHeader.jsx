import { DEFAULT_QUADRANT, getDisplayStatus } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, EmojiTile } from '../../../../components';
import { SPACING } from '../../../../constants';
import { useLayout } from '../../../../hooks';
import { QuadrantBadge, TagLabel } from '../../../tags';

const STATUS_TONES = {
  pending: 'muted',
  done: 'success',
  notDone: 'danger',
  waiting: 'warning',
  excused: 'muted',
  skipped: 'muted',
};

export default function PlanHeader({ planView }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { plan, isSkipped } = planView;
  const status = isSkipped ? 'skipped' : getDisplayStatus(planView);

  return (
    <View style={[styles.header, !isCompact && styles.row]}>
      {plan.emoji ? <EmojiTile emoji={plan.emoji} size={56} /> : null}
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="title">
          {plan.title}
        </AppText>
        <View style={styles.badges}>
          <Badge tone={STATUS_TONES[status]} label={t(`plans.statuses.${status}`)} />
          {plan.quadrant !== DEFAULT_QUADRANT && <QuadrantBadge quadrant={plan.quadrant} />}
          {plan.tagId ? <TagLabel tagId={plan.tagId} variant="detail" /> : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
