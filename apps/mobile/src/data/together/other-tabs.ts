import { onStoreChangedElsewhere } from '@/platform/device-store';
import { isWiped } from '@/platform/wiped-accounts';
import type { Connection, Journeys } from '../journey';
import { storedJourneyList } from '../journey-list';
import { forgetJourney } from './clear-journey';

/** Its storage stays shut, so the journey needs a new connection should it come back. */
function letGo(journeys: Journeys, connection: Connection): void {
  const { journeyId } = connection;
  const { items, shownId } = journeys.list.getState();
  forgetJourney(journeys, connection);
  journeys.drop(journeyId);
  journeys.list.setState({ items: items.filter(({ id }) => id !== journeyId) });
  if (shownId === journeyId) journeys.change({ shownId: null });
}

/**
 * Takes in the journeys that another tab has joined, left or recovered. The server may tell this
 * one nothing, since a tab without company has no live connection. Each tab shows what it likes.
 */
export function followOtherTabs(journeys: Journeys): () => void {
  const { session, list } = journeys;
  return onStoreChangedElsewhere(() => {
    if (isWiped(session.user.id)) return;
    for (const connection of journeys.erased()) letGo(journeys, connection);
    const known = list.getState();
    const next = { ...known, ...storedJourneyList(session.user.id).read(), shownId: known.shownId };
    if (JSON.stringify(next) !== JSON.stringify(known)) list.setState(next);
  });
}
