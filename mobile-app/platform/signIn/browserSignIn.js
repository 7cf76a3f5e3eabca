// OpenID Connect through the system browser on a phone, or through a popup on the web.
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

// What Google and Apple, respectively, redirect with when the user declines on their page.
const CANCELLATION_CODES = ['access_denied', 'user_cancelled_authorize'];

/**
 * @typedef {object} BrowserClient
 * @property {{ authorizationEndpoint: string, tokenEndpoint?: string }} discovery
 * @property {string} clientId
 * @property {string} redirectUri
 * @property {'code' | 'id_token' | 'code id_token'} responseType 'code' uses PKCE.
 * @property {string[]} [scopes]
 * @property {string} [prompt]
 * @property {Record<string, string>} [extraParams]
 */

async function exchangeCode({ clientId, redirectUri, discovery }, code, codeVerifier) {
  const extraParams = { code_verifier: codeVerifier };
  const tokens = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery);
  return tokens.idToken;
}

/**
 * @param {BrowserClient} client
 * @returns {Promise<string | null>} The ID token, or null on cancellation.
 */
export async function requestBrowserIdToken(client, nonce) {
  const isCodeFlow = client.responseType === 'code';
  const request = new AuthRequest({
    ...client,
    usePKCE: isCodeFlow,
    extraParams: { ...client.extraParams, nonce },
  });
  const { type, params, error } = await request.promptAsync(client.discovery);
  if (type === 'error' && !CANCELLATION_CODES.includes(params.error)) throw error;
  if (type !== 'success') return null;
  return isCodeFlow ? exchangeCode(client, params.code, request.codeVerifier) : params.id_token;
}

/**
 * In a web sign-in popup, hands the provider's reply to the opening tab, which closes the popup.
 * @returns {boolean} Whether this page is that popup. The app must not start in it, because the
 *   opening tab holds the storage lock.
 */
export const completeSignInPopup = () => maybeCompleteAuthSession().type === 'success';
