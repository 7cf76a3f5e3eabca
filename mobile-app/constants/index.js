export { COLOR_SCHEMES, DEFAULT_COLOR_SCHEME, getSchemeColor } from './colorSchemes.js';
export { blendColor, ensureContrast, getTextColorOn } from './contrast.js';
export { AVATAR_EMOJI, GIFT_EMOJI, PLAN_EMOJI } from './emoji.js';
export { AVATAR_TINTS, PALETTE } from './palette.js';
export { createTheme } from './theme.js';
export { DURATIONS_MS, RADII, SIZES, SPACING, TYPOGRAPHY } from './tokens.js';
