import type { Context } from '../../../context.ts';
import type { Handlers } from '../../../http/handlers.ts';
import { refuseResponse } from '../posts/index.ts';
import { encourage, takeBack } from './queries.ts';

export function encouragementRoutes({
  db,
}: Context): Handlers<`${'PUT' | 'DELETE'} /api/posts/:id/encouragement`> {
  return {
    async 'PUT /api/posts/:id/encouragement'({ caller, params, now }) {
      const [post] = await encourage(db, caller.userId, params.id, new Date(now));
      if (!post) return refuseResponse(db, caller.userId);
      return { encouraged: true, encourageCount: post.count };
    },

    async 'DELETE /api/posts/:id/encouragement'({ caller, params }) {
      const [post] = await takeBack(db, caller.userId, params.id);
      if (!post) return refuseResponse(db, caller.userId);
      return { encouraged: false, encourageCount: post.count };
    },
  };
}
