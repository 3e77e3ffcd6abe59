import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { StreamedJson } from '../../http/paced-stream.ts';
import { rateLimitInMemory } from '../../http/rate-limit.ts';
import { Turns } from '../../turns.ts';
import { syncJourney } from './actions.ts';
import type { JourneyStore } from './journey-store.ts';
import { noSuchJourney, requireMembership } from './policy.ts';
import { requireShortQueue, SYNCS } from './request-limits.ts';

export function journeyRoutes(
  context: Context,
  journeyStore: JourneyStore,
): Handlers<'GET /api/journeys/:id' | 'POST /api/journeys/:id/sync'> {
  const { db } = context;
  const countSync = rateLimitInMemory(SYNCS);
  const syncs = new Turns();
  return {
    async 'GET /api/journeys/:id'({ caller: { userId }, params }) {
      requireShortQueue(journeyStore.downloads, userId);
      const endTurn = await journeyStore.downloads.begin(userId);
      try {
        const { journey, role } = await requireMembership(db, userId, params.id);
        const { journey: view } = await journeyStore.readWhole(journey, role);
        if (!view) throw noSuchJourney();
        const reply = new StreamedJson(view);
        reply.stream.once('close', endTurn);
        return reply;
      } catch (error) {
        endTurn();
        throw error;
      }
    },

    async 'POST /api/journeys/:id/sync'({ caller: { userId }, params, body }) {
      await countSync(userId);
      requireShortQueue(syncs, userId);
      return syncs.take(userId, async () => {
        const membership = await requireMembership(db, userId, params.id);
        return syncJourney(context, journeyStore, membership, body);
      });
    },
  };
}
