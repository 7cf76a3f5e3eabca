import { StyleSheet, View } from 'react-native';
import { getTapPositionProps, playHaptic } from '../../../components';
import { RADII, SIZES } from '../../../constants';
import { useMeasuredWidth } from '../../../hooks';

const KEY_OFFSETS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const ACTION_OFFSETS = { decrement: -1, increment: 1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_OFFSETS).map((name) => ({ name }));

/**
 * Makes a whole chart one adjustable control, because a month's columns are too narrow to be
 * buttons. A tap selects the nearest item; arrow keys and screen reader gestures step through them.
 */
export default function ChartSelector({
  label,
  valueText,
  itemCount,
  selectedIndex,
  getIndexAt,
  renderChart,
  onSelect,
}) {
  const [width, measureProps] = useMeasuredWidth();

  function selectIndex(index) {
    playHaptic('selection');
    onSelect(Math.min(Math.max(index, 0), itemCount - 1));
  }

  const moveSelection = (offset) =>
    selectIndex(selectedIndex === null ? 0 : selectedIndex + offset);

  function handleKeyDown(event) {
    if (!(event.key in KEY_OFFSETS)) return;
    event.preventDefault();
    moveSelection(KEY_OFFSETS[event.key]);
  }

  const handleTap = ({ x, y }) => selectIndex(getIndexAt({ x, y, width }));

  return (
    <View
      accessible
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={selectedIndex === null ? 0 : selectedIndex + 1}
      aria-valuetext={valueText}
      tabIndex={0}
      onAccessibilityAction={({ nativeEvent }) =>
        moveSelection(ACTION_OFFSETS[nativeEvent.actionName])
      }
      onKeyDown={handleKeyDown}
      {...measureProps}
      {...getTapPositionProps(handleTap)}
      style={styles.chart}
    >
      {width > 0 && renderChart({ width, selectedIndex })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: SIZES.touchTarget, borderRadius: RADII.cell, pointerEvents: 'box-only' },
});
