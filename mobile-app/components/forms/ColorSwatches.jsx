import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PALETTE, RADII, SIZES, getTextColorOn } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import OptionGrid from './OptionGrid';

function Swatch({ color, icon, isSelected }) {
  const { colors } = useTheme();
  const Icon = isSelected ? Check : icon;

  return (
    <View style={[styles.ring, isSelected && { borderColor: colors.text }]}>
      <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.border }]}>
        {Icon && <Icon size={18} color={getTextColorOn(color)} strokeWidth={2.5} />}
      </View>
    </View>
  );
}

/**
 * Chooses one colour from a grid.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 * @param {{ value: string, label: string, color?: string, icon?: * }[]} [props.options] Defaults to
 *   PALETTE, with hex values. `color` is needed when `value` is not itself a colour.
 */
export default function ColorSwatches({ options, value, ...gridProps }) {
  const { t } = useTranslation();
  const swatches =
    options ?? PALETTE.map(({ id, color }) => ({ value: color, label: t(`colors.${id}`) }));
  const selectedSwatch = swatches.find(
    (swatch) => swatch.value.toLowerCase() === value?.toLowerCase(),
  );

  return (
    <OptionGrid
      options={swatches}
      value={selectedSwatch?.value}
      renderOption={(swatch, isSelected) => (
        <Swatch color={swatch.color ?? swatch.value} icon={swatch.icon} isSelected={isSelected} />
      )}
      {...gridProps}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
