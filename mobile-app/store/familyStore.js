// The family's records: a snapshot in zustand, backed by shard storage through one queue.
// The state changes only after a write has succeeded.
import { FAMILY_SHARD_KEY, ShardsNotLoadedError, executeAction } from '@plumjar/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createShardStorage } from './shardStorage.js';

/** @typedef {{ snapshot: object, syncState: object }} FamilyState */

const withShards = (snapshot, shards) => ({
  ...snapshot,
  shards: { ...snapshot.shards, ...shards },
});

const filterShards = (shards, isKept) =>
  Object.fromEntries(Object.entries(shards).filter(([key, shard]) => isKept(key, shard)));

/**
 * @param {object} options
 * @param {import('../services/interfaces.js').KeyValueStorage} options.storage
 * @param {() => object} options.getActionContext Returns core's ActionContext for this moment.
 */
export async function openFamilyStore({ storage, getActionContext }) {
  const shardStorage = createShardStorage(storage);
  const queue = new Mutex();
  let index = await shardStorage.readIndex();

  const initialKeys = FAMILY_SHARD_KEY in index.summaries ? [FAMILY_SHARD_KEY] : [];
  const shards = await shardStorage.readShards(index, initialKeys);
  const store = createStore(() => ({
    snapshot: { summaries: index.summaries, shards },
    syncState: index.syncState,
  }));

  /** Calls the pure function `compute` until every shard that it reads is loaded. */
  async function computeWithShards(compute) {
    let { snapshot } = store.getState();
    for (;;) {
      try {
        return { result: compute(snapshot), loadedSnapshot: snapshot };
      } catch (error) {
        if (!(error instanceof ShardsNotLoadedError)) throw error;
        snapshot = withShards(snapshot, await shardStorage.readShards(index, error.shardKeys));
      }
    }
  }

  /**
   * Runs `query(snapshot)` after the writes that are already queued.
   * @param {{ isBulk?: boolean }} [options] A bulk call releases the shards that it had to load.
   */
  function runQuery(query, { isBulk = false } = {}) {
    return queue.runExclusive(async () => {
      const { result, loadedSnapshot } = await computeWithShards(query);
      if (!isBulk && loadedSnapshot !== store.getState().snapshot) {
        store.setState({ snapshot: loadedSnapshot });
      }
      return result;
    });
  }

  async function commit(loadedSnapshot, { snapshot, syncState }, { isBulk, onProgress }) {
    const { summaries } = snapshot;
    const changedShards = filterShards(
      snapshot.shards,
      (key, shard) => shard !== loadedSnapshot.shards[key],
    );
    index = await shardStorage.commit(index, { summaries, syncState, changedShards }, onProgress);

    const residentShards = store.getState().snapshot.shards;
    const keptShards = filterShards(
      snapshot.shards,
      (key) => !isBulk || key === FAMILY_SHARD_KEY || key in residentShards,
    );
    store.setState({ snapshot: { summaries, shards: keptShards }, syncState });
  }

  /**
   * Commits a change atomically. Actions, sync and restore all end here.
   * @param {(state: FamilyState) => Partial<FamilyState>} update Pure; it may run more than once.
   * @param {{ isBulk?: boolean, onProgress?: (fraction: number) => void }} [options]
   * @returns {Promise<object>} What `update` returned. Rejects if storage fails.
   */
  function transact(update, options = {}) {
    return queue.runExclusive(async () => {
      const current = store.getState();
      const { result, loadedSnapshot } = await computeWithShards((snapshot) =>
        update({ ...current, snapshot }),
      );
      const { snapshot = loadedSnapshot, syncState = current.syncState } = result;
      if (snapshot !== loadedSnapshot || syncState !== current.syncState) {
        await commit(loadedSnapshot, { snapshot, syncState }, options);
      }
      return result;
    });
  }

  /** @returns {Promise<{ changes?: object, refusal?: { code: string, params: object } }>} */
  async function dispatch(action, input = {}) {
    const { changes, refusal } = await transact(({ snapshot }) =>
      executeAction(snapshot, action, input, getActionContext()),
    );
    return { changes, refusal };
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, runQuery, transact, dispatch };
}
