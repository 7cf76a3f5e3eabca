import { Mutex } from 'async-mutex';

/** Long enough for a change to render first, and for a burst of changes to share one run. */
export const JOB_DELAY_MS = 500;

/**
 * Calls `runJob` shortly after the start and after each change of `stores`, one run at a time.
 * A failed run is logged, and the next change retries it.
 *
 * @param {object} options
 * @param {string} options.name For the log.
 * @param {() => Promise<void>} options.runJob
 * @param {{ subscribe: Function }[]} options.stores
 * @returns {{ setIsForeground: (isForeground: boolean) => void, stop: () => void }}
 */
export function startBackgroundJob({ name, runJob, stores }) {
  const queue = new Mutex();
  let isForeground = true;
  let isRunRequested = false;
  let timeoutId = null;

  function cancelTimeout() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  async function runIfRequested() {
    if (!isRunRequested) return;
    isRunRequested = false;
    try {
      await runJob();
    } catch (error) {
      console.warn(`Background job "${name}" failed`, error);
    }
  }

  function enqueueRun() {
    cancelTimeout();
    queue.runExclusive(runIfRequested);
  }

  function requestRun() {
    isRunRequested = true;
    // The system suspends timers in the background, so a delayed run might never start.
    if (isForeground) timeoutId ??= setTimeout(enqueueRun, JOB_DELAY_MS);
    else enqueueRun();
  }

  const unsubscribers = stores.map((store) => store.subscribe(requestRun));
  requestRun();

  return {
    setIsForeground(value) {
      isForeground = value;
      requestRun();
    },
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      isRunRequested = false;
      cancelTimeout();
    },
  };
}
