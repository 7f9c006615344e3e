import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Returns a function to call on each tap, which returns true for the second tap of a double tap. */
export function useDoubleTapCheck(): () => boolean {
  const lastTapTimeMs = useRef(0);
  return () => {
    if (Date.now() - lastTapTimeMs.current < DOUBLE_TAP_INTERVAL_MS) return true;
    lastTapTimeMs.current = Date.now();
    return false;
  };
}
