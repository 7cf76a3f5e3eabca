import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Scrolls a week's page to a day: to `initialDate` once it is laid out, and later on request. */
export function useDayScroll(initialDate) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());

  function scrollToDate(date, animated = !isMotionReduced) {
    const y = offsetsRef.current.get(date);
    if (y !== undefined) scrollRef.current?.scrollTo({ y, animated });
  }

  function handleDayLayout(date, { y }) {
    const isFirstLayout = !offsetsRef.current.has(date);
    offsetsRef.current.set(date, y);
    if (isFirstLayout && date === initialDate) scrollToDate(date, false);
  }

  return { scrollRef, scrollToDate, handleDayLayout };
}
