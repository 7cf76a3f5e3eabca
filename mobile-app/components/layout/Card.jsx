import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import Touchable from '../controls/Touchable';

/**
 * A rounded surface. Other props go to View, or to Touchable when `onPress` is set.
 *
 * @param {object} props
 * @param {boolean} [props.isHighlighted] Outlines the card in the primary colour.
 * @param {boolean} [props.isList] Reduces the vertical padding, for rows that have their own.
 * @param {() => void} [props.onPress]
 */
export default function Card({
  isHighlighted = false,
  isList = false,
  onPress,
  style,
  ...viewProps
}) {
  const { colors, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    isHighlighted && styles.highlighted,
    isList && styles.list,
    {
      backgroundColor: colors.card,
      borderColor: isHighlighted ? colors.primary : colors.border,
      boxShadow: shadows.card,
    },
    style,
  ];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card },
  // The padding shrinks by the extra border width, so the content does not move.
  highlighted: { padding: SPACING.lg - 1, borderWidth: 2 },
  list: { gap: 0, paddingVertical: SPACING.xs },
});
