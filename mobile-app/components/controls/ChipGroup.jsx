import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import FieldFrame from '../forms/FieldFrame';
import Chip from './Chip';
import { toggleValue } from './toggleValue';

/**
 * Chooses one or several options from a set of chips.
 *
 * @param {object} props
 * @param {{ value: *, label: string }[]} props.options Other fields of an option go to its Chip.
 * @param {*} props.value An array when `isMultiple` is set.
 * @param {(value: *) => void} props.onChange
 * @param {string} [props.label]
 * @param {boolean} [props.isLabelHidden] Uses `label` only as the accessible name.
 * @param {boolean} [props.isMultiple]
 * @param {boolean} [props.isScrollable] One scrolling line instead of wrapped lines.
 */
export default function ChipGroup({
  options,
  value,
  onChange,
  label,
  hint,
  error,
  isLabelHidden = false,
  isMultiple = false,
  isScrollable = false,
  style,
}) {
  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, !isScrollable && styles.wrapped]}
    >
      {options.map(({ value: optionValue, ...chipProps }) => {
        const isSelected = isMultiple ? value.includes(optionValue) : value === optionValue;
        return (
          <Chip
            key={String(optionValue)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onChange(isMultiple ? toggleValue(value, optionValue) : optionValue)}
            {...chipProps}
          />
        );
      })}
    </View>
  );

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error} style={style}>
      {isScrollable ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
});
