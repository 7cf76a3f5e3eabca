/**
 * Adds `step` to the number in `text` and clamps the result. Text that is not a number counts as 0.
 *
 * @param {string} text May contain full-width digits or a typographic minus sign.
 * @param {{ step: number, min: number, max: number }} options
 * @returns {string}
 */
export function stepInteger(text, { step, min, max }) {
  const asciiText = text.normalize('NFKC').replace('\u2212', '-');
  const currentValue = Math.trunc(Number(asciiText)) || 0;
  return String(Math.min(Math.max(currentValue + step, min), max));
}
