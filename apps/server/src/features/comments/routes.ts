import type { Context } from '../../context.ts';
import { pageOf, positionOf } from '../../db/paging.ts';
import type { Handlers } from '../../http/handlers.ts';
import { presentingFor } from '../members/index.ts';
import { requireSeenPost } from '../posts/index.ts';
import type { ScreenText } from '../visibility/index.ts';
import { commentAdder, deleteComment } from './actions.ts';
import { presentComment } from './presenter.ts';
import { commentsPage } from './queries.ts';

export function commentRoutes(
  context: Context,
  screenText: ScreenText,
): Handlers<`${'GET' | 'POST'} /api/posts/:id/comments` | 'DELETE /api/comments/:id'> {
  const { db, settings } = context;
  const addComment = commentAdder(settings);
  return {
    async 'GET /api/posts/:id/comments'(request) {
      const { caller, params, query } = request;
      const position = positionOf(query.cursor, 'oldest');
      const comments = await commentsPage(db, caller.userId, ...position, params.id);
      if (comments.length === 0) await requireSeenPost(db, caller.userId, params.id);
      const presenting = presentingFor(context, request);
      return pageOf(comments, (comment) => presentComment(comment, presenting));
    },

    async 'POST /api/posts/:id/comments'(request) {
      const { caller, params, body, now } = request;
      const comment = await addComment(db, {
        id: body.id,
        postId: params.id,
        authorId: caller.userId,
        text: body.text.trim(),
        state: (await screenText(body.text)) ? 'held' : 'visible',
        createdAt: new Date(now),
      });
      return presentComment(comment, presentingFor(context, request));
    },

    'DELETE /api/comments/:id': ({ caller, params, now }) =>
      db.transaction((tx) => deleteComment(tx, caller.userId, params.id, now)),
  };
}
