import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../text/AppText';
import Touchable from './Touchable';

const MAX_COMPACT_COLUMN_COUNT = 3;

/**
 * Chooses one of a few options. The segments wrap when their labels do not fit on one line.
 *
 * @param {object} props
 * @param {{ value: *, label: string }[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 * @param {string} [props.label] The accessible name of the group.
 * @param {'radio'|'tab'} [props.optionRole] 'tab' when the segments switch between views.
 */
export default function SegmentedControl({
  options,
  value,
  onChange,
  label,
  optionRole = 'radio',
  style,
}) {
  const { colors, shadows } = useTheme();
  const { isCompact } = useLayout();
  const isTabList = optionRole === 'tab';
  const isGrid = isCompact && options.length > MAX_COMPACT_COLUMN_COUNT;

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={optionRole}
            aria-label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length === 2 && styles.half, isGrid && styles.half]}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.card, boxShadow: shadows.low },
              ]}
            >
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                tone={isSelected ? 'primary' : 'muted'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
  segment: { flexGrow: 1, paddingVertical: SPACING.xs, borderRadius: RADII.control },
  half: { flexBasis: '45%' },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control - SPACING.xs,
  },
});
