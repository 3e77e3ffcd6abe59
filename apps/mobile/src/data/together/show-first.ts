import type { Journeys } from '../journeys';
import { refreshList } from './refresh-list';

/** Shows the journey that a notification is about, before its screen opens. Gives whether it could. */
export async function showFirst(journeys: Journeys, journeyId: string): Promise<boolean> {
  const isListed = (): boolean => journeys.list.getState().items.some(({ id }) => id === journeyId);
  try {
    if (!isListed()) await refreshList(journeys);
    if (isListed()) await journeys.show(journeyId);
    return isListed();
  } catch {
    return false;
  }
}
