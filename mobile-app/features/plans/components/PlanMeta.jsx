import { DEFAULT_QUADRANT } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge } from '../../../components';
import { SPACING } from '../../../constants';
import { QuadrantBadge, TagLabel } from '../../tags';

/** The line under a plan's title. The default quadrant has no badge, so that the others stand out. */
export default function PlanMeta({ planView: { plan, status, isWaiting, isSkipped, isExcused } }) {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      {plan.time ? (
        <AppText variant="caption" tone="muted">
          {plan.time}
        </AppText>
      ) : null}
      {plan.tagId ? <TagLabel tagId={plan.tagId} /> : null}
      {plan.quadrant !== DEFAULT_QUADRANT && <QuadrantBadge quadrant={plan.quadrant} />}
      {status === 'notDone' && <Badge tone="danger" label={t('plans.statuses.notDone')} />}
      {isWaiting && <Badge tone="warning" label={t('plans.statuses.waiting')} />}
      {isExcused && (
        <Badge
          tone="muted"
          label={isSkipped ? t('plans.statuses.skipped') : t('plans.statuses.excused')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.xxs,
  },
});
