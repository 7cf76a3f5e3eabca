// The copy of a device's records that "Use cloud data" keeps.
import { getAllRecords } from '@plumjar/core';
import { createShardStorage } from '../../../store/shardStorage.js';

/**
 * @typedef {object} CopyRef Stored as `syncState.replacedCopy`, in the write that replaces the
 *   records. A new copy takes the other slot, so a failed attempt leaves the earlier copy intact.
 * @property {0 | 1} slot
 * @property {string} savedAt
 */

const openSlot = (storage, slot) => createShardStorage(storage, `replaced-${slot}`);

export const getUnusedSlot = (copyRef) => (copyRef?.slot === 0 ? 1 : 0);

export const removeCopy = (storage, slot) => openSlot(storage, slot).removeAll();

/** @param {object} snapshot With every shard loaded. */
export async function writeCopy(storage, slot, { summaries, shards }) {
  const shardStorage = openSlot(storage, slot);
  await shardStorage.removeAll();
  const emptyIndex = await shardStorage.readIndex();
  await shardStorage.commit(emptyIndex, { summaries, syncState: {}, changedShards: shards });
}

/** @returns {Promise<import('@plumjar/core').RecordSet | null>} Null when there is no copy. */
export async function readReplacedCopy({ storage, familyStore }) {
  const { replacedCopy } = familyStore.getState().syncState;
  if (!replacedCopy) return null;
  const shardStorage = openSlot(storage, replacedCopy.slot);
  const index = await shardStorage.readIndex();
  const shards = await shardStorage.readShards(index, Object.keys(index.summaries));
  return getAllRecords({ summaries: index.summaries, shards });
}

export async function discardReplacedCopy({ storage, familyStore }) {
  await familyStore.transact(({ syncState }) => ({
    syncState: { ...syncState, replacedCopy: null },
  }));
  await removeCopy(storage, 0);
  await removeCopy(storage, 1);
}
