/** Wraps swipeable content. On a phone, a gesture already cancels the press under it. */
export default function SwipeArea({ children }) {
  return children;
}
