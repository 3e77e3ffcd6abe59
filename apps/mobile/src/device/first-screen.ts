import { useEffect, useState } from 'react';

const SETTLE_MS = 500;

let markDrawn = (): void => {};
const drawn = new Promise<void>((resolve) => (markDrawn = resolve));

export function markFirstScreenDrawn(): void {
  markDrawn();
}

/** Holds background work back until the first screen has had the device and network to itself. */
export function afterFirstScreen(task: () => void): () => void {
  let cancelled = false;
  void drawn.then(() =>
    setTimeout(() => {
      if (!cancelled) task();
    }, SETTLE_MS),
  );
  return () => {
    cancelled = true;
  };
}

export function useAfterFirstScreen(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => afterFirstScreen(() => setSettled(true)), []);
  return settled;
}
