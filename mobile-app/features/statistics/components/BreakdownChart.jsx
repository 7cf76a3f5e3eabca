import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components';
import { SPACING } from '../../../constants';
import { useLayout, useTheme } from '../../../hooks';
import { useChartFormat } from '../hooks/useChartFormat';
import { estimateTextWidth } from '../services/chartGeometry';
import AxisLabel from './AxisLabel';
import ChartCard from './ChartCard';

const BASE_ROW_HEIGHT = 28;
const BASE_FONT_SIZE = 13;
const BAR_HEIGHT = 8;
const MIN_BAR_WIDTH = 64;
const AXIS_HEIGHT = 20;
const LABEL_WIDTH_RATIO = 0.28;
const MAX_INDENT_DEPTH = 2;

const formatCounts = ({ doneCount, totalCount }) => `${doneCount}/${totalCount}`;

/**
 * One horizontal completion bar for each row.
 * @param {{ id: string, label: string, color: string, depth?: number, tally: object }[]} props.rows
 */
export default function BreakdownChart({ title, rows, style }) {
  const { colors } = useTheme();
  const { textScale } = useLayout();
  const { formatTally } = useChartFormat();
  const rowHeight = Math.round(BASE_ROW_HEIGHT * textScale);
  const countWidths = rows.map(({ tally }) =>
    estimateTextWidth(formatCounts(tally), BASE_FONT_SIZE * textScale),
  );
  const countWidth = Math.max(...countWidths) + SPACING.sm;

  function renderRow({ id, label, color, depth = 0, tally }, barWidth, isSelected) {
    const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
    const indent = Math.min(depth, MAX_INDENT_DEPTH) * SPACING.md;
    return (
      <View
        key={id}
        style={[
          styles.row,
          { height: rowHeight },
          isSelected && { backgroundColor: colors.primaryTint },
        ]}
      >
        <AppText
          variant="detail"
          tone={depth > 0 ? 'muted' : 'default'}
          numberOfLines={1}
          style={[styles.label, { paddingLeft: indent }]}
        >
          {label}
        </AppText>
        <Svg width={barWidth} height={BAR_HEIGHT}>
          <Rect {...barProps} width={barWidth} fill={colors.track} />
          <Rect {...barProps} width={(barWidth * tally.percent) / 100} fill={color} />
        </Svg>
        <AppText variant="detail" tone="muted" style={[styles.counts, { width: countWidth }]}>
          {formatCounts(tally)}
        </AppText>
      </View>
    );
  }

  function renderChart({ width, selectedIndex }) {
    const labelWidth = width * LABEL_WIDTH_RATIO * textScale;
    const barWidth = Math.max(MIN_BAR_WIDTH, width - labelWidth - countWidth);
    return (
      <>
        {rows.map((row, index) => renderRow(row, barWidth, index === selectedIndex))}
        <Svg width={width} height={AXIS_HEIGHT}>
          {[0, 100].map((percent) => (
            <AxisLabel
              key={percent}
              x={width - countWidth - barWidth * (1 - percent / 100)}
              centerY={AXIS_HEIGHT / 2}
              textAnchor={percent === 0 ? 'start' : 'end'}
              text={`${percent}%`}
            />
          ))}
        </Svg>
      </>
    );
  }

  return (
    <ChartCard
      title={title}
      items={rows.map(({ label, tally }) => ({ label, value: formatTally(tally) }))}
      getIndexAt={({ y }) => Math.floor(y / rowHeight)}
      renderChart={renderChart}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: SPACING.sm,
  },
  label: { flex: 1, paddingRight: SPACING.sm },
  counts: { textAlign: 'right' },
});
