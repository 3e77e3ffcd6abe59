import { dismissToast } from '@/platform/notifications/toasts';
import { markWiped } from '@/platform/storage/wiped-accounts';
import type { Connection, Journeys } from '../journeys';
import { remoteClient } from '../remote/client';
import { unlisting } from '../storage/journey-list';
import { eraseStorage, noteGone } from '../storage/journey-storage';

/** Ends what this tab has in memory of a journey that is leaving the device. */
export function forgetJourney({ session, list }: Journeys, connection: Connection): void {
  const { journeyId, storage } = connection;
  markWiped(storage.name);
  // A toast may name one of the journey's items, and offer an Undo that can no longer work.
  if (list.getState().shownId === journeyId) dismissToast();
  const { forget, queries } = remoteClient(session);
  forget(journeyId);
  // Cached notifications must go too, since reminders name the journey's items.
  void queries.resetQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith('GET /api/notifications'),
  });
}

/** Takes a journey that the user no longer belongs to off the device, with its photos and drafts. */
export async function clearJourney(journeys: Journeys, journeyId: string): Promise<void> {
  const { session, list } = journeys;
  const connection = journeys.connection(journeyId);
  const { name, store } = connection.storage;
  forgetJourney(journeys, connection);
  journeys.change(unlisting(list.getState(), journeyId));
  store.clear();
  await eraseStorage(name);
  // Last, so that a clearing that was cut short is done again at the next start.
  noteGone(session.user, journeyId);
  journeys.drop(journeyId);
}
