// Sign-in with Apple or Google, as features see it.

/** @typedef {'apple' | 'google'} Provider */

/**
 * @typedef {object} Identity
 * @property {Provider[]} providers Those that are configured for this platform, in display order.
 * @property {(provider: Provider) => Promise<import('./backend.js').Credentials | null>} requestCredentials
 *   Shows the provider's sign-in. Resolves to null if the user cancels, and rejects with an
 *   IdentityError. Call it from a press handler, or a browser blocks its popup.
 */

export class IdentityError extends Error {
  /** @param {'popupBlocked' | 'provider'} code */
  constructor(code, cause) {
    super(`Sign-in failed: ${code} (${cause.message})`, { cause });
    this.code = code;
  }
}
