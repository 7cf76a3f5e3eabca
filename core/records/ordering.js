// Sort orders. Ties are broken by id, so that every device shows the same order.
import { reviseWithLowPriority } from './revisions.js';

/** Code-unit order, which is chronological for dates, times and canonical timestamps. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export const compareByCreation = (left, right) =>
  compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);

export const compareByOrder = (left, right) =>
  left.order - right.order || compareByCreation(left, right);

export const getNextOrder = (records) => Math.max(-1, ...records.map(({ order }) => order)) + 1;

/** Records that `orderedIds` omits, such as one synced during a drag, follow the listed ones. */
export function reorderRecords(records, orderedIds) {
  const listed = orderedIds.flatMap((id) => records.filter((record) => record.id === id));
  const unlisted = records.filter(({ id }) => !orderedIds.includes(id));
  return [...listed, ...unlisted].flatMap((record, order) =>
    reviseWithLowPriority(record, { order }),
  );
}
