import type { Person } from '@tidy/api';
import type { Context } from '../../../context.ts';
import { pageOf, positionOf, type Page } from '../../../db/paging.ts';
import { HOUR } from '../../../durations.ts';
import type { BaseRequest, Handlers } from '../../../http/handlers.ts';
import { rateLimit } from '../../../http/rate-limit.ts';
import { presentingFor, presentMember, requireSeenMember } from '../members/index.ts';
import { setFollowing } from './actions.ts';
import { followersPage, followingPage, suggestedPeople, type PersonRow } from './queries.ts';

const FOLLOWS_PER_USER = {
  name: 'follows',
  count: 2500,
  per: HOUR,
  cause: 'You have followed too many members.',
};

type ListRoute = `GET /api/users/:id/${'followers' | 'following'}`;

export function followRoutes(
  context: Context,
): Handlers<`${'PUT' | 'DELETE'} /api/users/:id/follow` | ListRoute | 'GET /api/suggestions'> {
  const { db } = context;
  const countFollow = rateLimit(db, FOLLOWS_PER_USER);

  function present(rows: PersonRow[], request: BaseRequest): Page<Person> {
    const presenting = presentingFor(context, request);
    return pageOf(rows, ({ member, bio, following }) => ({
      ...presentMember(member, presenting),
      bio,
      following,
    }));
  }

  function listing(page: typeof followersPage): Handlers[ListRoute] {
    return async (request) => {
      const { caller, params, query } = request;
      await requireSeenMember(db, caller.userId, params.id);
      const position = positionOf(query.cursor, 'newest');
      return present(await page(db, caller.userId, ...position, params.id), request);
    };
  }

  return {
    async 'PUT /api/users/:id/follow'({ caller, params, now }) {
      await countFollow(caller.userId);
      return db.transaction((tx) => setFollowing(tx, [caller.userId, params.id], true, now));
    },

    'DELETE /api/users/:id/follow': ({ caller, params, now }) =>
      db.transaction((tx) => setFollowing(tx, [caller.userId, params.id], false, now)),

    'GET /api/users/:id/followers': listing(followersPage),
    'GET /api/users/:id/following': listing(followingPage),

    async 'GET /api/suggestions'(request) {
      return present(await suggestedPeople(db, request.caller.userId), request);
    },
  };
}
