export { COLOR_SCHEMES, getSchemeColor } from './colorSchemes.js';
export { getTextColorOn } from './contrast.js';
export { AVATAR_EMOJI, GIFT_EMOJI, PLAN_EMOJI } from './emoji.js';
export { AVATAR_TINTS, PALETTE } from './palette.js';
export { createTheme } from './theme.js';
export { DURATIONS_MS, RADII, SIZES, SPACING, TYPOGRAPHY } from './tokens.js';
