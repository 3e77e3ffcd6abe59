import { journeySeenBy } from '@tidy/sync/server';
import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { syncJourney } from './actions.ts';
import type { Ledgers } from './ledgers.ts';
import { noSuchJourney, requireMembership } from './policy.ts';

export function journeyRoutes(
  { db }: Context,
  ledgers: Ledgers,
): Handlers<'GET /api/journeys/:id' | 'POST /api/journeys/:id/sync'> {
  return {
    async 'GET /api/journeys/:id'({ caller, params }) {
      const { journey, role } = await requireMembership(db, caller.userId, params.id);
      const view = journeySeenBy(role, await ledgers.read(journey));
      if (!view) throw noSuchJourney();
      return view;
    },

    async 'POST /api/journeys/:id/sync'({ caller, params, body, now }) {
      const membership = await requireMembership(db, caller.userId, params.id);
      return syncJourney(ledgers, membership, body, now);
    },
  };
}
