// The backend's calls, as features see them.

/**
 * @typedef {object} Credentials What a platform sign-in returns.
 * @property {string} provider
 * @property {string} idToken
 * @property {string} nonce The value whose SHA-256 hex digest is the token's nonce claim.
 */

/** @typedef {{ token: string, accountId: string }} Session */

/** @typedef {{ cursor: string | null, changes: import('@plumjar/core').RecordSet }} SyncRequest */

/**
 * @typedef {object} Backend A call that fails rejects with a BackendError.
 * @property {(credentials: Credentials) => Promise<Session>} createSession
 * @property {(token: string, request: SyncRequest) => Promise<import('@plumjar/core').SyncReply>} sync
 * @property {(token: string) => Promise<void>} deleteSession Revokes the token.
 * @property {(token: string) => Promise<void>} deleteAccount Erases its records and sessions.
 */

/**
 * @typedef {'network' | 'unauthorized' | 'rateLimited' | 'unavailable' | 'tooLarge' | 'badRequest'} BackendErrorCode
 *   'network' means that no valid reply arrived, so the request may or may not have been processed.
 */

export class BackendError extends Error {
  /**
   * @param {BackendErrorCode} code
   * @param {{ detail?: string, retryAfterMs?: number }} [options]
   */
  constructor(code, { detail, retryAfterMs } = {}) {
    super(`Backend call failed: ${code}${detail ? ` (${detail})` : ''}`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
