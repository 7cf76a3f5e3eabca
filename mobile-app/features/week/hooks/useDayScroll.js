import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Scrolls a week's page to a day: to `initialDate` once it is laid out, and later on request. */
export function useDayScroll(initialDate) {
  const isMotionReduced = useReducedMotion();
  const [isPositioned, setIsPositioned] = useState(false);
  const scrollRef = useRef(null);
  const cellsRef = useRef(new Map());

  // The cell is measured each time, because a browser reports no layout when a cell only moves.
  function scrollToDate(date) {
    cellsRef.current
      .get(date)
      ?.measure((x, y) => scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }));
  }

  function handleInitialLayout({ nativeEvent: { layout } }) {
    // A hidden screen measures 0.
    if (isPositioned || layout.height === 0) return;
    scrollRef.current?.scrollTo({ y: layout.y, animated: false });
    setIsPositioned(true);
  }

  /** For the view that holds a day, which must be a direct child of the scroll view. */
  function getCellProps(date) {
    return {
      collapsable: false,
      onLayout: date === initialDate ? handleInitialLayout : undefined,
      ref(cell) {
        cellsRef.current.set(date, cell);
      },
    };
  }

  return { isPositioned, scrollRef, scrollToDate, getCellProps };
}
