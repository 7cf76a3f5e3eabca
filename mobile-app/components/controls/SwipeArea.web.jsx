import { useRef } from 'react';

const MAX_CLICK_DISTANCE = 12;
const WRAPPER_STYLE = { display: 'contents' };

/** Swiped content follows the mouse, so the browser reports the release as a click. This drops it. */
export default function SwipeArea({ children }) {
  const startXRef = useRef(0);

  function handlePointerDown(event) {
    startXRef.current = event.clientX;
  }

  function handleClick(event) {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && Math.abs(event.clientX - startXRef.current) > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  return (
    <div
      style={WRAPPER_STYLE}
      onPointerDownCapture={handlePointerDown}
      onClickCapture={handleClick}
    >
      {children}
    </div>
  );
}
