import { useEffect, useState } from 'react';
import { useJourneys } from '@/data/journey';
import { refreshList } from '@/data/together/refresh-list';

/** Asks the server for the journeys when a screen opens. The stored list shows meanwhile. */
export function useFreshList(): { error: unknown; retry: () => void } {
  const journeys = useJourneys();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (error === undefined) refreshList(journeys).catch(setError);
  }, [journeys, error]);
  return { error, retry: () => setError(undefined) };
}
