import { getPlanRef, isImportant } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckCircle, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { formatSignedPoints } from '../../../i18n';
import { usePlanToggle } from '../hooks/usePlanToggle';
import PlanMeta from './PlanMeta';

/** With a one-line title at the default text size. */
export const PLAN_ROW_HEIGHT = 53;

const POINT_TONES = { pending: 'muted', done: 'success', notDone: 'danger' };

function PlanRow({ planView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayStatus, togglePlan } = usePlanToggle(planView);
  const { plan, status, amount } = planView;
  const isOpen = displayStatus === 'pending';
  const points = status === 'pending' ? plan.points : amount;
  // The row's name replaces its text for a screen reader, so the hint carries the details.
  const details = [plan.time, t(`plans.statuses.${displayStatus}`), formatSignedPoints(points)];

  const handleOpen = () => navigation.navigate('PlanDetail', getPlanRef(plan));

  return (
    <View style={styles.row}>
      <CheckCircle label={plan.title} status={displayStatus} onPress={togglePlan} />
      <Touchable
        aria-label={t('plans.open', { title: plan.title })}
        accessibilityHint={details.filter(Boolean).join(', ')}
        onPress={handleOpen}
        style={styles.body}
      >
        <View style={styles.texts}>
          <AppText
            variant={isOpen && isImportant(plan.quadrant) ? 'bodyStrong' : 'body'}
            tone={isOpen ? 'default' : 'muted'}
          >
            {plan.emoji ? `${plan.emoji} ${plan.title}` : plan.title}
          </AppText>
          <PlanMeta planView={planView} />
        </View>
        {points !== 0 && (
          <AppText variant="smallStrong" tone={POINT_TONES[status]}>
            {formatSignedPoints(points)}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

// A query creates new views each time, so only a comparison by value spares the unchanged rows.
export default memo(PlanRow, isEqual);

const styles = StyleSheet.create({
  // The margin aligns the circle, not its larger touch target, with the card's content.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: -7 },
  body: {
    flex: 1,
    minHeight: PLAN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.cell,
  },
  texts: { flex: 1 },
});
