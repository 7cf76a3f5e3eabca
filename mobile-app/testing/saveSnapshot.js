import { createShardStorage } from '../store/shardStorage.js';

/** Replaces the stored family with a fully loaded snapshot. */
export async function saveSnapshot(storage, { summaries, shards }) {
  const shardStorage = createShardStorage(storage);
  const index = await shardStorage.readIndex();
  await shardStorage.commit(index, { summaries, syncState: {}, changedShards: shards });
}
