import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colord } from 'colord';
import * as fc from 'fast-check';
import { COLOR_SCHEMES, createTheme, getSchemeColor, getTextColorOn } from './index.js';

const AA_TEXT_CONTRAST = 4.5;
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };
const TEXT_COLOR_NAMES = ['text', 'textMuted', 'primary', 'success', 'danger', 'warning'];
const SURFACE_NAMES = ['page', 'card', 'inset', 'primaryTint'];
const EXTREME_COLORS = ['#000000', '#FFFFFF', '#808080', '#FFFF00', '#00FF00', '#0000FF'];

const channelArbitrary = fc.integer({ min: 0, max: 255 });
const colorArbitrary = fc
  .record({ r: channelArbitrary, g: channelArbitrary, b: channelArbitrary })
  .map((rgb) => colord(rgb).toHex());

function assertContrast(foreground, background, description) {
  const contrast = colord(foreground).contrast(background);
  assert.ok(contrast >= AA_TEXT_CONTRAST, `${description}: contrast is ${contrast}`);
}

function assertThemeContrast(primaryColor, isDark) {
  const { colors, gradients, tones } = createTheme({ primaryColor, isDark });
  for (const text of TEXT_COLOR_NAMES) {
    for (const surface of SURFACE_NAMES) {
      assertContrast(colors[text], colors[surface], `${primaryColor}, ${text} on ${surface}`);
    }
  }
  for (const [name, { foreground, background }] of Object.entries(tones)) {
    assertContrast(foreground, background, `${primaryColor}, tone ${name}`);
  }
  for (const stop of gradients.hero) {
    assertContrast(colors.onHero, stop, `${primaryColor}, hero gradient`);
  }
}

for (const mode of ['light', 'dark']) {
  const isDark = mode === 'dark';

  test(`every scheme meets WCAG AA in ${mode} mode`, () => {
    COLOR_SCHEMES.forEach(({ color }) => assertThemeContrast(color, isDark));
  });

  test(`extreme custom colours meet WCAG AA in ${mode} mode`, () => {
    EXTREME_COLORS.forEach((color) => assertThemeContrast(color, isDark));
  });

  test(`arbitrary custom colours meet WCAG AA in ${mode} mode`, () => {
    fc.assert(
      fc.property(colorArbitrary, (color) => assertThemeContrast(color, isDark)),
      PROPERTY_OPTIONS,
    );
  });
}

test('getTextColorOn meets WCAG AA on any background', () => {
  fc.assert(
    fc.property(colorArbitrary, (color) => assertContrast(getTextColorOn(color), color, color)),
    PROPERTY_OPTIONS,
  );
});

test('the schemes give 40 distinct primary colours', () => {
  const primaryColors = COLOR_SCHEMES.map(
    ({ id }) => createTheme({ primaryColor: getSchemeColor(id) }).colors.primary,
  );
  assert.equal(new Set(primaryColors).size, 40);
});

test('a primary colour that is already readable is unchanged', () => {
  assert.equal(createTheme({ primaryColor: '#7c3aed' }).colors.primary, '#7c3aed');
});

test('fontScale scales font size and line height', () => {
  const { fontSize, lineHeight } = createTheme({ fontScale: 1.3 }).typography.body;
  assert.deepEqual({ fontSize, lineHeight }, { fontSize: 21, lineHeight: 29 });
});
