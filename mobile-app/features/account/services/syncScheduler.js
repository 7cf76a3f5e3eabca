// Decides when a sync runs: one at a time, at intervals, and after a delay when one has failed.
import { Mutex } from 'async-mutex';

export const POLL_INTERVAL_MS = 15_000;

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

/** The jitter keeps devices that failed together from retrying together. */
function getRetryDelay({ failureCount, retryAfterMs = 0, randomFraction }) {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) + (backoffMs * (1 + randomFraction)) / 2;
}

/**
 * @param {object} options
 * @param {() => Promise<void>} options.runSync
 * @param {() => boolean} options.canPoll When false, an expired timer starts no sync.
 * @param {{ setTimeout: Function, clearTimeout: Function }} options.timers
 * @param {() => number} options.getRandomFraction
 */
export function createSyncScheduler({ runSync, canPoll, timers, getRandomFraction }) {
  const queue = new Mutex();
  let queuedAttempt = null;
  let timer;
  let failureCount = 0;
  /** @type {'backoff' | 'retryAfter' | 'stopped' | null} */
  let pauseReason = null;

  function scheduleAttempt(delayMs, nextPauseReason) {
    if (pauseReason === 'stopped') return;
    pauseReason = nextPauseReason;
    timer = timers.setTimeout(() => {
      pauseReason = null;
      if (canPoll()) requestSync();
    }, delayMs);
  }

  async function attemptSync() {
    queuedAttempt = null;
    if (pauseReason) return;
    timers.clearTimeout(timer);
    try {
      await runSync();
      failureCount = 0;
      scheduleAttempt(POLL_INTERVAL_MS, null);
    } catch ({ retryAfterMs }) {
      failureCount += 1;
      const randomFraction = getRandomFraction();
      const delayMs = getRetryDelay({ failureCount, retryAfterMs, randomFraction });
      scheduleAttempt(delayMs, retryAfterMs ? 'retryAfter' : 'backoff');
    }
  }

  /** Requests made during a sync share one further sync. Does nothing while a retry is pending. */
  function requestSync() {
    queuedAttempt ??= queue.runExclusive(attemptSync);
    return queuedAttempt;
  }

  /** Skips the device's own retry delay, but not one that the server has asked for. */
  function forceSync() {
    return queue.runExclusive(() => {
      if (pauseReason === 'backoff') pauseReason = null;
      return attemptSync();
    });
  }

  function stop() {
    pauseReason = 'stopped';
    timers.clearTimeout(timer);
  }

  return { requestSync, forceSync, stop };
}
