// The time as screens see it. app/useClockRefresh.js refreshes it each minute and on resume.
import { toLocalDate } from '@plumjar/core';
import { createStore } from 'zustand/vanilla';

/** @param {() => Date} getCurrentTime */
export function createClockStore(getCurrentTime) {
  /** @returns {{ now: string, today: string }} */
  function readClock() {
    const time = getCurrentTime();
    return { now: time.toISOString(), today: toLocalDate(time) };
  }

  const { getState, getInitialState, setState, subscribe } = createStore(readClock);
  return { getState, getInitialState, subscribe, readClock, refresh: () => setState(readClock()) };
}
