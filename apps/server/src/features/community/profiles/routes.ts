import { CATEGORY_KINDS, percentDone } from '@tidy/domain';
import type { Context } from '../../../context.ts';
import type { Handlers } from '../../../http/handlers.ts';
import { noSuchMember, presentingFor, presentMember } from '../members/index.ts';
import { addGoal, changeGoal, deleteGoal } from './goals.ts';
import { profileOf } from './queries.ts';

export function profileRoutes(
  context: Context,
): Handlers<'GET /api/users/:id' | 'POST /api/goals' | `${'PATCH' | 'DELETE'} /api/goals/:id`> {
  const { db } = context;
  return {
    async 'GET /api/users/:id'(request) {
      const [row] = await profileOf(db, request.caller.userId, request.params.id);
      if (!row) throw noSuchMember();
      const { member, badges, completedCount, ...profile } = row;
      return {
        ...presentMember(member, presentingFor(context, request)),
        ...profile,
        badges: CATEGORY_KINDS.filter((kind) => badges.includes(kind)),
        overallPercent: percentDone(completedCount, CATEGORY_KINDS.length),
      };
    },

    'POST /api/goals': ({ caller, body, now }) =>
      db.transaction((tx) => addGoal(tx, caller.userId, body, now)),

    'PATCH /api/goals/:id': (request) => changeGoal(db, request.caller.userId, request),

    'DELETE /api/goals/:id': ({ caller, params }) => deleteGoal(db, caller.userId, params.id),
  };
}
