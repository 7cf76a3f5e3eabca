// Each tab keeps the index in memory, so a second tab that wrote would undo the first one's writes.
const LOCK_NAME = 'plumjar-storage';

let acquisition;

function requestLock(onBlocked) {
  return new Promise((resolve, reject) => {
    // The lock is held until this promise settles, which is never: closing the tab releases it.
    const holdLock = () => new Promise(() => resolve());
    const handleFirstAttempt = (lock) => {
      if (lock) return holdLock();
      onBlocked();
      return navigator.locks.request(LOCK_NAME, holdLock);
    };
    navigator.locks.request(LOCK_NAME, { ifAvailable: true }, handleFirstAttempt).catch(reject);
  });
}

/** @type {import('../services/interfaces.js').AcquireStorageLock} */
export function acquireStorageLock(onBlocked) {
  acquisition ??= requestLock(onBlocked);
  return acquisition;
}
