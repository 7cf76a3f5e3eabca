/** Converts a fraction to a percentage from 0 to 100. NaN (from 0 / 0) and null give 0. */
export function toPercentage(fraction) {
  return Math.min(Math.max(fraction || 0, 0), 1) * 100;
}

/** Returns the accessibility props of a progress indicator. Without `label` it is decorative. */
export function getProgressAccessibilityProps(label, percentage) {
  if (!label) return { 'aria-hidden': true };
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percentage),
  };
}
