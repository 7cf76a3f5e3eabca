// Array and Map helpers. Node 20 and Hermes lack Map.groupBy.

export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) itemsByKey.set(getKey(item), item);
  return itemsByKey;
}

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Caches a result for as long as its immutable argument is alive. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, compute(source));
    return results.get(source);
  };
}
