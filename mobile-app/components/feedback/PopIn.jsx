import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** Briefly enlarges its children on mount. Reanimated skips this when motion is reduced. */
export default function PopIn({ style, children }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSequence(withTiming(1.3, { duration: 110 }), withTiming(1, { duration: 160 })));
  }, [scale]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
