// The session, kept in secure storage. The state changes only after a write has succeeded.
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

const SESSION_KEY = 'plumjar.session';

/**
 * @param {object} options
 * @param {import('../../../services/secureStore.js').SecureStore} options.secureStore
 * @param {import('../../../services/backend.js').Backend} options.backend
 */
export function createSessionStore({ secureStore, backend }) {
  const store = createStore(() => ({ session: null, isExpired: false, tokensToRevoke: [] }));
  const writeQueue = new Mutex();
  const revocationQueue = new Mutex();

  function updateState(getPatch) {
    return writeQueue.runExclusive(async () => {
      const state = { ...store.getState(), ...getPatch(store.getState()) };
      const isEmpty = !state.session && !state.isExpired && state.tokensToRevoke.length === 0;
      if (isEmpty) await secureStore.removeItem(SESSION_KEY);
      else await secureStore.setItem(SESSION_KEY, JSON.stringify(state));
      store.setState(state);
    });
  }

  /** An unreadable value, such as one restored from another phone, counts as signed out. */
  function loadSession() {
    return writeQueue.runExclusive(async () => {
      try {
        store.setState({ ...JSON.parse(await secureStore.getItem(SESSION_KEY)) });
      } catch (error) {
        console.warn(`Failed to read ${SESSION_KEY} from secure storage: ${error.name}`);
      }
    });
  }

  /** Never rejects: a token that could not be revoked stays listed for the next call. */
  function revokeTokens() {
    return revocationQueue.runExclusive(() =>
      Promise.allSettled(store.getState().tokensToRevoke.map(revokeToken)),
    );
  }

  async function revokeToken(token) {
    await backend.deleteSession(token).catch((error) => {
      if (error.code !== 'unauthorized') throw error;
    });
    await updateState(({ tokensToRevoke }) => ({
      tokensToRevoke: tokensToRevoke.filter((otherToken) => otherToken !== token),
    }));
  }

  /** Does not wait for the previous token's revocation, so it works offline. */
  async function replaceSession(nextSession) {
    await updateState(({ session, tokensToRevoke }) => ({
      session: nextSession,
      isExpired: false,
      tokensToRevoke: session ? [...tokensToRevoke, session.token] : tokensToRevoke,
    }));
    revokeTokens();
  }

  /** Changes nothing if `refusedSession` has been replaced meanwhile. */
  function expireSession(refusedSession) {
    return updateState(({ session }) =>
      session === refusedSession ? { session: null, isExpired: true } : {},
    );
  }

  const { getState, subscribe } = store;
  return { getState, subscribe, loadSession, replaceSession, expireSession, revokeTokens };
}
