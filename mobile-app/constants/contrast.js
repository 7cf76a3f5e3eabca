// Colour arithmetic for WCAG contrast.

import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const AA_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.01;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** Returns the opaque colour that results from drawing `color` at `opacity` over `background`. */
export function blendColor(color, background, opacity) {
  const top = colord(color).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel) => top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

/**
 * Changes the lightness of `color` as little as possible to reach `minContrast`.
 *
 * @param {string} color
 * @param {string[]} backgrounds Either all light or all dark.
 * @param {number} [minContrast]
 */
export function ensureContrast(color, backgrounds, minContrast = AA_TEXT_CONTRAST) {
  const direction = colord(backgrounds[0]).isDark() ? 1 : -1;
  for (let amount = 0; amount < 1; amount += LIGHTNESS_STEP) {
    const candidate = colord(color)
      .lighten(direction * amount)
      .toHex();
    if (backgrounds.every((background) => colord(candidate).contrast(background) >= minContrast)) {
      return candidate;
    }
  }
  return getTextColorOn(backgrounds[0]);
}

/** Returns white or black, whichever meets WCAG AA on `background`. White is preferred. */
export function getTextColorOn(background) {
  return colord(WHITE).contrast(background) >= AA_TEXT_CONTRAST ? WHITE : BLACK;
}
