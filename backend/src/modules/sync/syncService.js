// One sync call: store the push, then read the next page of the pull.
import { countRecords } from '@plumjar/core';
import { createInvalidSessionError } from '../../shared/HttpError.js';
import { isInitialCursor } from './cursor.js';
import { findHistory, lockHistory } from './historyRepository.js';
import { pullPage } from './pullPage.js';
import { pushRecords, rejectOverQuota } from './pushRecords.js';

/**
 * @typedef {object} SyncResult
 * @property {import('./cursor.js').Cursor} cursor
 * @property {import('./recordRepository.js').Fragment[]} fragments
 * @property {boolean} hasMore
 * @property {{ id: string | null, reason: string }[]} rejected
 * @property {boolean} isReset The server has lost history that the request's cursor had seen.
 */

/** The account can be deleted between the session lookup and this point. */
function requireHistory(history) {
  if (!history) throw createInvalidSessionError();
  return history;
}

async function applyPush(connection, accountId, request, quotaBytes) {
  const { cursor, records } = request;
  // A pull needs no lock: every row up to a committed head is committed too.
  if (countRecords(records) === 0) {
    const history = requireHistory(await findHistory(connection, accountId, cursor));
    return { history, push: { head: history.head, fragments: [], rejected: [] } };
  }
  return connection.runTransaction(async () => {
    const history = requireHistory(await lockHistory(connection, accountId, cursor));
    const push =
      history.storedBytes >= quotaBytes
        ? rejectOverQuota(history.head, request)
        : await pushRecords(connection, accountId, history.head, request);
    return { history, push };
  });
}

/** @returns {Promise<SyncResult>} */
export async function syncAccount(connection, accountId, request, quotaBytes) {
  const { cursor } = request;
  const { history, push } = await applyPush(connection, accountId, request, quotaBytes);
  const isReset = !history.includesCursor && !isInitialCursor(cursor);
  const { fragments, sequence } = await pullPage(connection, accountId, {
    afterSequence: isReset ? 0 : cursor.sequence,
    sequenceBeforePush: history.head.sequence,
    push,
  });
  return {
    cursor: { sequence, commitId: push.head.commitId },
    fragments,
    hasMore: sequence < push.head.sequence,
    rejected: [...request.rejected, ...push.rejected],
    isReset,
  };
}
