// One session's access to the backend and to the family's records. Once it is closed it sends and
// commits nothing, so a late reply cannot reach the records of a later session.

export class ConnectionClosedError extends Error {
  code = 'signedOut';

  constructor() {
    super('The operation needs a session that has ended');
  }
}

/**
 * @param {object} options
 * @param {import('../../../services/backend.js').Session} options.session
 * @param {import('../../../services/backend.js').Backend} options.backend
 * @param {object} options.familyStore
 * @param {() => Promise<void>} options.onUnauthorized
 */
export function openAccountConnection({ session, backend, familyStore, onUnauthorized }) {
  const { accountId, token } = session;
  let isOpen = true;

  function assertOpen() {
    if (!isOpen) throw new ConnectionClosedError();
  }

  async function callBackend(sendRequest) {
    assertOpen();
    const reply = await sendRequest().catch(async (error) => {
      if (error.code === 'unauthorized') await onUnauthorized();
      throw error;
    });
    assertOpen();
    return reply;
  }

  /** Checks inside the store's queue, since the session can end while a write waits there. */
  function transact(update) {
    const updateIfOpen = (state) => {
      assertOpen();
      return update(state);
    };
    return familyStore.transact(updateIfOpen, { isBulk: true });
  }

  return {
    accountId,
    transact,
    runQuery: (query) => familyStore.runQuery(query, { isBulk: true }),
    getFamilyState: familyStore.getState,
    /** Whether the device's records belong to this account. Nothing is pushed until they do. */
    isLinked: () => familyStore.getState().syncState.accountId === accountId,
    sendSyncRequest: (request) => callBackend(() => backend.sync(token, request)),
    close() {
      isOpen = false;
    },
  };
}
