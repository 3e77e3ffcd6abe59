import type { JourneySummary } from '@tidy/api';
import { NO_LIST, storedJourneyList, summaryIn } from '../journey-list';
import { sessionApi } from './clients';
import type { Session } from './session-state';

/** For someone who has never used their own: the latest that goes on, helping before watching. */
function visitedJourney(items: readonly JourneySummary[]): JourneySummary | undefined {
  const open = items.filter(({ endedAt }) => endedAt === null);
  if (!open.some(({ role, dormant }) => role === 'owner' && dormant)) return undefined;
  return (
    open.findLast(({ role }) => role === 'helper') ??
    open.findLast(({ role }) => role === 'watcher')
  );
}

/** Chooses the journey that a session opens on, unless the user has chosen one on this device. */
export async function chooseFirstShown({ token, user }: Session): Promise<void> {
  const stored = storedJourneyList(user.id);
  const list = stored.read() ?? NO_LIST;
  if (user.journeyId === null || list.shownId !== null) return;
  const { items } = await sessionApi(token)('GET /api/journeys');
  const visited = visitedJourney(items);
  if (!visited) return;
  const added = items.filter(({ id }) => !summaryIn(list, id));
  stored.write({ ...list, items: [...list.items, ...added], shownId: visited.id });
}
