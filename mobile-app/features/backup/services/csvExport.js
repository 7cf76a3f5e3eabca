import {
  listLedgerExportRows,
  listPlanExportRows,
  splitIntoBatches,
  toLocalDate,
} from '@plumjar/core';
import Papa from 'papaparse';

// Without it, Excel decodes the file with the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
const ROWS_PER_CHUNK = 2000;

function getPlanStatusKey({ status, isExcused, isWaiting }) {
  if (isWaiting) return 'waiting';
  return isExcused ? 'excused' : status;
}

/** Each column maps `(row, { t, dateFormat })` to a cell. Its key names the heading. */
export const CSV_TABLES = {
  ledger: {
    listRows: listLedgerExportRows,
    columns: {
      member: ({ member }) => member.name,
      date: ({ entry }) => toLocalDate(entry.at),
      time: ({ entry }, { dateFormat }) => dateFormat.formatTime(entry.at),
      type: ({ entry }, { t }) =>
        t(`ledger.types.${entry.isCorrection ? 'correction' : entry.type}`),
      title: ({ entry }) => entry.note,
      points: ({ entry }) => entry.delta,
      balance: ({ balance }) => balance,
    },
  },
  plans: {
    listRows: listPlanExportRows,
    columns: {
      member: ({ member }) => member.name,
      date: ({ view }) => view.plan.date,
      time: ({ view }) => view.plan.time,
      title: ({ view }) => view.plan.title,
      tag: ({ tag }) => tag?.name,
      priority: ({ view }, { t }) => t(`tags.quadrants.${view.plan.quadrant}`),
      status: ({ view }, { t }) => t(`plans.statuses.${getPlanStatusKey(view)}`),
      points: ({ view }) => view.plan.points,
      penalty: ({ view }) => view.plan.penalty,
      earned: ({ view }) => view.amount,
      notes: ({ view }) => view.plan.notes,
    },
  },
};

const formatLines = (cellRows) =>
  `${Papa.unparse(cellRows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;

/**
 * Yields a CSV file in chunks.
 * @param {object} table A value of CSV_TABLES.
 * @param {object[]} rows The result of `table.listRows`.
 * @param {{ t: Function, dateFormat: object }} locale
 * @returns {Generator<string>}
 */
export function* serializeCsv({ columns }, rows, locale) {
  const headings = Object.keys(columns).map((name) => locale.t(`backup.csv.columns.${name}`));
  const getCells = (row) => Object.values(columns).map((getCell) => getCell(row, locale));

  yield BYTE_ORDER_MARK + formatLines([headings]);
  for (const batch of splitIntoBatches(rows, ROWS_PER_CHUNK)) {
    yield formatLines(batch.map(getCells));
  }
}
