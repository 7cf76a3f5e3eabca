// The body of a sync reply. Stored records are JSON already, so they are spliced in as bytes
// rather than parsed and serialized again.
import { groupBy } from '@plumjar/core';
import { encodeCursor } from './cursor.js';

function listChangeParts(fragments) {
  const groups = groupBy(fragments, ({ collection }) => collection);
  return [...groups].flatMap(([collection, group], index) => [
    index === 0 ? '' : ',',
    `"${collection}":[`,
    group.map(({ json }) => json).join(','),
    ']',
  ]);
}

/**
 * @param {import('./syncService.js').SyncResult} result
 * @returns {Buffer}
 */
export function serializeSyncReply({ cursor, fragments, hasMore, rejected, isReset }) {
  const parts = [
    `{"cursor":"${encodeCursor(cursor)}","hasMore":${hasMore},`,
    isReset ? '"reset":true,' : '',
    `"rejected":${JSON.stringify(rejected)},"changes":{`,
    ...listChangeParts(fragments),
    '}}',
  ];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
