import { parseTypedInteger } from '@plumjar/core';

/**
 * Adds `step` to the number in `text` and clamps the result. Text that is not a number counts as 0.
 *
 * @param {string} text May contain full-width digits or a typographic minus sign.
 * @param {{ step: number, min: number, max: number }} options
 * @returns {string}
 */
export function stepInteger(text, { step, min, max }) {
  const currentValue = parseTypedInteger(text) || 0;
  return String(Math.min(Math.max(currentValue + step, min), max));
}
