import { setImmediate } from 'node:timers/promises';

export const START_TIME = Date.parse('2027-01-30T15:00:00Z');

/** Lets everything finish that waits only for in-memory storage and the fake backend. */
export const flushPromises = () => setImmediate();

/** One device's time and timers. They move only when a test moves them. */
export class ManualClock {
  time = START_TIME;
  #timers = new Set();

  setTimeout(callback, delayMs) {
    const timer = { callback, dueTime: this.time + delayMs };
    this.#timers.add(timer);
    return timer;
  }

  clearTimeout(timer) {
    this.#timers.delete(timer);
  }

  async advanceTime(durationMs) {
    const endTime = this.time + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...this.#timers].sort((left, right) => left.dueTime - right.dueTime);
      if (!timer || timer.dueTime > endTime) break;
      this.#timers.delete(timer);
      this.time = timer.dueTime;
      timer.callback();
    }
    this.time = endTime;
  }
}
