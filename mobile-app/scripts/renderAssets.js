// Renders every PNG in assets/ from assets/icon.svg: `npm run assets -w mobile-app`.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../../e2e/support/chromium.js';
import { createTheme } from '../constants/index.js';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../assets');
const ICON_SVG = await readFile(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
const { colors, gradients } = createTheme();

const BASE_CSS = 'body { margin: 0; overflow: hidden } body > svg { display: block }';
const ROUNDED_CSS = 'svg { border-radius: 22% }';
const JAR_ONLY_CSS = '#background { display: none }';
// Android masks an adaptive icon, and guarantees only a central circle of 66/108 of its width.
const ADAPTIVE_CSS = `${JAR_ONLY_CSS} svg { scale: 0.72 }`;
// Android tints these images and reads only their alpha channel, so the plums must not touch.
const SILHOUETTE_CSS = '#jar path { fill: none; stroke-width: 5 } circle { fill: #FFF; r: 7.5px }';

// The widget previews have bars in place of text, so that one image serves every language.
const drawBar = (x, y, width, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="10" rx="5" fill="${fill}" />`;

const drawIcon = (x, y, size) =>
  `<svg x="${x}" y="${y}" width="${size}" height="${size}">${ICON_SVG}</svg>`;

function drawPlanRow({ titleWidth, isDone }, index) {
  const y = 62 + index * 30;
  const circleColor = isDone ? colors.successFill : colors.outline;
  return `
    <circle cx="30" cy="${y + 5}" r="9" fill="${isDone ? circleColor : 'none'}" stroke="${circleColor}" stroke-width="2" />
    <path d="M26 ${y + 5}l3 3 5-6" fill="none" stroke="${colors.card}" stroke-width="2" />
    ${drawBar(52, y, titleWidth, colors.track)} ${drawBar(294, y, 26, colors.track)}`;
}

const PLAN_ROWS = [{ titleWidth: 170 }, { titleWidth: 120 }, { titleWidth: 146, isDone: true }];

const PLANS_PREVIEW_SVG = `<svg viewBox="0 0 338 158">
  <rect width="338" height="158" rx="24" fill="${colors.card}" />
  <circle cx="30" cy="30" r="14" fill="${colors.primary}" /> ${drawIcon(17, 17, 26)}
  ${drawBar(52, 25, 70, colors.text)} ${drawBar(280, 25, 40, colors.primary)}
  ${PLAN_ROWS.map(drawPlanRow).join('')}
</svg>`;

const BALANCE_PREVIEW_SVG = `<svg viewBox="0 0 158 158">
  <rect width="158" height="158" rx="24" fill="${gradients.hero[0]}" />
  ${drawIcon(8, 10, 40)} ${drawBar(48, 26, 56, colors.onHero)}
  <text x="16" y="100" font-family="sans-serif" font-size="42" font-weight="bold" fill="${colors.onHero}">★ 42</text>
  ${drawBar(18, 128, 84, colors.primaryTint)}
</svg>`;

const IMAGES = [
  // The App Store refuses an icon with an alpha channel.
  { name: 'icon', width: 1024, isOpaque: true },
  { name: 'adaptive-icon', width: 1024, css: ADAPTIVE_CSS },
  { name: 'monochrome-icon', width: 1024, css: `${ADAPTIVE_CSS} ${SILHOUETTE_CSS}` },
  {
    name: 'notification-icon',
    width: 96,
    css: `${JAR_ONLY_CSS} ${SILHOUETTE_CSS} svg { scale: 1.35 }`,
  },
  { name: 'splash', width: 512, css: ROUNDED_CSS },
  { name: 'favicon', width: 96, css: ROUNDED_CSS },
  { name: 'plans-widget', width: 676, height: 316, svg: PLANS_PREVIEW_SVG, css: JAR_ONLY_CSS },
  { name: 'balance-widget', width: 316, svg: BALANCE_PREVIEW_SVG, css: JAR_ONLY_CSS },
];

async function renderImage(page, image) {
  const { name, width, height = width, svg = ICON_SVG, css = '', isOpaque = false } = image;
  await page.setViewportSize({ width, height });
  await page.setContent(`<style>${BASE_CSS} ${css}</style>${svg}`);
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, `${name}.png`),
    omitBackground: !isOpaque,
  });
}

const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage();
  for (const image of IMAGES) await renderImage(page, image);
} finally {
  await browser.close();
}
