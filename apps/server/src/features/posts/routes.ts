import { ApiError, type Post } from '@tidy/api';
import { isEmptyPost } from '@tidy/domain';
import type { Context } from '../../context.ts';
import { statement } from '../../db/database.ts';
import { HOUR } from '../../durations.ts';
import type { Arrival, Caller, Handlers } from '../../http/handlers.ts';
import { limiter, tallySql, type Tally } from '../../http/rate-limit.ts';
import { presentingFor, standingsOf } from '../members/index.ts';
import { preparePostPhotos } from '../photos/index.ts';
import { requireWriter, type ScreenText } from '../visibility/index.ts';
import { createPost, deletePost } from './actions.ts';
import { slowBursts } from './bursts.ts';
import { presentPost } from './presenter.ts';
import { requireSeenPost, seenPost } from './queries.ts';

const POSTS_PER_USER = {
  name: 'posts',
  count: 100,
  per: HOUR,
  cause: 'You have made too many posts.',
};

export function postRoutes(
  context: Context,
  screenText: ScreenText,
): Handlers<'POST /api/posts' | `${'GET' | 'DELETE'} /api/posts/:id`> {
  const { db, settings } = context;
  const limit = slowBursts(POSTS_PER_USER, settings);
  const withinLimit = limiter(limit);
  const countPost = statement<[authorId: string, now: Date], Tally>(
    tallySql(limit, 'SELECT $1::uuid', limit.weight('$1', '$2')),
  );

  async function show(request: Arrival & { caller: Caller }, id: string): Promise<Post> {
    const { userId } = request.caller;
    const post = await requireSeenPost(db, userId, id);
    return presentPost(post, presentingFor(context, request));
  }

  return {
    async 'POST /api/posts'(request) {
      const { id, type, text = '', categoryKind = null, photoIds = [] } = request.body;
      const authorId = request.caller.userId;
      if (isEmptyPost(type, text, photoIds.length)) {
        const needs =
          type === 'question' ? 'A question needs text' : 'A post needs text or a photo';
        throw new ApiError('invalid_input', `${needs}.`, 'text');
      }
      const [earlier] = await seenPost(db, authorId, id);
      if (earlier?.author.id === authorId) return show(request, id);

      requireWriter((await standingsOf(db, [authorId]))[0]);
      const createdAt = new Date(request.now);
      await withinLimit(authorId, () => countPost(db, authorId, createdAt));
      const state = (await screenText(text)) ? 'held' : 'visible';
      const photos = await preparePostPhotos(context, authorId, photoIds);
      const content = { type, text: text.trim(), categoryKind, photos };
      await db.transaction((tx) => createPost(tx, { id, authorId, ...content, state, createdAt }));
      return show(request, id);
    },

    'GET /api/posts/:id': (request) => show(request, request.params.id),

    'DELETE /api/posts/:id': ({ caller, params, now }) =>
      db.transaction((tx) => deletePost(tx, caller.userId, params.id, now)),
  };
}
