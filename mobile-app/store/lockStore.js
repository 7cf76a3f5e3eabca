// Whether the parent lock is engaged, the pending requests for the PIN, and changes to the lock.
// The lock itself is the `parentLock` setting, so wrong attempts and a reset survive a restart.
import {
  createParentLock,
  isPinResetDue,
  recordFailedAttempt,
  recordUnlock,
  schedulePinReset,
  verifyPin,
} from '@plumjar/core';
import { createStore } from 'zustand/vanilla';

/** Every asynchronous method except requestUnlock rejects if the settings cannot be saved. */
export function createLockStore({ settingsStore, clockStore, createId }) {
  const getLock = () => settingsStore.getState().parentLock;
  const getNow = () => clockStore.readClock().now;
  const updateLock = (update) =>
    settingsStore.update(({ parentLock }) => ({ parentLock: parentLock && update(parentLock) }));

  const store = createStore(() => ({
    isLocked: getLock() !== null,
    isPromptOpen: false,
    requestCount: 0,
  }));
  let promptResolvers = [];

  function closePrompt({ isLocked }) {
    store.setState({ isLocked, isPromptOpen: false });
    promptResolvers.forEach((resolve) => resolve(!isLocked));
    promptResolvers = [];
  }

  /** Opens the PIN prompt if locked. Resolves to whether the app is unlocked afterwards. */
  function requestUnlock() {
    const { isLocked, requestCount } = store.getState();
    if (!isLocked) return Promise.resolve(true);
    store.setState({ isPromptOpen: true, requestCount: requestCount + 1 });
    return new Promise((resolve) => promptResolvers.push(resolve));
  }

  /** Unlocks even if the write fails, so that a parent can still back up a full device. */
  async function unlock() {
    try {
      await updateLock(recordUnlock);
    } finally {
      closePrompt({ isLocked: false });
    }
  }

  /** @returns {Promise<'correct' | 'incorrect' | 'throttled'>} */
  async function submitPin(pin) {
    const result = verifyPin(getLock(), pin, getNow());
    if (result === 'correct') await unlock();
    if (result === 'incorrect') await updateLock((lock) => recordFailedAttempt(lock, getNow()));
    return result;
  }

  function setPin(pin) {
    const usesBiometrics = getLock()?.usesBiometrics;
    return settingsStore.update({
      parentLock: createParentLock({ pin, salt: createId(), usesBiometrics }),
      lockOffer: 'closed',
      pinResetAt: null,
    });
  }

  /** Removes the lock if a requested reset is due. No record is changed. */
  async function applyDueReset() {
    const lock = getLock();
    if (!lock || !isPinResetDue(lock, getNow())) return;
    await settingsStore.update({ parentLock: null, pinResetAt: lock.resetAt });
    closePrompt({ isLocked: false });
  }

  const { getState, getInitialState, subscribe } = store;
  return {
    getState,
    getInitialState,
    subscribe,
    requestUnlock,
    cancelPrompt: () => closePrompt(getState()),
    lock: () => closePrompt({ isLocked: getLock() !== null }),
    unlock,
    submitPin,
    setPin,
    requestReset: () => updateLock((lock) => schedulePinReset(lock, getNow())),
    applyDueReset,
  };
}
