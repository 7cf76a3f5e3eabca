import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import Touchable from './Touchable';

/**
 * A square button that shows only an icon. Other props go to Touchable.
 *
 * @param {object} props
 * @param {React.ElementType} props.icon A Lucide icon.
 * @param {string} props.label The accessible name.
 * @param {'card'|'tinted'|'plain'} [props.variant]
 * @param {string} [props.tone] A key of `theme.tones`.
 * @param {boolean} [props.isDisabled]
 */
export default function IconButton({
  icon: Icon,
  label,
  variant = 'card',
  tone = 'default',
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors, tones } = useTheme();

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        variant === 'card' && { backgroundColor: colors.card, borderColor: colors.border },
        variant === 'tinted' && { backgroundColor: tones[tone].background },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon size={SIZES.icon} color={tones[tone].foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  disabled: { opacity: 0.35 },
});
