import type { Api, JourneySummary } from '@tidy/api';
import { NO_LIST, storedJourneyList, summaryIn } from '../storage/journey-list';
import { sessionApi } from './clients';
import type { Session } from './session-state';

/**
 * For someone who has never used their own journey: the latest open one that they help in, or else
 * watch.
 */
function visitedJourney(items: readonly JourneySummary[]): JourneySummary | undefined {
  const open = items.filter(({ endedAt }) => endedAt === null);
  if (!open.some(({ role, dormant }) => role === 'owner' && dormant)) return undefined;
  return (
    open.findLast(({ role }) => role === 'helper') ??
    open.findLast(({ role }) => role === 'watcher')
  );
}

/**
 * Adds the server's journeys to the stored list, before the device holds any of them. Should a
 * restore lose one, only that list can tell that it was the user's own.
 */
export async function listNewJourneys(api: Api, userId: string): Promise<JourneySummary[]> {
  const { items } = await api('GET /api/journeys');
  const stored = storedJourneyList(userId);
  const list = stored.read() ?? NO_LIST;
  const added = items.filter(({ id }) => !summaryIn(list, id));
  stored.write({ ...list, items: [...list.items, ...added] });
  return items;
}

/** Chooses the journey that a session opens on, unless the user has chosen one on this device. */
export async function chooseFirstShown({ token, user }: Session): Promise<void> {
  if (user.journeyId === null) return;
  const visited = visitedJourney(await listNewJourneys(sessionApi(token), user.id));
  const stored = storedJourneyList(user.id);
  const list = stored.read() ?? NO_LIST;
  if (visited && list.shownId === null) stored.write({ ...list, shownId: visited.id });
}
