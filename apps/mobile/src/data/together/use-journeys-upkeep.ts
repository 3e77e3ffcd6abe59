import { useEffect } from 'react';
import { useConnection, useJourneys } from '../journeys';
import { startLater } from '../start-later';

const loadUpkeep = () => import('./upkeep');

/** Call it once, above all of a member's screens. */
export function useJourneysUpkeep(): void {
  const journeys = useJourneys();
  const shown = useConnection();
  useEffect(
    () => startLater(loadUpkeep, ({ startJourneysUpkeep }) => startJourneysUpkeep(journeys, shown)),
    [journeys, shown],
  );
}
