import { useJourneys } from '@/data/journeys';
import { useUncachedQuery } from '@/data/request';
import { refreshList } from '@/data/together/refresh-list';

/** Asks the server for the journeys when a screen opens. The stored list shows meanwhile. */
export function useFreshList(): { error: unknown; retry: () => void } {
  const journeys = useJourneys();
  const { error, refetch } = useUncachedQuery(() => refreshList(journeys).then(() => null));
  return { error: error ?? undefined, retry: () => void refetch() };
}
