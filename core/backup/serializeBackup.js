import { countRecords } from '../records/recordSet.js';
import { COLLECTIONS } from '../records/schemas.js';
import { splitIntoBatches } from '../utils/collections.js';
import { BACKUP_APP_NAME, BACKUP_VERSION } from './backupFormat.js';

const RECORDS_PER_CHUNK = 2000;

/**
 * Yields a backup file in chunks, because a whole one can exceed the engine's string limit.
 * @param {{ exportedAt: string, records: import('../records/recordSet.js').RecordSet }} backup
 * @returns {Generator<{ text: string, progress: number }>} `progress` runs from 0 to 1.
 */
export function* serializeBackup({ exportedAt, records }) {
  const totalCount = Math.max(1, countRecords(records));
  let writtenCount = 0;
  const createChunk = (text) => ({ text, progress: writtenCount / totalCount });

  yield createChunk(
    `{"app":"${BACKUP_APP_NAME}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt}","records":{`,
  );
  for (const [collectionIndex, collection] of COLLECTIONS.entries()) {
    yield createChunk(`${collectionIndex > 0 ? ',' : ''}\n"${collection}":[`);
    const batches = splitIntoBatches(records[collection] ?? [], RECORDS_PER_CHUNK);
    for (const [batchIndex, batch] of batches.entries()) {
      const lines = batch.map((record) => JSON.stringify(record));
      writtenCount += batch.length;
      yield createChunk(`${batchIndex > 0 ? ',' : ''}\n${lines.join(',\n')}`);
    }
    yield createChunk(']');
  }
  yield createChunk('\n}}\n');
}
