import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { FieldFrame, getTapPositionProps } from '../../../components';
import { RADII, SIZES } from '../../../constants';
import { useMeasuredWidth, useTheme } from '../../../hooks';

const THUMB_SIZE = 32;
const STEP = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_ACTION = { increment: STEP, decrement: -STEP };
const STEPS_BY_KEY = { ArrowRight: STEP, ArrowLeft: -STEP };

/** Chooses an integer from 0 to `max` on a track that shows `trackColors` from left to right. */
export default function GradientSlider({ label, value, max, onChange, trackColors, thumbColor }) {
  const { colors } = useTheme();
  const [width, measureProps] = useMeasuredWidth();
  const travelWidth = width - THUMB_SIZE;

  const changeValue = (nextValue) => onChange(clamp(Math.round(nextValue), 0, max));
  const handleTouch = ({ x }) => changeValue(((x - THUMB_SIZE / 2) / travelWidth) * max);

  function applyStep(step) {
    if (step) changeValue(value + step);
  }

  // A vertical drag is left to the screen's scroll view.
  const panGesture = Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(handleTouch);

  return (
    <FieldFrame label={label}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View
          accessible
          tabIndex={0}
          // iOS gives role="slider" no adjustable trait.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={value}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            applyStep(STEPS_BY_ACTION[nativeEvent.actionName])
          }
          onKeyDown={({ nativeEvent }) => applyStep(STEPS_BY_KEY[nativeEvent.key])}
          {...measureProps}
          {...getTapPositionProps(handleTouch)}
          style={styles.slider}
        >
          <LinearGradient colors={trackColors} start={[0, 0]} end={[1, 0]} style={styles.track} />
          <View
            style={[
              styles.thumb,
              {
                left: (value / max) * travelWidth,
                backgroundColor: thumbColor,
                borderColor: colors.card,
                boxShadow: `0 0 0 1.5px ${colors.outline}`,
              },
            ]}
          />
        </View>
      </GestureDetector>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  slider: {
    pointerEvents: 'box-only',
    height: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  track: { height: 20, borderRadius: 10 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
});
