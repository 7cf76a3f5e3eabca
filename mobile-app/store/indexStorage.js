// Stores the index as two values: the entries of recently changed shards, and an archive of all
// entries that is rewritten only occasionally. A tick's write therefore does not grow with history.

const STORAGE_FORMAT_VERSION = 1;
const MAX_RECENT_SHARD_COUNT = 32;

/**
 * @typedef {object} StorageIndex
 * @property {object} syncState The sync cursor, committed together with the records it covers.
 * @property {Record<string, object>} summaries By shard key.
 * @property {Record<string, { slot: 0 | 1, partCount: number }>} locations By shard key.
 * @property {string[]} recentShardKeys The shards whose entries in the archive are absent or stale.
 */

export class NewerFormatError extends Error {
  constructor(formatVersion) {
    super(`Stored formatVersion ${formatVersion} is newer than ${STORAGE_FORMAT_VERSION}`);
  }
}

const pickEntries = (entries, keys) => Object.fromEntries(keys.map((key) => [key, entries[key]]));

export function createIndexStorage(storage, namespace) {
  const indexKey = `${namespace}/index`;
  const archiveKey = `${namespace}/archive`;

  /** @returns {Promise<StorageIndex | null>} */
  async function findIndex() {
    const json = await storage.getItem(indexKey);
    if (json === null) return null;
    const { formatVersion, hasArchive, syncState, summaries, locations } = JSON.parse(json);
    if (formatVersion > STORAGE_FORMAT_VERSION) throw new NewerFormatError(formatVersion);

    const archive = hasArchive ? JSON.parse(await storage.getItem(archiveKey)) : {};
    if (archive === null) throw new Error(`Missing storage key ${archiveKey}`);
    return {
      syncState,
      summaries: { ...archive.summaries, ...summaries },
      locations: { ...archive.locations, ...locations },
      recentShardKeys: Object.keys(summaries),
    };
  }

  /** @returns {Record<string, string>} The storage value that, with the archive, makes `index`. */
  function encodeIndex({ syncState, summaries, locations, recentShardKeys }) {
    const json = JSON.stringify({
      formatVersion: STORAGE_FORMAT_VERSION,
      hasArchive: recentShardKeys.length < Object.keys(summaries).length,
      syncState,
      summaries: pickEntries(summaries, recentShardKeys),
      locations: pickEntries(locations, recentShardKeys),
    });
    return { [indexKey]: json };
  }

  /**
   * @param {StorageIndex} index
   * @param {{ removesShards: boolean }} options A removed shard must also leave the archive.
   * @returns {{ nextIndex: StorageIndex, values: Record<string, string> }} Write `values` atomically.
   */
  function prepareIndexWrite(index, { removesShards }) {
    if (!removesShards && index.recentShardKeys.length <= MAX_RECENT_SHARD_COUNT) {
      return { nextIndex: index, values: encodeIndex(index) };
    }
    const nextIndex = { ...index, recentShardKeys: [] };
    const archiveJson = JSON.stringify({ summaries: index.summaries, locations: index.locations });
    return { nextIndex, values: { [archiveKey]: archiveJson, ...encodeIndex(nextIndex) } };
  }

  return { findIndex, encodeIndex, prepareIndexWrite };
}
