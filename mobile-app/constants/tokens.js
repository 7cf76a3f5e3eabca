// Design tokens that do not depend on the colour scheme. Lengths are in points.

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { cell: 10, control: 16, tile: 20, card: 24, sheet: 32, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  field: 48,
  icon: 20,
  tabBar: 64,
  tabBarClearance: 100,
  sheetMaxWidth: 560,
  contentMaxWidth: 720,
  tabletMinWidth: 768,
};

export const DURATIONS_MS = { press: 100, sheetOpen: 250, sheetClose: 200, countUp: 400 };

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '700' },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
};
