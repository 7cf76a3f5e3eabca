// An in-memory Backend, for tests and for development without a database. It merges with core's
// rules, as the real one does, and can simulate delay, failure and a refused session.
import { MAX_SYNC_RECORDS, MAX_SYNC_REQUEST_BYTES, countRecords, deriveId } from '@plumjar/core';
import { BackendError } from '@plumjar/mobile-app/services/backend.js';
import { createFakeAccount, syncFakeAccount } from './fakeAccount.js';

const ACCOUNT_ID_NAMESPACE = '6f1b7a52-3c0e-4d8a-9b47-2e5d8c1f0a63';

/** As over HTTP, the two sides share no objects. */
const cloneJson = (value) => JSON.parse(JSON.stringify(value));

function exceedsRequestLimits(request) {
  const byteCount = new TextEncoder().encode(JSON.stringify(request)).length;
  return byteCount > MAX_SYNC_REQUEST_BYTES || countRecords(request.changes) > MAX_SYNC_RECORDS;
}

/**
 * @param {{ createId: () => string, getCurrentTime: () => Date, pageSize?: number }} options
 * @returns The Backend's calls, and the controls that follow them below.
 */
export function createFakeBackend({ createId, getCurrentTime, pageSize = MAX_SYNC_RECORDS }) {
  const accountsById = new Map();
  const accountIdsByLogin = new Map();
  const accountIdsByToken = new Map();
  const usedNonces = new Set();
  let delayMs = 0;
  let failure = null;

  /** A login's first account has the same id after a reload, as a restored server's would. */
  function findOrCreateAccountId(login) {
    const previousId = accountIdsByLogin.get(login);
    if (accountsById.has(previousId)) return previousId;
    const accountId = deriveId(login, previousId ?? ACCOUNT_ID_NAMESPACE);
    accountIdsByLogin.set(login, accountId);
    accountsById.set(accountId, createFakeAccount());
    return accountId;
  }

  function requireAccountId(token) {
    const accountId = accountIdsByToken.get(token);
    if (!accountsById.has(accountId)) throw new BackendError('unauthorized');
    return accountId;
  }

  function withSimulatedNetwork(handleCall) {
    return async (...parameters) => {
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (failure) throw new BackendError(failure.code, failure);
      return handleCall(...cloneJson(parameters));
    };
  }

  return {
    createSession: withSimulatedNetwork(({ provider, idToken, nonce }) => {
      if (usedNonces.has(nonce)) throw new BackendError('unauthorized');
      usedNonces.add(nonce);
      const token = createId();
      const accountId = findOrCreateAccountId(`${provider}:${idToken}`);
      accountIdsByToken.set(token, accountId);
      return { token, accountId };
    }),
    sync: withSimulatedNetwork((token, request) => {
      const account = accountsById.get(requireAccountId(token));
      if (exceedsRequestLimits(request)) throw new BackendError('tooLarge');
      const context = { now: getCurrentTime().toISOString(), createId, pageSize };
      return cloneJson(syncFakeAccount(account, request, context));
    }),
    deleteSession: withSimulatedNetwork((token) => {
      requireAccountId(token);
      accountIdsByToken.delete(token);
    }),
    deleteAccount: withSimulatedNetwork((token) => {
      accountsById.delete(requireAccountId(token));
    }),

    /** Single-use credentials. The same `subject` signs in to the same account. */
    createCredentials: (subject, provider = 'google') => ({
      provider,
      idToken: subject,
      nonce: createId(),
    }),
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    /** @param {{ code: string, retryAfterMs?: number } | null} nextFailure Fails every call. */
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    /** Every current token gets a 401 from now on. */
    expireSessions: () => accountIdsByToken.clear(),
    backUpAccount: (accountId) => cloneJson(accountsById.get(accountId)),
    restoreAccount(accountId, backup) {
      accountsById.set(accountId, cloneJson(backup));
    },
  };
}
