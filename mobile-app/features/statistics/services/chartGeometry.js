const PLOT_HEIGHT = 108;
const PLOT_MARGIN = 10;
const LABEL_GAP = 6;

/** SVG text cannot be measured before it is drawn. A Chinese character is a full em wide. */
export function estimateTextWidth(text, fontSize) {
  const wideCount = text.match(/[\u4e00-\u9fff]/g)?.length ?? 0;
  return (wideCount + (text.length - wideCount) * 0.65) * fontSize;
}

/** The smallest of 1, 2, 5, 10, 20, 50 and so on that is at least `minimum`. */
function getRoundStep(minimum) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minimum, 1)));
  return [1, 2, 5, 10].map((factor) => factor * magnitude).find((step) => step >= minimum);
}

/** Ascending round integers that span `values` and include 0. There are always at least two. */
export function listTickValues(values) {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(minValue < 0 ? 0 : 1, ...values);
  const step = getRoundStep((maxValue - minValue) / 4);
  const firstMultiple = Math.floor(minValue / step);
  const tickCount = Math.ceil(maxValue / step) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
}

/**
 * Lays out equal columns between two axes.
 * @param {object} options
 * @param {{ value: number, label: string }[]} options.ticks Of the vertical axis, ascending.
 * @param {string[]} options.columnLabels Only those at `labelledIndexes` fit without overlap.
 */
export function createPlot({ width, fontSize, ticks, columnLabels }) {
  const getMaxWidth = (labels) =>
    Math.max(...labels.map((label) => estimateTextWidth(label, fontSize))) + LABEL_GAP;
  const left = getMaxWidth(ticks.map(({ label }) => label));
  const right = width - LABEL_GAP;
  const bottom = PLOT_MARGIN + PLOT_HEIGHT;
  const columnWidth = (right - left) / columnLabels.length;
  const labelStep = Math.ceil(getMaxWidth(columnLabels) / columnWidth);
  const minValue = ticks[0].value;
  const valueSpan = ticks.at(-1).value - minValue;
  const labelY = bottom + PLOT_MARGIN + fontSize / 2;

  return {
    left,
    right,
    columnWidth,
    labelY,
    height: labelY + fontSize,
    labelledIndexes: [...columnLabels.keys()].filter((index) => index % labelStep === 0),
    getX: (index) => left + (index + 0.5) * columnWidth,
    getY: (value) => bottom - ((value - minValue) / valueSpan) * PLOT_HEIGHT,
    getIndex: (x) => Math.floor((x - left) / columnWidth),
  };
}
