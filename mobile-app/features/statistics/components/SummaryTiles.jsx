import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useLayout } from '../../../hooks';
import { formatSignedPoints } from '../../../i18n';

const NO_RATE = '—';

export default function SummaryTiles({ statistics: { tally, unplannedCount, pointChange } }) {
  const { t } = useTranslation();
  const { isTablet, isCompact } = useLayout();

  const tiles = [
    {
      id: 'percent',
      tone: 'primary',
      value: tally.percent === null ? NO_RATE : `${tally.percent}%`,
    },
    { id: 'done', tone: 'success', value: tally.doneCount },
    { id: 'pointChange', value: formatSignedPoints(pointChange) },
    { id: 'pending', value: tally.pendingCount },
    {
      id: 'notDone',
      tone: tally.notDoneCount > 0 ? 'danger' : 'default',
      value: tally.notDoneCount,
    },
    { id: 'unplanned', value: unplannedCount },
  ];

  function renderTile({ id, tone, value }) {
    const label = t(`statistics.tiles.${id}`);
    return (
      <Card
        key={id}
        accessible
        role="group"
        aria-label={t('statistics.labelledValue', { label, value })}
        style={[styles.tile, isCompact && styles.compactTile, isTablet && styles.tabletTile]}
      >
        <AppText variant="title" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      </Card>
    );
  }

  return <View style={styles.grid}>{tiles.map(renderTile)}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  compactTile: { flexBasis: '45%' },
  tabletTile: { flexBasis: '15%' },
});
