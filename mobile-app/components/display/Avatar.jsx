import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { AVATAR_TINTS, RADII, getTextColorOn } from '../../constants';
import AppText from '../text/AppText';
import Emoji from '../text/Emoji';

const EMOJI_SIZE_RATIO = 0.58;
const INITIAL_SIZE_RATIO = 0.44;

const getEmojiTint = (emoji) => AVATAR_TINTS[emoji.codePointAt(0) % AVATAR_TINTS.length];

function getInitial(name) {
  // Destructuring iterates by code point, so an emoji is not split.
  const [initial = ''] = name.trim();
  return initial.toUpperCase();
}

/**
 * A member's picture. It is decorative, so show or announce the name beside it.
 *
 * @param {object} props
 * @param {{ name: string, avatarType: 'emoji'|'color'|'image', avatarValue: string }} props.member
 *   `avatarValue` is an emoji, a hex colour or an image URI.
 * @param {number} [props.size]
 */
export default function Avatar({ member: { name, avatarType, avatarValue }, size = 44, style }) {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size },
        avatarType === 'emoji' && { backgroundColor: getEmojiTint(avatarValue) },
        avatarType === 'color' && { backgroundColor: avatarValue },
        style,
      ]}
    >
      {avatarType === 'emoji' && <Emoji emoji={avatarValue} size={size * EMOJI_SIZE_RATIO} />}
      {avatarType === 'image' && <Image source={avatarValue} style={StyleSheet.absoluteFill} />}
      {avatarType === 'color' && (
        <AppText
          variant="bodyStrong"
          allowFontScaling={false}
          style={{
            color: getTextColorOn(avatarValue),
            fontSize: size * INITIAL_SIZE_RATIO,
            lineHeight: size,
          }}
        >
          {getInitial(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
});
