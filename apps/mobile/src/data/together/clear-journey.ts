import { dismissToast } from '@/platform/toasts';
import { markWiped } from '@/platform/wiped-accounts';
import type { Journeys } from '../journey';
import { eraseStorage, noteGone } from '../journey-storage';
import { remoteClient } from '../remote/client';

/** Takes a journey that the user no longer belongs to off the device, with its photos and drafts. */
export async function clearJourney(journeys: Journeys, journeyId: string): Promise<void> {
  const { session, list } = journeys;
  const { name, store } = journeys.connection(journeyId).storage;
  // That name is the whole account's, and its journey is always the user's own.
  if (name === session.user.id) return;
  const { items, shownId } = list.getState();
  markWiped(name);
  // It may name one of the journey's items, and offer an Undo that can no longer work.
  if (shownId === journeyId) dismissToast();
  journeys.change({
    items: items.filter(({ id }) => id !== journeyId),
    shownId: shownId === journeyId ? null : shownId,
  });
  store.clear();
  const { forget, queries } = remoteClient(session);
  forget(journeyId);
  // Reminders name its items.
  void queries.resetQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith('GET /api/notifications'),
  });
  await eraseStorage(name);
  // Last, so that a clearing that was cut short is done again at the next start.
  noteGone(session.user, journeyId);
  journeys.drop(journeyId);
}
