/**
 * Why sync has stopped, if only the user can make it continue.
 * @param {import('./engineState.js').SyncEngineState} state
 * @returns {'sessionExpired' | 'needsChoice' | 'rejected' | null}
 */
export function getSyncAlert({ status, isSignedIn, isSessionExpired, rejectedCount }) {
  if (isSessionExpired) return 'sessionExpired';
  if (status === 'needsChoice') return 'needsChoice';
  if (isSignedIn && rejectedCount > 0) return 'rejected';
  return null;
}
