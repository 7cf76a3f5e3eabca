import { useTranslation } from 'react-i18next';
import { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks';
import { formatPoints, formatSignedPoints } from '../../../i18n';
import { listTickValues } from '../services/chartGeometry';
import IntervalChart from './IntervalChart';

const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_WIDTH = 24;

export default function PointsChart({ unit, intervals, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pointChanges = intervals.map(({ pointChange }) => pointChange);
  const ticks = listTickValues(pointChanges).map((value) => ({
    value,
    label: formatPoints(value),
  }));

  function renderBars(plot) {
    const barWidth = Math.min(MAX_BAR_WIDTH, plot.columnWidth * BAR_WIDTH_RATIO);
    const baseY = plot.getY(0);
    return (
      <>
        {pointChanges.map((pointChange, index) => (
          <Rect
            key={index}
            x={plot.getX(index) - barWidth / 2}
            y={Math.min(baseY, plot.getY(pointChange))}
            width={barWidth}
            height={Math.abs(plot.getY(pointChange) - baseY)}
            rx={barWidth / 5}
            fill={pointChange < 0 ? colors.danger : colors.progress}
          />
        ))}
        <Line x1={plot.left} x2={plot.right} y1={baseY} y2={baseY} stroke={colors.outline} />
      </>
    );
  }

  return (
    <IntervalChart
      title={t('statistics.pointsChart')}
      unit={unit}
      intervals={intervals}
      ticks={ticks}
      formatValue={({ pointChange }) => formatSignedPoints(pointChange)}
      renderSeries={renderBars}
      style={style}
    />
  );
}
