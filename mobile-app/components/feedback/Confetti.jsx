import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const COLORS = ['#FCD34D', '#F472B6', '#A78BFA', '#34D399', '#60A5FA', '#FB923C'];
const PARTICLE_COUNT = 36;
const DURATION_MS = 1400;
const BURST_RADIUS = 190;
const FALL_DISTANCE = 170;
// Multiples of the golden angle spread the particles evenly without random numbers.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const distance = BURST_RADIUS * Math.sqrt((index + 1) / PARTICLE_COUNT);
  return {
    color: COLORS[index % COLORS.length],
    offsetX: distance * Math.cos(index * GOLDEN_ANGLE),
    offsetY: distance * Math.sin(index * GOLDEN_ANGLE) - FALL_DISTANCE / 2,
    rotationDegrees: (index % 2 === 0 ? 1 : -1) * (240 + index * 17),
  };
});

function Particle({ progress, color, offsetX, offsetY, rotationDegrees }) {
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = 1 - (1 - time) ** 4;
    return {
      opacity: 1 - time ** 5,
      transform: [
        { translateX: offsetX * spread },
        { translateY: offsetY * spread + FALL_DISTANCE * time ** 2 },
        { rotate: `${rotationDegrees * time}deg` },
      ],
    };
  });

  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />;
}

/**
 * One burst from the centre of the parent, played on mount. Change its `key` to play it again.
 *
 * @param {object} props
 * @param {() => void} [props.onFinish]
 */
export default function Confetti({ onFinish }) {
  const isMotionReduced = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);
  const progress = useSharedValue(0);

  const handleFinish = useEffectEvent(() => {
    setIsFinished(true);
    onFinish?.();
  });

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    const timeoutId = setTimeout(() => handleFinish(), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [progress]);

  if (isMotionReduced || isFinished) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} progress={progress} {...particle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 8, height: 13, borderRadius: 3 },
});
