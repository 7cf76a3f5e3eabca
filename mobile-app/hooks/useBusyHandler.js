import { useRef, useState } from 'react';

/**
 * Wraps an async `handler` so that calls are ignored while an earlier call is pending.
 *
 * @returns {[Function, boolean]} The wrapped handler, and whether a call is pending.
 */
export function useBusyHandler(handler) {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the state update renders.
  const isBusyRef = useRef(false);

  async function runHandler(...parameters) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await handler(...parameters);
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return [runHandler, isBusy];
}
