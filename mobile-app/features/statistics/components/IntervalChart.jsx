import Svg, { G, Line, Rect } from 'react-native-svg';
import { SPACING } from '../../../constants';
import { useLayout, useTheme } from '../../../hooks';
import { useChartFormat } from '../hooks/useChartFormat';
import { createPlot } from '../services/chartGeometry';
import AxisLabel, { getAxisFontSize } from './AxisLabel';
import ChartCard from './ChartCard';

/**
 * A chart with one column for each interval. It draws the axes and the selection.
 *
 * @param {object} props
 * @param {{ value: number, label: string }[]} props.ticks Of the vertical axis, ascending.
 * @param {(interval: object) => string} props.formatValue
 * @param {(plot: object, selectedIndex: number | null) => React.ReactNode} props.renderSeries
 */
export default function IntervalChart({
  title,
  unit,
  intervals,
  ticks,
  formatValue,
  renderSeries,
  style,
}) {
  const { colors } = useTheme();
  const { formatIntervalName, formatIntervalTick } = useChartFormat();
  const fontSize = getAxisFontSize(useLayout().textScale);
  const columnLabels = intervals.map(({ date }) => formatIntervalTick(date, unit));
  const items = intervals.map((interval) => ({
    label: formatIntervalName(interval.date, unit),
    value: formatValue(interval),
  }));

  const getPlot = (width) => createPlot({ width, fontSize, ticks, columnLabels });

  function renderChart({ width, selectedIndex }) {
    const plot = getPlot(width);
    return (
      <Svg width={width} height={plot.height}>
        {selectedIndex !== null && (
          <Rect
            x={plot.getX(selectedIndex) - plot.columnWidth / 2}
            width={plot.columnWidth}
            height={plot.height}
            rx={Math.min(SPACING.sm, plot.columnWidth / 2)}
            fill={colors.primaryTint}
          />
        )}
        {ticks.map(({ value, label }) => (
          <G key={value} transform={`translate(0 ${plot.getY(value)})`}>
            <Line x1={plot.left} x2={plot.right} stroke={colors.track} />
            <AxisLabel x={0} centerY={0} textAnchor="start" text={label} />
          </G>
        ))}
        {plot.labelledIndexes.map((index) => (
          <AxisLabel
            key={index}
            x={plot.getX(index)}
            centerY={plot.labelY}
            text={columnLabels[index]}
          />
        ))}
        {renderSeries(plot, selectedIndex)}
      </Svg>
    );
  }

  return (
    <ChartCard
      title={title}
      items={items}
      getIndexAt={({ x, width }) => getPlot(width).getIndex(x)}
      renderChart={renderChart}
      style={style}
    />
  );
}
