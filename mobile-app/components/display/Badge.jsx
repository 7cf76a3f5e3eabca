import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../text/AppText';

/**
 * A short status on a tinted pill.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.tone] A key of `theme.tones`.
 * @param {React.ElementType} [props.icon] A Lucide icon.
 */
export default function Badge({ label, tone = 'primary', icon: Icon, style }) {
  const { tones, typography } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }, style]}>
      {Icon && (
        <Icon size={typography.caption.fontSize} color={tones[tone].foreground} strokeWidth={2.5} />
      )}
      <AppText variant="captionStrong" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.pill,
  },
});
