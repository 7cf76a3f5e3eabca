// Lays shards out in a key-value store. The index names every key in use, so writing it commits.
import { parseShard, serializeShard, splitIntoBatches } from '@plumjar/core';
import { createIndexStorage } from './indexStorage.js';

// Android cannot read a value over 2 MB, and a UTF-16 unit takes up to 3 bytes.
const MAX_PART_LENGTH = 600_000;
const MAX_SHARDS_PER_WRITE = 16;
const MAX_SHARDS_PER_READ = 32;

/** @typedef {import('./indexStorage.js').StorageIndex} StorageIndex */

/** @type {StorageIndex} */
const EMPTY_INDEX = { syncState: {}, summaries: {}, locations: {}, recentShardKeys: [] };

function splitIntoParts(json) {
  const parts = [];
  for (let start = 0; start < json.length;) {
    const maxEnd = start + MAX_PART_LENGTH;
    const splitsSurrogatePair = json.codePointAt(maxEnd - 1) > 0xffff;
    const end = splitsSurrogatePair ? maxEnd - 1 : maxEnd;
    parts.push(json.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * @param {import('../services/interfaces.js').KeyValueStorage} storage
 * @param {string} namespace Prefixes every key, so that one storage can hold several data sets.
 */
export function createShardStorage(storage, namespace = 'records') {
  const { findIndex, encodeIndex, prepareIndexWrite } = createIndexStorage(storage, namespace);
  const shardKeyPrefix = `${namespace}/shards/`;

  function listPartKeys(shardKey, { slot, partCount }) {
    return Array.from(
      { length: partCount },
      (_, part) => `${shardKeyPrefix}${shardKey}/${slot}/${part}`,
    );
  }

  async function listStoredPartKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(shardKeyPrefix));
  }

  /** @returns {Promise<StorageIndex>} Rejects rather than present damaged data as a fresh install. */
  async function readIndex() {
    const index = await findIndex();
    if (index) return index;
    if ((await listStoredPartKeys()).length > 0)
      throw new Error(`Missing storage key ${namespace}/index`);
    return EMPTY_INDEX;
  }

  async function readShardBatch(index, shardKeys) {
    const partKeyLists = shardKeys.map((key) => listPartKeys(key, index.locations[key]));
    const values = await storage.getMany(partKeyLists.flat());
    const missingKey = partKeyLists.flat().find((key) => values[key] == null);
    if (missingKey) throw new Error(`Missing storage key ${missingKey}`);
    const shards = partKeyLists.map((keys) => parseShard(keys.map((key) => values[key]).join('')));
    return Object.fromEntries(shardKeys.map((key, position) => [key, shards[position]]));
  }

  /** Reads in batches, because years of shards in one reply would exhaust Android's Java heap. */
  async function readShards(index, shardKeys) {
    const shards = {};
    for (const batch of splitIntoBatches(shardKeys, MAX_SHARDS_PER_READ)) {
      Object.assign(shards, await readShardBatch(index, batch));
    }
    return shards;
  }

  function encodeShards(shardEntries, getSlot) {
    const values = {};
    const locations = {};
    for (const [shardKey, shard] of shardEntries) {
      const parts = splitIntoParts(serializeShard(shard));
      locations[shardKey] = { slot: getSlot(shardKey), partCount: parts.length };
      listPartKeys(shardKey, locations[shardKey]).forEach((key, part) => {
        values[key] = parts[part];
      });
    }
    return { values, locations };
  }

  /** Writes each shard to the slot that the index does not use, so a crash leaves the old data. */
  async function stageShards(index, shardEntries, onProgress) {
    // On a fresh install, staged shards without an index would look like damaged data.
    await storage.setMany(encodeIndex(index));
    const getUnusedSlot = (shardKey) => (index.locations[shardKey]?.slot === 0 ? 1 : 0);
    const locations = {};
    for (let start = 0; start < shardEntries.length; start += MAX_SHARDS_PER_WRITE) {
      const batch = shardEntries.slice(start, start + MAX_SHARDS_PER_WRITE);
      const encoded = encodeShards(batch, getUnusedSlot);
      await storage.setMany(encoded.values);
      Object.assign(locations, encoded.locations);
      onProgress?.((start + batch.length) / shardEntries.length);
    }
    return { values: {}, locations };
  }

  /** Frees space only. It never rejects: a key that stays behind is unused and harmless. */
  async function removeUnusedKeys({ locations }) {
    const usedKeys = new Set(Object.entries(locations).flatMap((entry) => listPartKeys(...entry)));
    try {
      await storage.removeMany((await listStoredPartKeys()).filter((key) => !usedKeys.has(key)));
    } catch (error) {
      console.warn('Failed to remove unused storage keys', error);
    }
  }

  /**
   * All or nothing. A shard that `summaries` no longer names is removed.
   * @param {StorageIndex} index The current index.
   * @param {{ summaries: object, syncState: object, changedShards: object }} update
   * @param {(fraction: number) => void} [onProgress]
   * @returns {Promise<StorageIndex>} The next index.
   */
  async function commit(index, { summaries, syncState, changedShards }, onProgress) {
    const shardEntries = Object.entries(changedShards);
    const isLarge = shardEntries.length > MAX_SHARDS_PER_WRITE;
    const removedShardKeys = Object.keys(index.locations).filter((key) => !(key in summaries));
    const removesShards = removedShardKeys.length > 0;

    let committedIndex = index;
    try {
      const encoded = isLarge
        ? await stageShards(index, shardEntries, onProgress)
        : encodeShards(shardEntries, (shardKey) => index.locations[shardKey]?.slot ?? 0);
      const locations = { ...index.locations, ...encoded.locations };
      removedShardKeys.forEach((shardKey) => delete locations[shardKey]);
      const recentShardKeys = [
        ...new Set([...index.recentShardKeys, ...Object.keys(changedShards)]),
      ];
      const { nextIndex, values } = prepareIndexWrite(
        { syncState, summaries, locations, recentShardKeys },
        { removesShards },
      );
      await storage.setMany({ ...encoded.values, ...values });
      committedIndex = nextIndex;
      return nextIndex;
    } finally {
      if (isLarge || removesShards) await removeUnusedKeys(committedIndex);
    }
  }

  /** Removes the whole data set. */
  async function removeAll() {
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter((key) => key.startsWith(`${namespace}/`)));
  }

  return { readIndex, readShards, commit, removeAll };
}
