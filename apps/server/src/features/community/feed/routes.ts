import { ApiError } from '@tidy/api';
import type { Context } from '../../../context.ts';
import { positionOf } from '../../../db/paging.ts';
import type { Handlers } from '../../../http/handlers.ts';
import { requireSeenMember } from '../members/index.ts';
import { feedPresenter } from './presenter.ts';
import { feeds, ownPostsWithCopy, postsByAuthor } from './queries.ts';

export function feedRoutes(
  context: Context,
): Handlers<'GET /api/feed' | `GET /api/${'users' | 'photos'}/:id/posts`> {
  const { db, settings } = context;
  const present = feedPresenter(context);

  return {
    async 'GET /api/feed'(request) {
      const { scope = 'following', type, cursor } = request.query;
      if (scope === 'everyone' && !settings.flags.everyoneFeed) {
        throw new ApiError('feature_off', 'The Everyone feed is switched off.', 'scope');
      }
      const page = [db, request.caller.userId, ...positionOf(cursor, 'newest')] as const;
      const { all, ofType } = feeds[scope];
      return present(await (type ? ofType(...page, type) : all(...page)), request);
    },

    async 'GET /api/users/:id/posts'(request) {
      const { caller, params, query } = request;
      const position = positionOf(query.cursor, 'newest');
      const posts = await postsByAuthor(db, caller.userId, ...position, params.id);
      if (posts.length === 0) await requireSeenMember(db, caller.userId, params.id);
      return present(posts, request);
    },

    async 'GET /api/photos/:id/posts'(request) {
      const { caller, params, query } = request;
      const position = positionOf(query.cursor, 'newest');
      return present(await ownPostsWithCopy(db, caller.userId, ...position, params.id), request);
    },
  };
}
