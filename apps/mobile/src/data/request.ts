import { useRef, useState } from 'react';

export interface Request {
  readonly busy: boolean;
  /** What the last run threw, until the next run or `reset`. */
  readonly error: unknown;
  /** Does nothing while a run is under way, so a double tap sends once. */
  readonly run: (action: () => Promise<void>) => void;
  readonly reset: () => void;
}

/** The state of something that a button asks the server to do. */
export function useRequest(): Request {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  function run(action: () => Promise<void>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    void action()
      .catch(setError)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { busy, error, run, reset: () => setError(undefined) };
}
