import { findShiftedDate } from '@plumjar/core';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SwipeArea, playHaptic } from '../../../components';

const DIRECTION_THRESHOLD = 16;
const MIN_SWIPE_DISTANCE = 48;

/** A horizontal swipe over the children moves to the previous or the next period. */
export default function PeriodSwipeArea({ period, onDateChange, children }) {
  function handleSwipeEnd({ translationX }, isSuccessful) {
    if (!isSuccessful || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
    const date = findShiftedDate(period, translationX < 0 ? 1 : -1);
    if (!date) return;
    playHaptic('light');
    onDateChange(date);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onEnd(handleSwipeEnd);

  return (
    <SwipeArea>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </SwipeArea>
  );
}
