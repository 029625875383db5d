import { useRef } from 'react';

const DOUBLE_TAP_MS = 250;

/** Notes a press, and says whether it is only the second half of a double tap. */
export function useDoubleTap(): () => boolean {
  const pressedAt = useRef(0);
  return () => {
    if (Date.now() - pressedAt.current < DOUBLE_TAP_MS) return true;
    pressedAt.current = Date.now();
    return false;
  };
}
