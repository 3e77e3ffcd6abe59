import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { findMember, memberJson, requirePresent, type MemberRow } from '../members/index.ts';
import { isPresent, seesWriting } from '../visibility/index.ts';
import type { PostRow } from './entities.ts';

export interface SeenPost extends Omit<PostRow, 'authorId'> {
  author: MemberRow;
  encouraged: boolean;
  /** Whether the viewer wrote it. */
  own: boolean;
}

/**
 * The columns of a `SeenPost`, given the viewer's id and the aliases of the post and its author.
 *
 * The stored count of comments lacks those that only the viewer sees: their held ones, and while
 * they are suspended, their visible ones too. OFFSET 0 keeps Postgres from reading all of the
 * viewer's encouragements to find one.
 */
export function postColumns(viewerId: string, post: string, author: string): string {
  const ownComments = `SELECT count(*)::int FROM comments own
    WHERE own.author_id = ${viewerId} AND own.post_id = ${post}.id`;
  return `${post}.id, ${memberJson(author)} AS author, ${post}.type, ${post}.text,
    ${post}.category_kind AS "categoryKind", ${post}.photos, ${post}.state,
    ${post}.created_at AS "createdAt", ${post}.encourage_count AS "encourageCount",
    ${post}.comment_count + (${ownComments} AND own.state = 'held') + CASE
      WHEN (SELECT ${isPresent('users')} FROM users WHERE id = ${viewerId}) THEN 0
      ELSE (${ownComments} AND own.state = 'visible') END AS "commentCount",
    ${post}.encourage_count > 0 AND EXISTS (
      SELECT FROM encouragements WHERE post_id = ${post}.id AND user_id = ${viewerId} OFFSET 0
    ) AS encouraged, ${post}.author_id IS NOT DISTINCT FROM ${viewerId} AS own`;
}

export const seenPost = statement<[viewerId: string, id: string], SeenPost>(`
  SELECT ${postColumns('$1', 'post', 'author')}
  FROM posts post JOIN users author ON author.id = post.author_id
  WHERE post.id = $2 AND ${seesWriting('$1', 'post', 'author')}`);

export async function requireSeenPost(sql: Sql, viewerId: string, id: string): Promise<SeenPost> {
  const [post] = await seenPost(sql, viewerId, id);
  if (!post) throw noSuchPost();
  return post;
}

/**
 * Says why a comment or an encouragement was not stored: either the member may not take part, or
 * they see no such post.
 */
export async function refuseResponse(sql: Sql, memberId: string): Promise<never> {
  requirePresent(await findMember(sql, memberId));
  throw noSuchPost();
}

export function noSuchPost(): ApiError {
  return new ApiError('not_found', 'There is no such post.');
}
