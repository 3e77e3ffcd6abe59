import { useRef, useState } from 'react';
import { failureMessage } from './failure-message';

export interface Request {
  readonly busy: boolean;
  /** What the last run threw, until the next run or `reset`. */
  readonly error: unknown;
  /** That error in words. */
  readonly failure: string | undefined;
  /** Does nothing while a run is under way, so a double tap sends once. */
  readonly run: (action: () => Promise<unknown>) => void;
  readonly reset: () => void;
}

/** The state of something that a button starts, and that takes a while and may fail. */
export function useRequest(explain: (error: unknown) => string = failureMessage): Request {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  function run(action: () => Promise<unknown>): void {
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

  const failure = error === undefined ? undefined : explain(error);
  return { busy, error, failure, run, reset: () => setError(undefined) };
}
