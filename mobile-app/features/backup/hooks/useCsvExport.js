import { MAX_DATE, MIN_DATE } from '@plumjar/core';
import { showToast } from '../../../components';
import { useBusyHandler } from '../../../hooks';
import { useServices, useStores } from '../../../services/AppContext';
import { CSV_TABLES, serializeCsv } from '../services/csvExport';
import { reportFailure } from '../services/reportFailure';
import { yieldToEventLoop } from '../services/yieldToEventLoop';
import { useExportLocale } from './useExportLocale';

const ALL_DATES = { from: MIN_DATE, to: MAX_DATE };

/**
 * Returns `[exportCsv, isExporting]`. `exportCsv(tableName, range)` takes a key of CSV_TABLES, and
 * null as the range for all dates.
 */
export function useCsvExport() {
  const locale = useExportLocale();
  const { files } = useServices();
  const { familyStore } = useStores();

  async function exportCsv(tableName, range) {
    const table = CSV_TABLES[tableName];
    const listRows = (snapshot) => table.listRows(snapshot, range ?? ALL_DATES);
    const rows = await familyStore.runQuery(listRows, { isBulk: true });
    if (rows.length === 0) {
      showToast({ tone: 'info', message: locale.t('backup.csv.empty') });
      return;
    }

    const periodName = range ? `${range.from}-to-${range.to}` : 'all';
    const fileExport = files.createExport({
      name: `plumjar-${tableName}-${periodName}.csv`,
      mimeType: 'text/csv',
    });
    for (const text of serializeCsv(table, rows, locale)) {
      fileExport.appendText(text);
      await yieldToEventLoop();
    }
    await fileExport.share();
  }

  return useBusyHandler((tableName, range) =>
    exportCsv(tableName, range).catch((error) =>
      reportFailure(error, locale.t('backup.exportFailed')),
    ),
  );
}
