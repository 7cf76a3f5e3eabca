import { useServices, useStores } from '../../../services/AppContext';
import { reportAccountError } from '../services/accountErrors';
import { chooseProvider } from '../services/signInPrompt';

/** Returns `signIn(provider)`, which reports a failure and resolves to whether it signed in. */
export function useSignIn() {
  const { identity } = useServices();
  const { syncEngine } = useStores();

  return async function signIn(provider) {
    try {
      const credentials = await identity.requestCredentials(provider);
      if (!credentials) return false;
      await syncEngine.signIn(credentials);
      return true;
    } catch (error) {
      reportAccountError(error);
      return false;
    }
  };
}

/**
 * Returns `requireSignIn(message)`, which asks a signed-out user to sign in, with `message` as the
 * reason, and resolves to whether the user is signed in.
 */
export function useRequireSignIn() {
  const { syncEngine } = useStores();
  const signIn = useSignIn();

  return async function requireSignIn(message) {
    if (syncEngine.getState().isSignedIn) return true;
    const provider = await chooseProvider(message);
    return provider !== null && signIn(provider);
  };
}
