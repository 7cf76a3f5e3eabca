// Three pages in a loop stand for any number of weeks: the current one and its two neighbours.
import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { SwipeArea, playHaptic } from '../../../components';
import { useLayout } from '../../../hooks';

const PAGE_INDEXES = [0, 1, 2];
const WEEK_SHIFTS = [0, 1, -1];
const SNAP_ANIMATION = { type: 'timing', duration: 220 };

/** Leaves vertical drags to the page's own scroll view. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]);
  gesture.config.touchAction = 'pan-y';
}

/**
 * @param {object} props
 * @param {number} props.weekOffset Weeks from the current one.
 * @param {(weekOffset: number) => boolean} props.onChange Returns false to refuse the week.
 * @param {(weekOffset: number) => React.ReactNode} props.renderWeek
 */
export default function WeekCarousel({ weekOffset, onChange, renderWeek }) {
  const { width, insets } = useLayout();
  const [activeIndex, setActiveIndex] = useState(0);
  // Without an explicit height, the carousel keeps each page at its first measured height.
  const [height, setHeight] = useState(undefined);
  const [isSwiping, setIsSwiping] = useState(false);
  // The neighbours mount only during a swipe, so start-up and ticks pay for one week.
  const showsNeighbors = useDeferredValue(isSwiping) && isSwiping;
  const progress = useSharedValue(0);
  const settledProgressRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen measures 0.
    if (layout.height > 0) setHeight(layout.height);
  }

  function handleSnap(pageIndex) {
    setIsSwiping(false);
    // A hard flick can pass several pages, but moves one week.
    const settledProgress = Math.round(progress.get());
    const weekShift = Math.sign(settledProgress - settledProgressRef.current);
    settledProgressRef.current = settledProgress;
    setActiveIndex(pageIndex);
    if (weekShift !== 0 && onChange(weekOffset + weekShift)) playHaptic('light');
  }

  function renderPage({ index }) {
    const weekShift = WEEK_SHIFTS.at(index - activeIndex);
    const isActive = weekShift === 0;
    return (
      <View aria-hidden={!isActive} style={styles.fill}>
        {(isActive || showsNeighbors) && renderWeek(weekOffset + weekShift)}
      </View>
    );
  }

  return (
    <SwipeArea>
      <Carousel
        loop
        data={PAGE_INDEXES}
        itemSize={width - insets.left - insets.right}
        snapMode="nearest"
        snapMomentum={0.1}
        animation={SNAP_ANIMATION}
        progress={progress}
        onConfigurePanGesture={configurePanGesture}
        onLayout={handleLayout}
        onScrollStart={() => setIsSwiping(true)}
        onSnapToItem={handleSnap}
        renderItem={renderPage}
        style={[styles.fill, { height }]}
      />
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
