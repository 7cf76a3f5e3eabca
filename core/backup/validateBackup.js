import * as v from 'valibot';
import { timestampField } from '../records/fields.js';
import { countRecords } from '../records/recordSet.js';
import { COLLECTIONS } from '../records/schemas.js';
import { validateRecord } from '../records/validateRecord.js';
import { BACKUP_APP_NAME, BACKUP_VERSION, BackupError } from './backupFormat.js';

const RECORDS_PER_STEP = 2000;

/** @typedef {{ exportedAt: string, records: import('../records/recordSet.js').RecordSet }} Backup */

const envelopeSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampField,
  records: v.record(
    v.string(),
    v.nullish(v.custom(Array.isArray), () => []),
  ),
});

function validateEnvelope(document) {
  if (document?.app !== BACKUP_APP_NAME) throw new BackupError('otherApp');
  if (document.version > BACKUP_VERSION) throw new BackupError('newerVersion');

  const { success, output, issues } = v.safeParse(envelopeSchema, document, { abortEarly: true });
  if (!success) throw new BackupError('invalidField', { field: v.getDotPath(issues[0]) });

  const collection = Object.keys(output.records).find(
    (name) => !COLLECTIONS.includes(name) && output.records[name].length > 0,
  );
  if (collection !== undefined) throw new BackupError('unknownCollection', { collection });
  return output;
}

/**
 * @param {unknown} document A parsed backup file.
 * @param {(fraction: number) => Promise<void> | void} [onProgress] Awaited, so that it can yield.
 * @returns {Promise<Backup>} With every default filled in.
 * @throws {BackupError} At the first fault.
 */
export async function validateBackup(document, onProgress) {
  const { exportedAt, records: inputs } = validateEnvelope(document);
  const totalCount = countRecords(inputs);
  const records = {};
  let validCount = 0;

  for (const [collection, collectionInputs] of Object.entries(inputs)) {
    for (const [index, input] of collectionInputs.entries()) {
      const { record, fault } = validateRecord(collection, input);
      if (!record) throw new BackupError('invalidRecord', { collection, number: index + 1, fault });
      records[collection] ??= [];
      records[collection].push(record);
      validCount += 1;
      if (validCount % RECORDS_PER_STEP === 0) await onProgress?.(validCount / totalCount);
    }
  }
  return { exportedAt, records };
}
