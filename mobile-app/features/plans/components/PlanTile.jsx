import { getPlanRef } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckTile, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useLayout } from '../../../hooks';
import { usePlanToggle } from '../hooks/usePlanToggle';

const DEFAULT_EMOJI = '⭐';
const TILE_SIZE = 72;
const MAX_TILE_SIZE = 108;

/** A plan as a large picture. The picture ticks the plan, and its caption opens it. */
function PlanTile({ planView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { textScale } = useLayout();
  const { displayStatus, togglePlan } = usePlanToggle(planView);
  const { plan } = planView;
  const size = Math.min(MAX_TILE_SIZE, TILE_SIZE * Math.max(1, textScale));

  const handleOpen = () => navigation.navigate('PlanDetail', getPlanRef(plan));

  return (
    <View style={{ width: size }}>
      <CheckTile
        label={plan.title}
        emoji={plan.emoji || DEFAULT_EMOJI}
        status={displayStatus}
        size={size}
        onPress={togglePlan}
      />
      <Touchable
        aria-label={t('plans.open', { title: plan.title })}
        onPress={handleOpen}
        style={styles.caption}
      >
        <AppText variant="caption" tone="muted" isCentered numberOfLines={2}>
          {plan.title}
        </AppText>
      </Touchable>
    </View>
  );
}

export default memo(PlanTile, isEqual);

const styles = StyleSheet.create({
  caption: { marginHorizontal: -SPACING.xs, paddingTop: SPACING.xs, borderRadius: RADII.cell },
});
