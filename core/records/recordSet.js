/** @typedef {Record<string, object[]>} RecordSet Records by collection name; each is optional. */

/** @returns {{ collection: string, record: object }[]} */
export function flattenRecordSet(recordSet) {
  const entries = [];
  for (const [collection, records] of Object.entries(recordSet)) {
    for (const record of records) entries.push({ collection, record });
  }
  return entries;
}

/** The inverse of flattenRecordSet. */
export function buildRecordSet(entries) {
  const recordSet = {};
  for (const { collection, record } of entries) {
    recordSet[collection] ??= [];
    recordSet[collection].push(record);
  }
  return recordSet;
}

/** @param {RecordSet[]} recordSets */
export const concatRecordSets = (recordSets) =>
  buildRecordSet(recordSets.flatMap(flattenRecordSet));

export function countRecords(recordSet) {
  return Object.values(recordSet).reduce((count, records) => count + records.length, 0);
}
