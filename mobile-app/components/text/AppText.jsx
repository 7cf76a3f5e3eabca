import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FONT_FAMILY } from './fontFamily';

/**
 * Text in the theme's type scale. Other props go to Text.
 *
 * @param {object} props
 * @param {string} [props.variant] A key of `theme.typography`.
 * @param {string} [props.tone] A key of `theme.tones`.
 * @param {boolean} [props.isCentered]
 */
export default function AppText({
  variant = 'body',
  tone = 'default',
  isCentered = false,
  style,
  ...textProps
}) {
  const { tones, typography } = useTheme();

  return (
    <Text
      style={[
        styles.text,
        isCentered && styles.centered,
        typography[variant],
        { color: tones[tone].foreground },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY },
  centered: { textAlign: 'center' },
});
