import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components';
import { SPACING } from '../../../constants';
import { useLayout, useTheme } from '../../../hooks';
import BreakdownChart from './BreakdownChart';
import CompletionChart from './CompletionChart';
import PointsChart from './PointsChart';

/** The four charts: one column on a phone, two on a tablet. */
export default function ChartGrid({ period, statistics }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const { tally, intervals, tagTallies, quadrantTallies } = statistics;
  const hasPlans = tally.totalCount > 0;

  if (!hasPlans && intervals.every(({ pointChange }) => pointChange === 0)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('statistics.empty.title')}
        message={t('statistics.empty.message')}
        actionLabel={t('statistics.empty.action')}
        onAction={() => navigation.navigate('NewPlan', { date: period.date })}
      />
    );
  }

  const tagRows = tagTallies.map(({ tag, ...row }) => ({
    ...row,
    id: tag?.id ?? 'untagged',
    label: tag?.name ?? t('tags.noTag'),
    color: tag?.color ?? colors.outline,
  }));
  const quadrantRows = quadrantTallies.map(({ quadrant, ...row }) => ({
    ...row,
    id: quadrant,
    label: t(`tags.quadrants.${quadrant}`),
    color: colors.primary,
  }));
  const cardStyle = isTablet && styles.tabletCard;

  return (
    <View style={[styles.grid, isTablet && styles.tabletGrid]}>
      <CompletionChart unit={period.unit} intervals={intervals} style={cardStyle} />
      {hasPlans && (
        <BreakdownChart title={t('statistics.byTag')} rows={tagRows} style={cardStyle} />
      )}
      <PointsChart unit={period.unit} intervals={intervals} style={cardStyle} />
      {hasPlans && (
        <BreakdownChart title={t('statistics.byQuadrant')} rows={quadrantRows} style={cardStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
  tabletGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  tabletCard: { flexGrow: 1, flexBasis: '45%' },
});
