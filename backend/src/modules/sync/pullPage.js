import { MAX_SYNC_RECORDS } from '@plumjar/core';
import { findFragments } from './recordRepository.js';

/** A page ends with the record that reaches this size. */
export const PAGE_BYTES = 1024 * 1024;

/** The index of the fragment that fills a page, or -1 if `fragments` do not fill one. */
function findPageEndIndex(fragments) {
  let recordCount = 0;
  let byteCount = 0;
  for (const [index, fragment] of fragments.entries()) {
    recordCount += fragment.recordCount;
    byteCount += fragment.byteCount;
    if (recordCount >= MAX_SYNC_RECORDS || byteCount >= PAGE_BYTES) return index;
  }
  return -1;
}

/**
 * The next records that a device lacks: those stored before its push, then those that the push made.
 * @param {object} range
 * @param {number} range.afterSequence
 * @param {number} range.sequenceBeforePush
 * @param {import('./pushRecords.js').PushResult} range.push
 * @returns {Promise<{ fragments: object[], sequence: number }>} The page, and the sequence it reaches.
 */
export async function pullPage(connection, accountId, { afterSequence, sequenceBeforePush, push }) {
  const lastSequence = Math.min(afterSequence + MAX_SYNC_RECORDS, sequenceBeforePush);
  const window = { afterSequence, lastSequence, maxBytes: PAGE_BYTES };
  const earlierFragments =
    afterSequence < lastSequence ? await findFragments(connection, accountId, window) : [];

  const reachesPush = lastSequence === sequenceBeforePush;
  const fragments = reachesPush ? [...earlierFragments, ...push.fragments] : earlierFragments;
  const endIndex = findPageEndIndex(fragments);
  if (endIndex === -1) {
    return { fragments, sequence: reachesPush ? push.head.sequence : lastSequence };
  }
  return {
    fragments: fragments.slice(0, endIndex + 1),
    sequence: fragments[endIndex].lastSequence,
  };
}
