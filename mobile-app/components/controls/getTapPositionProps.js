/**
 * Props that make a View report where it was tapped. Give it `pointerEvents: 'box-only'`, so that
 * the position is relative to it. Unlike a tap gesture, this works from the first frame on and has
 * no time limit.
 *
 * @param {(position: { x: number, y: number }) => void} onTap
 */
export function getTapPositionProps(onTap) {
  return {
    onStartShouldSetResponder: () => true,
    onResponderRelease: ({ nativeEvent }) =>
      onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY }),
  };
}
