import { useJourneys } from '@/data/journey';
import { refreshList } from '@/data/together/refresh-list';
import { useLoaded } from '@/data/use-loaded';

/** Asks the server for the journeys when a screen opens. The stored list shows meanwhile. */
export function useFreshList(): { error: unknown; retry: () => void } {
  const journeys = useJourneys();
  return useLoaded(() => refreshList(journeys));
}
