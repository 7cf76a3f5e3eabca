import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants';

export const BRAND_BUTTON_HEIGHT = 52;

/** A button in the colours that a provider's branding rules prescribe. `children` is its logo. */
export default function BrandButton({ label, colors, onPress, children }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      {children}
      <AppText variant="heading" isCentered style={[styles.label, { color: colors.text }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BRAND_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, fontWeight: '500' },
});
