import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';

const MIN_OPACITY = 0.4;
const MAX_OPACITY = 0.7;
const FADE_DURATION_MS = 600;
const REPEAT_FOREVER = -1;

/**
 * Pulsing blocks in the shape of content that is loading.
 *
 * @param {object} props
 * @param {number} [props.count] The number of stacked blocks.
 * @param {number} [props.height] The height of each block.
 * @param {number} [props.radius]
 */
export default function Skeleton({ count = 1, height = 96, radius = RADII.card, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(MIN_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MAX_OPACITY, { duration: FADE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, style, animatedStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ height, borderRadius: radius, backgroundColor: colors.track }} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
