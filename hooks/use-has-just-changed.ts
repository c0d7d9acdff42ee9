import { useEffect, useState } from 'react';

/** Longer than the interval between the two taps of a double tap. */
const SETTLE_TIMEOUT_MS = 800;

/** True for a moment after `value` changes, so that a tap aimed at the previous content can be ignored. */
export function useHasJustChanged(value: string | boolean | undefined): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    if (value === settledValue) return;
    const timer = setTimeout(() => setSettledValue(value), SETTLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [value, settledValue]);
  return value !== settledValue;
}
