import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { idTaken } from '../../../http/errors.ts';
import { notify } from '../../notifications/index.ts';
import { addWritingTombstone } from '../../tombstones/index.ts';
import { lockMembers, type MemberRow } from '../members/index.ts';
import { Posts, refuseResponse } from '../posts/index.ts';
import { countChange, isPresent, seesWriting, type ModerationState } from '../visibility/index.ts';
import { Comments, type CommentRow } from './entities.ts';
import { noSuchComment, seenComment, type SeenComment } from './queries.ts';

/**
 * Stores a comment with its count and its notification. That is one statement, so that a popular
 * post is locked for as short a time as can be. It locks the member and then the post, in the order
 * that `lockMembers` explains, and gives no row if they may not take part or do not see the post.
 */
export const insertComment = statement<
  [authorId: string, postId: string, id: string, text: string, state: ModerationState, now: Date],
  { added: boolean }
>(`
  WITH member AS (
    SELECT FROM users WHERE id = $1 AND ${isPresent('users')} FOR SHARE
  ), target AS (
    SELECT post.id, post.author_id
    FROM posts post JOIN users author ON author.id = post.author_id
    WHERE post.id = $2 AND ${seesWriting('$1', 'post', 'author')} AND EXISTS (SELECT FROM member)
    FOR NO KEY UPDATE OF post
  ), added AS (
    INSERT INTO comments (id, post_id, author_id, text, state, created_at)
    SELECT $3, id, $1, $4, $5, $6 FROM target ON CONFLICT DO NOTHING RETURNING *
  ), counted AS (
    UPDATE posts SET comment_count = comment_count + 1
    WHERE id = $2 AND EXISTS (SELECT FROM added WHERE state = 'visible')
  ), notified AS (
    INSERT INTO notifications
      (id, user_id, kind, topic, ref_id, actor_id, post_id, comment_id, created_at, push_pending)
    SELECT gen_random_uuid(), target.author_id, 'comment', added.id,
      target.id, added.author_id, target.id, added.id, added.created_at,
      EXISTS (SELECT FROM device_tokens WHERE user_id = target.author_id OFFSET 0)
    FROM added, target WHERE added.state = 'visible' AND target.author_id <> added.author_id
    ON CONFLICT DO NOTHING
  )
  SELECT EXISTS (SELECT FROM added) AS added FROM target`);

/** A repeat changes nothing, and gives the comment as it was first made. */
export async function addComment(
  sql: Sql,
  author: MemberRow,
  comment: Omit<CommentRow, 'authorId'>,
): Promise<SeenComment> {
  const { id, postId, text, state, createdAt } = comment;
  const [outcome] = await insertComment(sql, author.id, postId, id, text, state, createdAt);
  if (!outcome) return refuseResponse(sql, author.id);
  if (outcome.added) return { ...comment, author, canDelete: true };

  const [earlier] = await seenComment(sql, author.id, id);
  if (earlier?.author.id !== author.id || earlier.postId !== postId) throw idTaken();
  return earlier;
}

async function notifyPostAuthor(tx: Sql, commentId: string, now: number): Promise<void> {
  const { postId, authorId } = await tx.manager.findOneByOrFail(Comments, { id: commentId });
  const post = await tx.manager.findOneByOrFail(Posts, { id: postId });
  await notify(tx, [
    {
      kind: 'comment',
      userId: post.authorId,
      topic: commentId,
      actorId: authorId,
      refId: postId,
      postId,
      commentId,
      createdAt: new Date(now),
    },
  ]);
}

/**
 * Adjusts the post's count for a comment that is about to change its state, and returns the state
 * that it has now. The comment is read again once its author is locked, since it may have changed.
 */
async function recountFor(
  tx: Sql,
  id: string,
  next: ModerationState | 'deleted',
): Promise<ModerationState> {
  const find = async (): Promise<CommentRow> => {
    const comment = await tx.manager.findOneBy(Comments, { id });
    if (!comment) throw noSuchComment();
    return comment;
  };
  const [author] = await lockMembers(tx, [(await find()).authorId]);
  const { postId, state } = await find();
  const change = author?.present ? countChange(state, next) : 0;
  await tx.manager.increment(Posts, { id: postId }, 'commentCount', change);
  return state;
}

export async function deleteComment(
  tx: Sql,
  userId: string,
  id: string,
  now: number,
): Promise<void> {
  const [comment] = await seenComment(tx, userId, id);
  if (!comment) throw noSuchComment();
  if (!comment.canDelete) {
    throw new ApiError('forbidden', "Only its author or the post's can delete a comment.");
  }
  await removeComment(tx, id, now);
}

export async function removeComment(tx: Sql, id: string, now: number): Promise<void> {
  await recountFor(tx, id, 'deleted');
  await tx.manager.delete(Comments, { id });
  await addWritingTombstone(tx, 'comment', id, now);
}

/**
 * Hides, restores or releases a comment, and returns the state that it had. The post's author
 * hears of it the first time that it is visible.
 */
export async function setCommentState(
  tx: Sql,
  id: string,
  state: ModerationState,
  now: number,
): Promise<ModerationState> {
  const before = await recountFor(tx, id, state);
  await tx.manager.update(Comments, { id }, { state });
  if (state === 'visible') await notifyPostAuthor(tx, id, now);
  return before;
}
