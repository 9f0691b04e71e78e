import { useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Wraps a list's handler for removing a row. The next row's button moves under the finger,
 * so the second tap of a double tap is ignored.
 */
export default function useDoubleTapGuard(handler) {
  const lastTapTime = useRef(-Infinity);

  return function handleTap(...args) {
    const now = performance.now();
    if (now - lastTapTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTime.current = now;
    handler(...args);
  };
}
