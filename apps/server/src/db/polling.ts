import { setTimeout } from 'node:timers/promises';

/** Runs `work` again and again, resting in between. Returns what ends that, once a run is over. */
export function keepPolling(
  rest: number,
  work: (stopping: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (!signal.aborted) {
      await work(signal);
      await setTimeout(rest, undefined, { signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
