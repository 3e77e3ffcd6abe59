import { setTimeout } from 'node:timers/promises';

/**
 * Runs `work` again and again, with a pause in between. Returns a function that stops this and
 * waits for the current run.
 */
export function keepPolling(
  rest: number,
  work: (stopping: AbortSignal) => Promise<void>,
  firstAfter = 0,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const pause = (length: number): Promise<void> =>
    setTimeout(length, undefined, { signal }).catch(() => {});
  const running = (async () => {
    if (firstAfter > 0) await pause(firstAfter);
    while (!signal.aborted) {
      await work(signal);
      await pause(rest);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
