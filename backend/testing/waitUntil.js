import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20_000;

/** @param {() => boolean | Promise<boolean>} predicate */
export async function waitUntil(predicate) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadline) throw new Error(`False for ${TIMEOUT_MS} ms: ${predicate}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
