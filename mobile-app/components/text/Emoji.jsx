import { Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

const LINE_HEIGHT_RATIO = 1.25;

/** An emoji used as a picture. It ignores the font scale, since its container has a fixed size. */
export default function Emoji({ emoji, size }) {
  const { colors } = useTheme();

  return (
    <Text
      allowFontScaling={false}
      // Android's default text colour is translucent, which fades emoji.
      style={{
        color: colors.text,
        fontSize: size,
        lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
      }}
    >
      {emoji}
    </Text>
  );
}
