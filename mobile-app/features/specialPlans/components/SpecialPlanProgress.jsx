import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Points, ProgressBar } from '../../../components';
import { SPACING } from '../../../constants';

/** Done and total items, the plan's points, and a bar. `variant` is the text's. */
export default function SpecialPlanProgress({ view: { specialPlan, items, doneCount }, variant }) {
  const { t } = useTranslation();

  return (
    <View style={styles.progress}>
      <View style={styles.figures}>
        <AppText variant={variant} tone="muted">
          {t('specialPlans.progress', { doneCount, count: items.length })}
        </AppText>
        <Points value={specialPlan.points} variant={variant} tone="muted" />
      </View>
      <ProgressBar progress={items.length > 0 ? doneCount / items.length : 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
