import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import Emoji from '../text/Emoji';

const EMOJI_SIZE_RATIO = 0.56;
const RADIUS_RATIO = 1 / 3;

/**
 * A decorative emoji or image on a tinted, rounded square.
 *
 * @param {object} props
 * @param {string} [props.emoji]
 * @param {string} [props.imageUri] Shown instead of `emoji`.
 * @param {number} [props.size]
 * @param {string} [props.tone] A key of `theme.tones`.
 */
export default function EmojiTile({ emoji, imageUri, size = 48, tone = 'primary', style }) {
  const { tones } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * RADIUS_RATIO,
          backgroundColor: tones[tone].background,
        },
        style,
      ]}
    >
      {imageUri ? (
        <Image source={imageUri} style={StyleSheet.absoluteFill} />
      ) : (
        <Emoji emoji={emoji} size={size * EMOJI_SIZE_RATIO} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
