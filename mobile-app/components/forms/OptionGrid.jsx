import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../constants';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import Touchable from '../controls/Touchable';
import FieldFrame from './FieldFrame';

// The emoji sets and the palette come in multiples of 12, so these counts fill every row.
const COLUMN_COUNTS = [12, 6, 4];
const MIN_COLUMN_COUNT = 3;

/**
 * A radio group of pictures in equal columns, shared by EmojiGrid and ColorSwatches.
 *
 * @param {object} props
 * @param {{ value: string, label: string }[]} props.options
 * @param {(option: object, isSelected: boolean) => React.ReactNode} props.renderOption
 */
export default function OptionGrid({
  options,
  renderOption,
  value,
  onChange,
  label,
  isLabelHidden = false,
  error,
  style,
}) {
  const [width, measureProps] = useMeasuredWidth();
  const columnCount =
    COLUMN_COUNTS.find((count) => count * SIZES.touchTarget <= width) ?? MIN_COLUMN_COUNT;

  // Rounded down, because a row whose widths add up to over 100% wraps.
  const cellWidth = `${Math.floor(1000 / columnCount) / 10}%`;

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} error={error} style={style}>
      <View role="radiogroup" aria-label={label} {...measureProps} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width: cellWidth }]}
          >
            {renderOption(option, option.value === value)}
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
});
