// Fits a member's week on one page. Lengths are in points. A print job runs no script, so heights
// are estimated; nothing is clipped, so a low estimate costs a second page and no plan.
import { splitIntoBatches, sumBy } from '@plumjar/core';

/** @type {Record<string, import('../../../services/printer.js').Page>} */
export const PAGES = {
  a4: { width: 595, height: 842, margin: 32 },
  letter: { width: 612, height: 792, margin: 32 },
};

/** Shared with the style sheet. The `Em` values scale with the font size. */
export const METRICS = {
  headerHeight: 56,
  dayLabelWidth: 62,
  dayLabelHeight: 32,
  cellPadding: 4,
  lineHeightEm: 1.3,
  circleColumnEm: 2,
  columnGapEm: 0.8,
};

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];
const NARROW_CHARACTER_EM = 0.53;
const WIDE_CHARACTER_EM = 1.1;
const FIRST_WIDE_CODE_POINT = 0x2000;
// Leaves room for borders, and for print engines that scale a page slightly.
const USABLE_HEIGHT_RATIO = 0.94;

/** From the most legible to the densest. */
const DENSITIES = [
  { fontSize: 13, columnCount: 2, rowGap: 7 },
  { fontSize: 11, columnCount: 2, rowGap: 5 },
  { fontSize: 10, columnCount: 2, rowGap: 3 },
  { fontSize: 9, columnCount: 3, rowGap: 3 },
  { fontSize: 8, columnCount: 2, rowGap: 1 },
  { fontSize: 8, columnCount: 3, rowGap: 2 },
  { fontSize: 7, columnCount: 2, rowGap: 1 },
  { fontSize: 7, columnCount: 3, rowGap: 1 },
  { fontSize: 7, columnCount: 4, rowGap: 1 },
];
const MULTI_PAGE_DENSITY = { fontSize: 8, columnCount: 3, rowGap: 1 };

export const getDefaultPaperSize = (regionCode) =>
  LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';

export const getTableHeight = ({ height, margin }) =>
  (height - 2 * margin) * USABLE_HEIGHT_RATIO - METRICS.headerHeight;

function estimateWidthEm({ emoji, title, time, points }) {
  const text = [emoji, title, time, `★${points}`].filter(Boolean).join(' ');
  return sumBy([...text], (character) =>
    character.codePointAt(0) >= FIRST_WIDE_CODE_POINT ? WIDE_CHARACTER_EM : NARROW_CHARACTER_EM,
  );
}

function estimateDayHeight({ planViews }, { fontSize, columnCount, rowGap }, page) {
  const columnWidth = (page.width - 2 * page.margin - METRICS.dayLabelWidth) / columnCount;
  const lineWidthEm = columnWidth / fontSize - METRICS.circleColumnEm - METRICS.columnGapEm;
  const lineCounts = planViews.map(({ plan }) => Math.ceil(estimateWidthEm(plan) / lineWidthEm));
  const gridHeight = sumBy(
    splitIntoBatches(lineCounts, columnCount),
    (rowLineCounts) => Math.max(...rowLineCounts) * fontSize * METRICS.lineHeightEm + rowGap,
  );
  return Math.max(gridHeight, METRICS.dayLabelHeight) + 2 * METRICS.cellPadding;
}

/**
 * The largest type at which `days` fit on `page`.
 * @returns {{ fontSize: number, columnCount: number, rowGap: number, fitsOnePage: boolean }}
 */
export function chooseLayout(days, page) {
  const density = DENSITIES.find(
    (candidate) =>
      sumBy(days, (day) => estimateDayHeight(day, candidate, page)) <= getTableHeight(page),
  );
  return { ...(density ?? MULTI_PAGE_DENSITY), fitsOnePage: density !== undefined };
}
