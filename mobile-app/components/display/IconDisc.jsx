import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import Emoji from '../text/Emoji';

const ICON_SIZE_RATIO = 0.46;

/**
 * A decorative icon or emoji on a tinted circle.
 *
 * @param {object} props
 * @param {React.ElementType} [props.icon] A Lucide icon.
 * @param {string} [props.emoji] Shown instead of `icon`.
 * @param {number} [props.size]
 * @param {string} [props.tone] A key of `theme.tones`.
 */
export default function IconDisc({ icon: Icon, emoji, size = 64, tone = 'primary', style }) {
  const { foreground, background } = useTheme().tones[tone];
  const iconSize = Math.round(size * ICON_SIZE_RATIO);

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: background }, style]}
    >
      {emoji ? (
        <Emoji emoji={emoji} size={iconSize} />
      ) : (
        <Icon size={iconSize} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
