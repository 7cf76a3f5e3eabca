// Writes and reads backup files in chunks. A whole file as one string could exceed Hermes's string
// limit and Android's Java heap.
import {
  BackupError,
  MAX_BACKUP_MEGABYTES,
  getAllRecords,
  serializeBackup,
  toLocalDate,
  validateBackup,
} from '@plumjar/core';
import { createChunkedJsonParser } from './chunkedJsonParser.js';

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

async function parseJsonFile(file, onProgress) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = createChunkedJsonParser();
  try {
    for (let offset = 0; offset < file.size; offset += BYTES_PER_READ) {
      await onProgress(offset / file.size);
      parser.appendText(decodeChunk(decoder, await file.readBytes(offset, BYTES_PER_READ)));
    }
    if (parser.hasOpenBrackets()) throw new BackupError('truncated');
    return parser.buildDocument();
  } catch (error) {
    throw error instanceof SyntaxError ? new BackupError('notJson') : error;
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
    const document = await parseJsonFile(file, (fraction) => onProgress?.(fraction / 2));
    return await validateBackup(document, (fraction) => onProgress?.((1 + fraction) / 2));
  } finally {
    file.close();
  }
}
