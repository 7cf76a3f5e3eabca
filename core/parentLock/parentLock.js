// The PIN of one device: its hash, the delay after wrong attempts, and the reset of a forgotten PIN.
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/**
 * @typedef {object} ParentLock A device setting, never synced or backed up.
 * @property {string} salt
 * @property {number} iterationCount
 * @property {string} hash
 * @property {boolean} usesBiometrics
 * @property {number} failureCount Wrong attempts since the last unlock.
 * @property {string | null} failedAt The time of the last wrong attempt.
 * @property {string | null} resetAt When a requested reset removes the lock.
 */

export const PIN_LENGTH = 4;

// Hermes has no JIT, so a higher count would delay every unlock noticeably.
const ITERATION_COUNT = 1000;
const RESET_DELAY_MS = 24 * 60 * 60 * 1000;
// Indexed by failureCount. The last value also applies to every higher count.
const RETRY_DELAYS_SECONDS = [0, 0, 0, 0, 0, 30, 60, 300, 900];

const hashPin = (pin, { salt, iterationCount }) =>
  bytesToHex(pbkdf2(sha256, pin, salt, { c: iterationCount }));

/** The first PIN_LENGTH digits of typed text. Full-width digits count. */
export const normalizePin = (text) =>
  text.normalize('NFKC').replace(/\D/g, '').slice(0, PIN_LENGTH);

/** A successful unlock clears the wrong attempts and cancels a requested reset. */
export const recordUnlock = (lock) => ({ ...lock, failureCount: 0, failedAt: null, resetAt: null });

/** @returns {ParentLock} */
export function createParentLock({ pin, salt, usesBiometrics = false }) {
  const hashOptions = { salt, iterationCount: ITERATION_COUNT };
  return recordUnlock({ ...hashOptions, hash: hashPin(pin, hashOptions), usesBiometrics });
}

/** The time until the next attempt is allowed, or 0. */
export function getRetryDelaySeconds({ failureCount, failedAt }, now) {
  if (failedAt === null) return 0;
  const delaySeconds = RETRY_DELAYS_SECONDS[failureCount] ?? RETRY_DELAYS_SECONDS.at(-1);
  // Absolute, so that a clock which was set back by a year cannot block the PIN for a year.
  const elapsedSeconds = Math.abs(Date.parse(now) - Date.parse(failedAt)) / 1000;
  return Math.max(0, Math.ceil(delaySeconds - elapsedSeconds));
}

/** @returns {'correct' | 'incorrect' | 'throttled'} While throttled, `pin` is not compared. */
export function verifyPin(lock, pin, now) {
  if (getRetryDelaySeconds(lock, now) > 0) return 'throttled';
  return hashPin(pin, lock) === lock.hash ? 'correct' : 'incorrect';
}

export function recordFailedAttempt(lock, now) {
  return { ...lock, failureCount: lock.failureCount + 1, failedAt: now };
}

/** A repeated request keeps the first deadline. */
export function schedulePinReset(lock, now) {
  const resetAt = lock.resetAt ?? new Date(Date.parse(now) + RESET_DELAY_MS).toISOString();
  return { ...lock, resetAt };
}

export const isPinResetDue = ({ resetAt }, now) => resetAt !== null && now >= resetAt;
