import type { Context } from '../../../context.ts';
import { pageOf, positionOf } from '../../../db/paging.ts';
import { HOUR } from '../../../durations.ts';
import type { Handlers } from '../../../http/handlers.ts';
import { findMember, presentingFor, requireWriter } from '../members/index.ts';
import { requireSeenPost, writingLimit } from '../posts/index.ts';
import type { ScreenText } from '../visibility/index.ts';
import { addComment, deleteComment } from './actions.ts';
import { presentComment } from './presenter.ts';
import { commentsPage } from './queries.ts';

const COMMENTS_PER_USER = {
  name: 'comments',
  count: 600,
  per: HOUR,
  cause: 'You have written too many comments.',
};

export function commentRoutes(
  context: Context,
  screenText: ScreenText,
): Handlers<`${'GET' | 'POST'} /api/posts/:id/comments` | 'DELETE /api/comments/:id'> {
  const { db } = context;
  const countComment = writingLimit(context, COMMENTS_PER_USER);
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
      const author = requireWriter(await findMember(db, caller.userId));
      await countComment(author, now);
      const comment = await addComment(db, author.shown, {
        id: body.id,
        postId: params.id,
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
