import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../text/AppText';
import { getProgressAccessibilityProps, toPercentage } from './progress';

const STROKE_WIDTH = 4;
const MAX_FONT_SIZE_RATIO = 0.35;
const TEXT_WIDTH_RATIO = 1.15;

/** Longer text gets a smaller font, so that "12/15" fits inside the ring. */
function getFontSize(text, ringSize) {
  return ringSize * Math.min(MAX_FONT_SIZE_RATIO, TEXT_WIDTH_RATIO / (String(text).length + 0.5));
}

/**
 * A circular progress indicator that turns green when complete.
 *
 * @param {object} props
 * @param {number} props.progress From 0 to 1.
 * @param {string|number} [props.text] Shown in the centre.
 * @param {string} [props.label] The accessible name. Without it the ring is decorative.
 * @param {number} [props.size]
 * @param {boolean} [props.isHighlighted] Tints the centre, for example to mark today.
 */
export default function ProgressRing({
  progress,
  text,
  label,
  size = 40,
  isHighlighted = false,
  style,
}) {
  const { colors } = useTheme();
  const percentage = toPercentage(progress);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH };

  return (
    <View
      style={[styles.ring, { width: size, height: size }, style]}
      {...getProgressAccessibilityProps(label, percentage)}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle
            {...circleProps}
            stroke={colors.track}
            fill={isHighlighted ? colors.primaryTint : 'none'}
          />
          {percentage > 0 && (
            <Circle
              {...circleProps}
              fill="none"
              stroke={percentage === 100 ? colors.progress : colors.primary}
              strokeDasharray={[(circumference * percentage) / 100, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {text != null && (
        <AppText
          variant="smallStrong"
          tone={isHighlighted ? 'primary' : 'default'}
          allowFontScaling={false}
          style={{ fontSize: getFontSize(text, size), lineHeight: size / 2 }}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its right edge, and the arc must start at the top.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
