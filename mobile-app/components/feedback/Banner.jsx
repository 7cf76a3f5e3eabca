import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import Touchable from '../controls/Touchable';
import AppText from '../text/AppText';

/**
 * An inline notice. With `onAction`, the whole banner is a button.
 *
 * @param {object} props
 * @param {string} props.message
 * @param {string} [props.tone] A key of `theme.tones`.
 * @param {React.ElementType} [props.icon] A Lucide icon.
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 */
export default function Banner({
  message,
  tone = 'primary',
  icon: Icon,
  actionLabel,
  onAction,
  style,
}) {
  const { foreground, background } = useTheme().tones[tone];
  const bannerStyle = [styles.banner, { backgroundColor: background }, style];

  const content = (
    <>
      {Icon && <Icon size={SIZES.icon} color={foreground} />}
      <View style={styles.texts}>
        <AppText variant={onAction && !actionLabel ? 'smallStrong' : 'small'} tone={tone}>
          {message}
        </AppText>
        {actionLabel ? (
          <AppText variant="smallStrong" tone={tone}>
            {actionLabel}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!onAction) return <View style={bannerStyle}>{content}</View>;
  return (
    <Touchable onPress={onAction} style={bannerStyle}>
      {content}
      <ChevronRight size={SIZES.icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
