import { getPlottedPercent } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import { useTheme, useToday } from '../../../hooks';
import { useChartFormat } from '../hooks/useChartFormat';
import IntervalChart from './IntervalChart';

const TICKS = [0, 50, 100].map((value) => ({ value, label: `${value}%` }));
const MAX_DOT_RADIUS = 4;
const SELECTED_DOT_RADIUS = 5.5;

export default function CompletionChart({ unit, intervals, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTally } = useChartFormat();
  const today = useToday();

  function renderLine(plot, selectedIndex) {
    const points = intervals.flatMap((interval, index) => {
      const percent = getPlottedPercent(interval, today);
      return percent === null ? [] : [{ index, x: plot.getX(index), y: plot.getY(percent) }];
    });
    if (points.length === 0) return null;

    const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
    const baseY = plot.getY(0);
    const areaPoints = `${points[0].x},${baseY} ${linePoints} ${points.at(-1).x},${baseY}`;
    const dotRadius = Math.min(MAX_DOT_RADIUS, plot.columnWidth / 3);
    return (
      <>
        <Polygon points={areaPoints} fill={colors.primary} fillOpacity={0.13} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map(({ index, x, y }) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === selectedIndex ? SELECTED_DOT_RADIUS : dotRadius}
            fill={colors.primary}
          />
        ))}
      </>
    );
  }

  return (
    <IntervalChart
      title={t('statistics.completionRate')}
      unit={unit}
      intervals={intervals}
      ticks={TICKS}
      formatValue={({ tally }) => formatTally(tally)}
      renderSeries={renderLine}
      style={style}
    />
  );
}
