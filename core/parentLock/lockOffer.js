import { getFamilyCollection, getShard, listFamilyRecords } from '../snapshot/readSnapshot.js';
import { FAMILY_SHARD_KEY } from '../snapshot/shard.js';

/** Whether this device, rather than a sync, added a gift between the two snapshots. */
export function hasNewLocalGift(previousSnapshot, snapshot) {
  const previousGifts = getFamilyCollection(previousSnapshot, 'gifts');
  const { unsentIds } = getShard(snapshot, FAMILY_SHARD_KEY);
  return listFamilyRecords(snapshot, 'gifts').some(
    ({ id }) => !previousGifts.has(id) && unsentIds.has(id),
  );
}
