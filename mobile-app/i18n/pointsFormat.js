const MINUS_SIGN = '\u2212';

/** Formats a total: "42", "0", "−3". */
export function formatPoints(points) {
  return points < 0 ? `${MINUS_SIGN}${-points}` : String(points);
}

/** Formats a change: "+5", "0", "−3". */
export function formatSignedPoints(points) {
  return points > 0 ? `+${points}` : formatPoints(points);
}
