import { getCollection } from '../snapshot/shard.js';
import { putRecords, updateShardsOfRecords } from '../snapshot/writeSnapshot.js';

/** The server keeps the first of two equal timestamps, so a device yields on a tie. */
function replacesLocal(shard, { collection, record }) {
  const localRecord = getCollection(shard, collection).get(record.id);
  return !localRecord || record.updatedAt >= localRecord.updatedAt;
}

/** Stores pulled records. It writes no ledger entry: the server has balanced them already. */
export function applyRemoteRecords(snapshot, records) {
  return updateShardsOfRecords(snapshot, records, (shard, entries) => {
    const newerEntries = entries.filter((entry) => replacesLocal(shard, entry));
    return putRecords(shard, newerEntries, { isUnsent: false });
  });
}
