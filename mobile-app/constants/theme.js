// Derives a complete, WCAG AA theme from one primary colour.

import { colord } from 'colord';
import { DEFAULT_COLOR_SCHEME } from './colorSchemes.js';
import { blendColor, ensureContrast } from './contrast.js';
import { TYPOGRAPHY } from './tokens.js';

const WHITE = '#FFFFFF';
// At the AA minimum, a saturated primary looks dim on the dark page.
const DARK_PRIMARY_CONTRAST = 5.2;

const SHARED_COLORS = {
  onHero: WHITE,
  progress: '#10B981',
  successFill: '#059669',
  onSuccessFill: WHITE,
};

function createLightColors(primaryColor) {
  const accent = ensureContrast(primaryColor, [WHITE]);
  const page = blendColor(accent, WHITE, 0.035);
  const inset = blendColor(accent, '#F9F9FB', 0.048);
  const primaryTint = blendColor(accent, WHITE, 0.11);
  const surfaces = [page, inset, primaryTint];
  return {
    page,
    card: WHITE,
    inset,
    glass: 'rgba(255, 255, 255, 0.88)',
    scrim: 'rgba(15, 7, 26, 0.5)',
    border: 'rgba(30, 20, 60, 0.06)',
    track: '#EBE9EF',
    outline: '#848CA1',
    text: '#1E293B',
    textMuted: ensureContrast('#56657C', surfaces),
    primary: ensureContrast(primaryColor, surfaces),
    primaryTint,
    onPrimary: WHITE,
    success: '#047252',
    successTint: '#E2F6F0',
    danger: '#B91C1C',
    dangerTint: '#FBE9E9',
    onDanger: WHITE,
    warning: '#92400E',
    warningTint: '#FEF3C7',
  };
}

function createDarkColors(primaryColor) {
  const page = '#0F071A';
  const card = '#1A1A2E';
  const inset = '#262643';
  const accent = ensureContrast(primaryColor, [inset], DARK_PRIMARY_CONTRAST);
  const primaryTint = blendColor(accent, card, 0.14);
  return {
    page,
    card,
    inset,
    glass: 'rgba(26, 26, 46, 0.9)',
    scrim: 'rgba(0, 0, 0, 0.65)',
    border: 'rgba(255, 255, 255, 0.12)',
    track: '#34344F',
    outline: '#7D8CA0',
    text: '#F1F5F9',
    textMuted: '#A1AFC4',
    primary: ensureContrast(accent, [primaryTint]),
    primaryTint,
    onPrimary: page,
    success: '#34D399',
    successTint: '#18343C',
    danger: '#FCA5A5',
    dangerTint: '#3F2132',
    onDanger: page,
    warning: '#FCD34D',
    warningTint: '#3D3029',
  };
}

function createGradients(primaryColor) {
  const heroStart = ensureContrast(primaryColor, [WHITE]);
  return {
    hero: [heroStart, colord(heroStart).darken(0.15).desaturate(0.14).toHex()],
    progress: [SHARED_COLORS.progress, '#34D399'],
  };
}

/** A tone pairs a text colour with the background that it is readable on. */
function createTones(colors, gradients) {
  return {
    default: { foreground: colors.text, background: colors.inset },
    muted: { foreground: colors.textMuted, background: colors.inset },
    primary: { foreground: colors.primary, background: colors.primaryTint },
    success: { foreground: colors.success, background: colors.successTint },
    danger: { foreground: colors.danger, background: colors.dangerTint },
    warning: { foreground: colors.warning, background: colors.warningTint },
    onPrimary: { foreground: colors.onPrimary, background: colors.primary },
    onDanger: { foreground: colors.onDanger, background: colors.danger },
    onHero: { foreground: colors.onHero, background: gradients.hero[1] },
  };
}

function createShadows(primaryColor) {
  const getShadowColor = (opacity) => colord(primaryColor).alpha(opacity).toRgbString();
  return {
    low: '0 1px 4px rgba(15, 7, 26, 0.12)',
    card: `0 4px 16px ${getShadowColor(0.06)}`,
    floating: `0 8px 30px ${getShadowColor(0.16)}`,
  };
}

function scaleTypography(fontScale) {
  return Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([variant, style]) => [
      variant,
      {
        ...style,
        fontSize: Math.round(style.fontSize * fontScale),
        lineHeight: Math.round(style.lineHeight * fontScale),
      },
    ]),
  );
}

/**
 * Creates the theme. Every text colour meets WCAG AA on `page`, `card`, `inset` and its own tint.
 * The values of `shadows` are for the `boxShadow` style.
 *
 * @param {{ primaryColor?: string, isDark?: boolean, fontScale?: number }} [options]
 */
export function createTheme({
  primaryColor = DEFAULT_COLOR_SCHEME.color,
  isDark = false,
  fontScale = 1,
} = {}) {
  const createColors = isDark ? createDarkColors : createLightColors;
  const colors = { ...SHARED_COLORS, ...createColors(primaryColor) };
  const gradients = createGradients(primaryColor);
  return {
    isDark,
    fontScale,
    colors,
    gradients,
    tones: createTones(colors, gradients),
    shadows: createShadows(primaryColor),
    typography: scaleTypography(fontScale),
  };
}
