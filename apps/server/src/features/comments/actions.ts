import { ApiError } from '@tidy/api';
import { statement, type Sql, type Statement } from '../../db/database.ts';
import { HOUR } from '../../durations.ts';
import { idTaken } from '../../http/errors.ts';
import { limiter, tallySql, type Tally } from '../../http/rate-limit.ts';
import type { Settings } from '../../settings.ts';
import { lockMembers, type MemberRow } from '../members/index.ts';
import { notifySql } from '../notifications/index.ts';
import { noSuchPost, Posts, respondingTo, slowBursts, type WritingLimit } from '../posts/index.ts';
import { buryWriting } from '../tombstones/index.ts';
import {
  countChange,
  requireWriter,
  type ModerationState,
  type Standing,
} from '../visibility/index.ts';
import { Comments, type CommentRow } from './entities.ts';
import { noSuchComment, seenComment, type SeenComment } from './queries.ts';

const COMMENTS_PER_USER = {
  name: 'comments',
  count: 600,
  per: HOUR,
  cause: 'You have written too many comments.',
};

export const commentLimit = (settings: Pick<Settings, 'slowBursts'>): WritingLimit =>
  slowBursts(COMMENTS_PER_USER, settings);

const tellPostAuthor = (comments: string, posts: string, at: string): string =>
  notifySql({
    kind: 'comment',
    from: `${comments} said JOIN ${posts} about
      ON about.id = said.post_id AND said.state = 'visible'`,
    to: 'about.author_id',
    topic: 'said.id',
    actor: 'said.author_id',
    ref: 'about.id',
    post: 'about.id',
    comment: 'said.id',
    at,
  });

type InsertComment = Statement<
  [userId: string, postId: string, id: string, text: string, state: ModerationState, now: Date],
  Standing & Tally & { member: MemberRow; found: boolean; added: boolean }
>;

export const insertCommentWithin = (limit: WritingLimit): InsertComment =>
  statement(`
  ${respondingTo('present AND "rulesAccepted"', tallySql(limit, 'SELECT $1 FROM actor', limit.weight('$1', '$6')))},
  added AS (
    INSERT INTO comments (id, post_id, author_id, text, state, created_at)
    SELECT $3, id, $1, $4, $5, $6 FROM target ON CONFLICT DO NOTHING RETURNING *
  ), told AS (${tellPostAuthor('added', 'target', 'said.created_at')}),
  counted AS (
    UPDATE posts SET comment_count = comment_count + 1
    WHERE id = $2 AND EXISTS (SELECT FROM added WHERE state = 'visible')
  )
  SELECT *, EXISTS (SELECT FROM target) AS found, EXISTS (SELECT FROM added) AS added
  FROM actor, tally`);

const tellOfRelease = statement<[id: string, now: Date]>(
  tellPostAuthor('(SELECT * FROM comments WHERE id = $1)', 'posts', '$2'),
);

/** Adding costs one statement. A repeat changes nothing and gives the comment as first made. */
export function commentAdder(
  settings: Settings,
): (sql: Sql, comment: CommentRow) => Promise<SeenComment> {
  const limit = commentLimit(settings);
  const withinLimit = limiter(limit);
  const insertComment = insertCommentWithin(limit);

  return async (sql, comment) => {
    const { id, postId, authorId, text, state, createdAt } = comment;
    const outcome = await withinLimit(authorId, () =>
      insertComment(sql, authorId, postId, id, text, state, createdAt),
    );
    const { member, found, added } = requireWriter(outcome);
    if (!found) throw noSuchPost();
    if (added) return { ...comment, author: member, canDelete: true };

    const [earlier] = await seenComment(sql, authorId, id);
    if (earlier?.author.id !== authorId || earlier.postId !== postId) throw idTaken();
    return earlier;
  };
}

/** Moves the post's count as the comment's coming change demands, and holds the locks for it. */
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
  await buryWriting(tx, 'comment', id, now);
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
  await tellOfRelease(tx, id, new Date(now));
  return before;
}
