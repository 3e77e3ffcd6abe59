import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { memberJson, type MemberRow } from '../members/index.ts';
import {
  isPresent,
  postsSeenBy,
  STANDING_COLUMNS,
  type ModerationState,
} from '../visibility/index.ts';
import type { PostRow } from './entities.ts';

export interface SeenPost extends Omit<PostRow, 'authorId'> {
  author: MemberRow;
  encouraged: boolean;
  /** Whether the viewer wrote it. */
  own: boolean;
}

const ownComments = (state: ModerationState): string => `(
  SELECT count(*)::int FROM comments own
  WHERE own.author_id = $1 AND own.post_id = post.id AND own.state = '${state}')`;

/**
 * Of `post` and `author`, as the viewer `$1` sees them. The stored count lacks the comments that
 * only the viewer sees. OFFSET 0 keeps the planner from reading all of their encouragements.
 */
export const POST_COLUMNS = `post.id, ${memberJson('author')} AS author, post.type, post.text,
  post.category_kind AS "categoryKind", post.photos, post.state, post.created_at AS "createdAt",
  post.encourage_count AS "encourageCount",
  post.comment_count + ${ownComments('held')} + CASE
    WHEN (SELECT ${isPresent('users')} FROM users WHERE id = $1) THEN 0
    ELSE ${ownComments('visible')} END AS "commentCount",
  post.encourage_count > 0 AND EXISTS (
    SELECT FROM encouragements WHERE post_id = post.id AND user_id = $1 OFFSET 0
  ) AS encouraged, post.author_id IS NOT DISTINCT FROM $1 AS own`;

export const seenPost = statement<[viewerId: string, id: string], SeenPost>(
  `SELECT ${POST_COLUMNS} FROM ${postsSeenBy('$1')} WHERE post.id = $2`,
);

export async function requireSeenPost(sql: Sql, viewerId: string, id: string): Promise<SeenPost> {
  const [post] = await seenPost(sql, viewerId, id);
  if (!post) throw noSuchPost();
  return post;
}

/**
 * Opens a statement by which member `$1` responds to post `$2`, and locks both. `actor` is their
 * standing. `target` is the post, if they see it and `allowed` holds for `actor`. With `counting`,
 * which comes from `tallySql`, `tally` counts the response. Past the limit there is no `target`.
 */
export function respondingTo(allowed: string, counting?: string): string {
  const tally = counting ? `tally AS (${counting}),` : '';
  const inLimit = counting ? 'AND (SELECT wait FROM tally) IS NULL' : '';
  return `WITH actor AS (
    SELECT ${STANDING_COLUMNS}, ${memberJson('users')} AS member FROM users WHERE id = $1 FOR SHARE
  ), ${tally} target AS (
    SELECT post.id, post.author_id, post.encourage_count FROM ${postsSeenBy('$1')}
    WHERE post.id = $2 AND EXISTS (SELECT FROM actor WHERE ${allowed}) ${inLimit}
    FOR NO KEY UPDATE OF post
  )`;
}

export function noSuchPost(): ApiError {
  return new ApiError('not_found', 'There is no such post.');
}
