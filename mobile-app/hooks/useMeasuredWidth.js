import { useLayoutEffect, useRef, useState } from 'react';

/**
 * Measures a view before its first paint, so that content which depends on the width never shifts.
 * @returns {[number, object]} The width, and the props to spread on the view.
 */
export function useMeasuredWidth() {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);

  useLayoutEffect(() => {
    setWidth(ref.current.getBoundingClientRect().width);
  }, []);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen measures 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, { ref, onLayout: handleLayout }];
}
