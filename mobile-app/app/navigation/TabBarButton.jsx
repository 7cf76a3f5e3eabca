import { StyleSheet } from 'react-native';
import { AppText, Touchable, getCurrentItemProps } from '../../components';
import { RADII, SIZES, SPACING } from '../../constants';
import { useTheme } from '../../hooks';

export default function TabBarButton({
  icon: Icon,
  label,
  isSelected = false,
  haptic = 'selection',
  onPress,
}) {
  const { colors, tones } = useTheme();
  const tone = isSelected ? 'primary' : 'muted';

  return (
    <Touchable
      aria-label={label}
      {...getCurrentItemProps(isSelected)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      haptic={haptic}
      onPress={onPress}
      style={[styles.button, isSelected && { backgroundColor: colors.primaryTint }]}
    >
      <Icon size={SIZES.icon} color={tones[tone].foreground} />
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADII.pill,
  },
  // As in the system's tab bars, the size is fixed so that five labels always fit.
  label: { fontSize: 12, lineHeight: 16 },
});
