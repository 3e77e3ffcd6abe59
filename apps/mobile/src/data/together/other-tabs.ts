import { onStoreChangedElsewhere } from '@/platform/storage/device-store';
import { isWiped } from '@/platform/storage/wiped-accounts';
import type { Connection, Journeys } from '../journeys';
import { storedJourneyList } from '../storage/journey-list';
import { forgetJourney } from './clear-journey';

/**
 * The connection is dropped, since its storage stays closed. If the journey comes back, it gets a
 * new one.
 */
function letGo(journeys: Journeys, connection: Connection): void {
  const { journeyId } = connection;
  const { items, shownId } = journeys.list.getState();
  forgetJourney(journeys, connection);
  journeys.drop(journeyId);
  journeys.list.setState({ items: items.filter(({ id }) => id !== journeyId) });
  if (shownId === journeyId) journeys.change({ shownId: null });
}

/**
 * Follows the journeys that another tab joins, leaves or recovers. The server may not tell this
 * tab, since only shared journeys have a live connection. Each tab keeps its own choice of journey
 * to show.
 */
export function followOtherTabs(journeys: Journeys): () => void {
  const { session, list } = journeys;
  const letGoOfErased = (): void => journeys.erased().forEach((each) => letGo(journeys, each));
  // This code arrives after the first screen, and another tab may have left a journey meanwhile.
  letGoOfErased();
  return onStoreChangedElsewhere(() => {
    if (isWiped(session.user.id)) return;
    letGoOfErased();
    const known = list.getState();
    const next = { ...known, ...storedJourneyList(session.user.id).read(), shownId: known.shownId };
    if (JSON.stringify(next) !== JSON.stringify(known)) list.setState(next);
  });
}
