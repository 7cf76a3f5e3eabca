import { useRef, useState } from 'react';
import { yieldToEventLoop } from '../services/yieldToEventLoop';

const RENDER_INTERVAL_MS = 100;

/**
 * The progress of long work on the JavaScript thread. Awaiting `reportProgress(fraction)` yields to
 * the event loop about ten times a second, so that the bar renders.
 * @returns {{ progress: number, reportProgress: Function, resetProgress: () => void }}
 */
export function useProgress() {
  const [progress, setProgress] = useState(0);
  const lastRenderTimeRef = useRef(0);

  function resetProgress() {
    lastRenderTimeRef.current = performance.now();
    setProgress(0);
  }

  async function reportProgress(fraction) {
    if (performance.now() - lastRenderTimeRef.current < RENDER_INTERVAL_MS) return;
    setProgress(fraction);
    await yieldToEventLoop();
    lastRenderTimeRef.current = performance.now();
  }

  return { progress, reportProgress, resetProgress };
}
