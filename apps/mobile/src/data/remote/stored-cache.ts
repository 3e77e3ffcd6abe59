import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import type { TextStore } from '@/platform/storage/text-store';
import { storedJson } from '../storage/stored-json';
import { isRecord } from './cached-things';

type Entry = DehydratedState['queries'][number];

export const MAX_REPLIES = 80;
/**
 * A browser gives an origin about 5 MB. The cache must leave most of it to drafts and the photo
 * queue.
 */
export const MAX_CHARACTERS = 600_000;
const STORED_PAGES = 2;
const SAVE_DELAY_MS = 250;

/** Only a list's top pages are stored, so nothing is stored for one that has dropped them. */
function storable(entry: Entry): Entry | undefined {
  const state = {
    ...entry.state,
    error: null,
    fetchFailureReason: null,
    status: 'success' as const,
  };
  const { data } = state;
  if (!isRecord(data) || !Array.isArray(data.pages) || !Array.isArray(data.pageParams)) {
    return { ...entry, state };
  }
  const [pages, pageParams] = [data.pages, data.pageParams].map((all: unknown[]) =>
    all.slice(0, STORED_PAGES),
  );
  const isTop = JSON.stringify(data.pageParams[0]) === '[]';
  return isTop ? { ...entry, state: { ...state, data: { pages, pageParams } } } : undefined;
}

/** Fills the cache from the device, and from then on stores its newest replies there. */
export function keepCacheStored(client: QueryClient, store: TextStore): void {
  const stored = storedJson<Entry[]>(store, 'server-replies');
  let saved = stored.read() ?? [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  hydrate(client, { queries: saved, mutations: [] });
  void client.invalidateQueries({ refetchType: 'none' });

  function save(): void {
    timer = undefined;
    const newestFirst = dehydrate(client, {
      shouldDehydrateQuery: ({ state }) => state.data !== undefined,
    }).queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    for (const { queryKey } of newestFirst.slice(MAX_REPLIES)) {
      client.removeQueries({ queryKey, exact: true, type: 'inactive' });
    }
    let characters = 0;
    saved = newestFirst
      .slice(0, MAX_REPLIES)
      .flatMap(
        (entry) => storable(entry) ?? saved.filter((old) => old.queryHash === entry.queryHash),
      )
      .filter((entry) => (characters += JSON.stringify(entry).length) <= MAX_CHARACTERS);
    try {
      stored.write(saved);
    } catch (error) {
      // A full device still works online.
      console.warn(error);
    }
  }

  client.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
}
