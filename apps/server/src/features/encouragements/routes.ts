import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { noSuchPost } from '../posts/index.ts';
import { requirePresent } from '../visibility/index.ts';
import { encourage, takeBack, type Outcome } from './queries.ts';

function countAfter([outcome]: Outcome[]): number {
  const { count } = requirePresent(outcome);
  if (count === null) throw noSuchPost();
  return count;
}

export function encouragementRoutes({
  db,
}: Context): Handlers<`${'PUT' | 'DELETE'} /api/posts/:id/encouragement`> {
  return {
    async 'PUT /api/posts/:id/encouragement'({ caller, params, now }) {
      const outcome = await encourage(db, caller.userId, params.id, new Date(now));
      return { encouraged: true, encourageCount: countAfter(outcome) };
    },

    async 'DELETE /api/posts/:id/encouragement'({ caller, params }) {
      const outcome = await takeBack(db, caller.userId, params.id);
      return { encouraged: false, encourageCount: countAfter(outcome) };
    },
  };
}
