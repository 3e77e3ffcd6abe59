import { useRef } from 'react';

export const DOUBLE_TAP_MS = 400;

/** For a button whose place the next thing takes, where a double tap would answer that one unseen. */
export function useSingleTap(): (action: () => unknown) => void {
  const tappedAt = useRef(-Infinity);
  return (action) => {
    if (performance.now() - tappedAt.current < DOUBLE_TAP_MS) return;
    tappedAt.current = performance.now();
    action();
  };
}
