import { MAX_SYNC_RECORDS } from '@plumjar/core';
import { findRowsInWindow } from './recordRepository.js';

/** A page ends with the record that reaches this size. */
export const PAGE_BYTES = 1024 * 1024;

/** The index of the row that fills a page, or -1 if `rows` do not fill one. */
function findPageEndIndex(rows) {
  let byteCount = 0;
  return rows.findIndex(({ body }, index) => {
    byteCount += Buffer.byteLength(body);
    return byteCount >= PAGE_BYTES || index + 1 === MAX_SYNC_RECORDS;
  });
}

/**
 * The next rows that a device lacks: first those stored before its push, then the push's replyRows.
 * @param {object} range
 * @param {number} range.afterSequence
 * @param {number} range.sequenceBeforePush
 * @param {import('./pushRecords.js').PushResult} range.push
 * @returns {Promise<{ rows: object[], sequence: number }>} The page, and the sequence it reaches.
 */
export async function pullPage(connection, accountId, { afterSequence, sequenceBeforePush, push }) {
  const lastSequence = Math.min(afterSequence + MAX_SYNC_RECORDS, sequenceBeforePush);
  const window = { afterSequence, lastSequence, maxBytes: PAGE_BYTES };
  const earlierRows =
    afterSequence < lastSequence ? await findRowsInWindow(connection, accountId, window) : [];

  const reachesPush = lastSequence === sequenceBeforePush;
  const rows = reachesPush ? [...earlierRows, ...push.replyRows] : earlierRows;
  const endIndex = findPageEndIndex(rows);
  if (endIndex === -1) return { rows, sequence: reachesPush ? push.head.sequence : lastSequence };
  return { rows: rows.slice(0, endIndex + 1), sequence: rows[endIndex].sequence };
}
