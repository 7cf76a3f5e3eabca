import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { getProgressAccessibilityProps, toPercentage } from './progress';

const GRADIENT_START = { x: 0, y: 0.5 };
const GRADIENT_END = { x: 1, y: 0.5 };

/**
 * A horizontal progress indicator.
 *
 * @param {object} props
 * @param {number} props.progress From 0 to 1.
 * @param {string} [props.label] The accessible name. Without it the bar is decorative.
 * @param {string} [props.color] A flat fill instead of the green gradient.
 * @param {string} [props.trackColor]
 */
export default function ProgressBar({ progress, label, color, trackColor, style }) {
  const { colors, gradients } = useTheme();
  const percentage = toPercentage(progress);

  return (
    <View
      style={[styles.track, { backgroundColor: trackColor ?? colors.inset }, style]}
      {...getProgressAccessibilityProps(label, percentage)}
    >
      <LinearGradient
        colors={color ? [color, color] : gradients.progress}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={[styles.fill, { width: `${percentage}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: RADII.pill },
  fill: { height: '100%', borderRadius: RADII.pill },
});
