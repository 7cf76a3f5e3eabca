import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../text/AppText';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { tone: 'onPrimary', isFilled: true },
  secondary: { tone: 'primary', isFilled: true },
  neutral: { tone: 'muted', isFilled: true },
  danger: { tone: 'danger', isFilled: true },
  dangerSolid: { tone: 'onDanger', isFilled: true },
  text: { tone: 'primary', isFilled: false },
};

/**
 * A labelled button. Other props go to Touchable.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {'primary'|'secondary'|'neutral'|'danger'|'dangerSolid'|'text'} [props.variant]
 * @param {'medium'|'large'} [props.size]
 * @param {React.ElementType} [props.icon] A Lucide icon.
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 */
export default function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { tones } = useTheme();
  const tone = isDisabled ? 'muted' : VARIANTS[variant].tone;
  const { foreground, background } = tones[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        size === 'large' && styles.large,
        VARIANTS[variant].isFilled && { backgroundColor: background },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {!isBusy && Icon && <Icon size={SIZES.icon} color={foreground} />}
      <AppText variant="button" tone={tone} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  large: { minHeight: 52 },
  label: { flexShrink: 1 },
});
