import { ApiError, type Post } from '@tidy/api';
import { isEmptyPost } from '@tidy/domain';
import type { Context } from '../../../context.ts';
import { HOUR } from '../../../durations.ts';
import type { BaseRequest, Caller, Handlers } from '../../../http/handlers.ts';
import { preparePostPhotos } from '../../photos/index.ts';
import { findMember, presentingFor, requireWriter } from '../members/index.ts';
import type { ScreenText } from '../visibility/index.ts';
import { createPost, deletePost } from './actions.ts';
import { writingLimit } from './bursts.ts';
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
  const { db } = context;
  const countPost = writingLimit(context, POSTS_PER_USER);

  async function show(request: BaseRequest & { caller: Caller }, id: string): Promise<Post> {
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

      const author = requireWriter(await findMember(db, authorId));
      await countPost(author, request.now);
      const createdAt = new Date(request.now);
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
