import { METRICS, getTableHeight } from './printLayout.js';

/** Black on white with no fills, because printers leave backgrounds out by default. */
export function createPrintStyles(page) {
  return `
    @page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      color: black;
      font-family: -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
      -webkit-text-size-adjust: none;
    }
    table { width: 100%; height: ${getTableHeight(page) + METRICS.headerHeight}pt; border-collapse: collapse; table-layout: fixed; }
    section + section { break-before: page; }
    col:first-child { width: ${METRICS.dayLabelWidth}pt; }
    tr { break-inside: avoid; border-bottom: 0.75pt solid black; }
    thead tr { height: ${METRICS.headerHeight}pt; border-bottom-width: 2pt; }
    header { display: flex; align-items: center; justify-content: space-between; gap: 12pt; }
    h1 { font-size: 22pt; line-height: 1.1; overflow-wrap: anywhere; }
    header p { flex: none; font-size: 10pt; line-height: 1.5; text-align: right; }
    header strong { display: block; font-size: 13pt; }
    tbody th, tbody td { padding: ${METRICS.cellPadding}pt 0; text-align: left; }
    tbody th { padding-right: 4pt; font-size: 14pt; line-height: 1.25; overflow-wrap: anywhere; }
    th small { display: block; font-size: 9pt; font-weight: normal; }
    ul { display: flex; flex-wrap: wrap; line-height: ${METRICS.lineHeightEm}; }
    li {
      display: flex;
      width: calc(100% / var(--column-count));
      padding: calc(var(--row-gap) / 2) ${METRICS.columnGapEm}em calc(var(--row-gap) / 2) 0;
      break-inside: avoid;
      overflow-wrap: anywhere;
    }
    .circle {
      flex: none;
      width: ${METRICS.lineHeightEm}em;
      height: ${METRICS.lineHeightEm}em;
      margin-right: ${METRICS.circleColumnEm - METRICS.lineHeightEm}em;
      border: 0.1em solid black;
      border-radius: 50%;
    }
    .detail { font-size: 0.9em; white-space: nowrap; }
    .excused .circle { border-style: dotted; }
    .excused .title { text-decoration: line-through; }
  `;
}
