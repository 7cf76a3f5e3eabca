import { listActiveSpecialPlanViews } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../../components';
import { SPACING } from '../../../constants';
import { useFamilyQuery, useToday } from '../../../hooks';
import SpecialPlanTile from './SpecialPlanTile';

/** A member's active special plans in a column under a heading. */
export default function SpecialPlanSection({ memberId, style }) {
  const { t } = useTranslation();
  const views = useFamilyQuery(listActiveSpecialPlanViews, { memberId, today: useToday() });
  if (views.length === 0) return null;

  return (
    <View style={[styles.section, style]}>
      <SectionTitle title={t('routes.SpecialPlans')} />
      {views.map((view) => (
        <SpecialPlanTile key={view.specialPlan.id} view={view} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
