import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { IdentityError } from '../../services/identity';
import { requestBrowserIdToken } from './browserSignIn';
import { requestAppleIdToken } from './nativeAppleSignIn';

/**
 * @typedef {{ provider: 'apple', isNative: true }
 *   | { provider: string } & import('./browserSignIn.js').BrowserClient} SignInClient
 */

/**
 * @param {SignInClient[]} clients
 * @returns {import('../../services/identity.js').Identity}
 */
export function createIdentity(clients) {
  /** The provider sees only the nonce's hash, so an intercepted ID token cannot open a session. */
  async function requestCredentials(provider) {
    const client = clients.find((candidate) => candidate.provider === provider);
    try {
      const nonce = randomUUID();
      const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const idToken = client.isNative
        ? await requestAppleIdToken(nonceHash)
        : await requestBrowserIdToken(client, nonceHash);
      return idToken === null ? null : { provider, idToken, nonce };
    } catch (error) {
      const code = error.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'popupBlocked' : 'provider';
      throw new IdentityError(code, error);
    }
  }

  return { providers: clients.map(({ provider }) => provider), requestCredentials };
}
