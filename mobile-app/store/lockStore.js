// Whether the parent lock is engaged, and whether something is waiting for the PIN.
import { createStore } from 'zustand/vanilla';

export function createLockStore(settingsStore) {
  const hasPin = () => settingsStore.getState().parentLock !== null;
  const store = createStore(() => ({ isLocked: hasPin(), isPromptOpen: false }));
  let promptResolvers = [];

  function closePrompt(isUnlocked) {
    store.setState(({ isLocked }) => ({ isLocked: isLocked && !isUnlocked, isPromptOpen: false }));
    promptResolvers.forEach((resolve) => resolve(isUnlocked));
    promptResolvers = [];
  }

  /** Opens the PIN prompt if locked. Resolves to whether the app is unlocked afterwards. */
  function requestUnlock() {
    if (!store.getState().isLocked) return Promise.resolve(true);
    store.setState({ isPromptOpen: true });
    return new Promise((resolve) => promptResolvers.push(resolve));
  }

  const { getState, getInitialState, subscribe } = store;
  return {
    getState,
    getInitialState,
    subscribe,
    requestUnlock,
    unlock: () => closePrompt(true),
    cancelPrompt: () => closePrompt(false),
    lock: () => store.setState({ isLocked: hasPin() }),
  };
}
