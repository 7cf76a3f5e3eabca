import { ShardsNotLoadedError } from '@plumjar/core';
import isEqual from 'fast-deep-equal';

/**
 * Returns a function that reads `query(snapshot)` synchronously, for useSyncExternalStore. It
 * returns the same object while the result is deeply equal. When a shard is missing, it starts the
 * load and returns the last result, at first undefined. After a failed load it throws.
 * @param {() => void} onLoadFailed Should trigger another read.
 */
export function createQueryReader(familyStore, query, onLoadFailed) {
  let lastSnapshot;
  let result;
  let loadError;

  function loadShards() {
    familyStore.runQuery(query).catch((error) => {
      loadError = error;
      onLoadFailed();
    });
  }

  return function readResult() {
    if (loadError) throw loadError;
    const { snapshot } = familyStore.getState();
    if (snapshot === lastSnapshot) return result;
    try {
      const nextResult = query(snapshot);
      if (!isEqual(nextResult, result)) result = nextResult;
    } catch (error) {
      if (!(error instanceof ShardsNotLoadedError)) throw error;
      loadShards();
    }
    lastSnapshot = snapshot;
    return result;
  };
}
