import type { JourneySummary } from '@tidy/api';
import type { Journeys } from '../journeys';
import { currentSession, refreshUser } from '../session';

/**
 * A journey that the device holds stays listed until the server says that the user has left it:
 * one that is merely unknown may have been lost in a restore. Gives those that are unknown.
 */
export async function refreshList(journeys: Journeys): Promise<JourneySummary[]> {
  const before = journeys.list.getState().items;
  const { items } = await journeys.api('GET /api/journeys');
  // A slow reply must not undo a join or a removal that overtook it.
  if (journeys.list.getState().items !== before) return refreshList(journeys);

  const unlisted = journeys
    .held()
    .filter(({ journeyId }) => !items.some(({ id }) => id === journeyId));
  const kept = before.filter(({ id }) => unlisted.some(({ journeyId }) => journeyId === id));
  journeys.change({ items: [...items, ...kept] });
  // If the user has left the journey, this sync finds out, and sets `left` on its connection.
  for (const { load } of unlisted) {
    load()
      .then(({ sync }) => sync())
      .catch(() => {});
  }

  const session = currentSession();
  const current = items.find(({ role, endedAt }) => role === 'owner' && endedAt === null);
  if (session && current && current.id !== session.user.journeyId) await refreshUser(session);
  return kept;
}
