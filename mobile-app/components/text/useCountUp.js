import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants';

const MAX_STEP_COUNT = 12;
const STEP_INTERVAL_MS = DURATIONS_MS.countUp / MAX_STEP_COUNT;

/** Returns an integer that steps towards `targetValue` each time that it changes. */
export function useCountUp(targetValue) {
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(targetValue);
  const currentValueRef = useRef(targetValue);

  useEffect(() => {
    const distance = Math.abs(targetValue - currentValueRef.current);
    if (isMotionReduced || distance === 0) return undefined;

    const stepSize = Math.ceil(distance / MAX_STEP_COUNT);
    const intervalId = setInterval(() => {
      const remainder = targetValue - currentValueRef.current;
      currentValueRef.current += Math.sign(remainder) * Math.min(stepSize, Math.abs(remainder));
      setDisplayedValue(currentValueRef.current);
      if (currentValueRef.current === targetValue) clearInterval(intervalId);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [targetValue, isMotionReduced]);

  return isMotionReduced ? targetValue : displayedValue;
}
