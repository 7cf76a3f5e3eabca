// One account of the fake backend: plain data, and the sync call that changes it.
import {
  buildRecordSet,
  concatRecordSets,
  flattenRecordSet,
  mergeRecords,
  validateRecordSet,
} from '@plumjar/core';
import { BackendError } from '@plumjar/mobile-app/services/backend.js';

/** `<sequence>.<commit id>`: how far the device has pulled, and the latest commit at that time. */
const CURSOR_PATTERN = /^(\d+)\.(.+)$/;
const INITIAL_COMMIT_ID = 'initial';

/** `rows` is in sequence order and holds the latest revision of each record. */
export const createFakeAccount = () => ({ rows: [], commitIds: [INITIAL_COMMIT_ID] });

function parseCursor(cursor) {
  const match = CURSOR_PATTERN.exec(cursor ?? `0.${INITIAL_COMMIT_ID}`);
  if (!match) throw new BackendError('badRequest', { detail: 'cursor: invalid format' });
  return { sequence: Number(match[1]), commitId: match[2] };
}

/** @returns {import('@plumjar/core').Rejection[]} */
function storeChanges(account, changes, context) {
  const validation = validateRecordSet(changes);
  const merge = mergeRecords(buildRecordSet(account.rows), validation.records, context);
  const lastSequence = account.rows.at(-1)?.sequence ?? 0;
  const newRows = flattenRecordSet(
    concatRecordSets([merge.accepted, { ledgerEntries: merge.corrections }]),
  ).map((entry, index) => ({ ...entry, sequence: lastSequence + index + 1 }));

  if (newRows.length > 0) {
    const newIds = new Set(newRows.map(({ record }) => record.id));
    account.rows = [...account.rows.filter(({ record }) => !newIds.has(record.id)), ...newRows];
    account.commitIds.push(context.createId());
  }
  return [...validation.rejected, ...merge.rejected];
}

/**
 * @param {{ now: string, createId: () => string, pageSize: number }} context
 * @returns {import('@plumjar/core').SyncReply}
 */
export function syncFakeAccount(account, request, context) {
  const cursor = parseCursor(request.cursor);
  const isReset = !account.commitIds.includes(cursor.commitId);
  const rejected = storeChanges(account, request.changes, context);

  const afterSequence = isReset ? 0 : cursor.sequence;
  const remainingRows = account.rows.filter(({ sequence }) => sequence > afterSequence);
  const page = remainingRows.slice(0, context.pageSize);
  return {
    cursor: `${page.at(-1)?.sequence ?? afterSequence}.${account.commitIds.at(-1)}`,
    changes: buildRecordSet(page),
    hasMore: remainingRows.length > page.length,
    rejected,
    ...(isReset && { reset: true }),
  };
}
