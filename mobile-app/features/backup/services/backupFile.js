// Writes and reads backup files in chunks, because a whole file could exceed Android's Java heap.
import {
  BackupError,
  MAX_BACKUP_MEGABYTES,
  getAllRecords,
  serializeBackup,
  toLocalDate,
  validateBackup,
} from '@plumjar/core';

/** Mail and cloud apps do not all label a .json file as JSON. */
export const BACKUP_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_READ = 512 * 1024;

/** @typedef {(fraction: number) => Promise<void> | void} OnProgress Awaited, so that it can yield. */

/**
 * @param {{ familyStore: object, files: object, now: string, onProgress?: OnProgress }} options
 * @returns {Promise<import('../../../services/files.js').FileExport>} Complete, and not yet shared.
 */
export async function writeBackupFile({ familyStore, files, now, onProgress }) {
  const records = await familyStore.runQuery(getAllRecords, { isBulk: true });
  const fileExport = files.createExport({
    name: `plumjar-backup-${toLocalDate(now)}.json`,
    mimeType: 'application/json',
  });
  for (const { text, progress } of serializeBackup({ exportedAt: now, records })) {
    fileExport.appendText(text);
    await onProgress?.(progress);
  }
  return fileExport;
}

function decodeChunk(decoder, bytes) {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new BackupError('notUtf8');
  }
}

async function readText(file, onProgress) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks = [];
  for (let offset = 0; offset < file.size; offset += BYTES_PER_READ) {
    await onProgress(offset / file.size);
    chunks.push(decodeChunk(decoder, await file.readBytes(offset, BYTES_PER_READ)));
  }
  return chunks.join('');
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    const hasUnclosedBraces = text.split('{').length > text.split('}').length;
    throw new BackupError(hasUnclosedBraces ? 'truncated' : 'notJson');
  }
}

/**
 * Parses and validates `file`, then closes it.
 * @param {import('../../../services/files.js').PickedFile} file
 * @param {OnProgress} [onProgress]
 * @returns {Promise<import('@plumjar/core').Backup>}
 * @throws {BackupError}
 */
export async function readBackupFile(file, onProgress) {
  try {
    if (file.size === 0) throw new BackupError('empty');
    if (file.size > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new BackupError('tooLarge', { max: MAX_BACKUP_MEGABYTES });
    }
    const document = parseJson(await readText(file, (fraction) => onProgress?.(fraction / 2)));
    return await validateBackup(document, (fraction) => onProgress?.((1 + fraction) / 2));
  } finally {
    file.close();
  }
}
