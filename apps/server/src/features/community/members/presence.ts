import { statement, type Sql } from '../../../db/database.ts';
import { Users, type UserRow } from '../../accounts/index.ts';
import { noSuchMember } from './queries.ts';
import { findMember, lockMembers, type MemberStatus } from './status.ts';

const tiedTo = statement<[userId: string], { id: string }>(`
  SELECT followee_id AS id FROM follows WHERE follower_id = $1
  UNION SELECT follower_id FROM follows WHERE followee_id = $1`);

const recountFollows = statement<[userId: string, change: number]>(`
  UPDATE users SET follower_count = follower_count + $2 * ties.followed,
    following_count = following_count + $2 * ties.follows
  FROM (
    SELECT id, sum(followed)::int AS followed, sum(follows)::int AS follows FROM (
      SELECT followee_id AS id, 1 AS followed, 0 AS follows FROM follows WHERE follower_id = $1
      UNION ALL SELECT follower_id, 0, 1 FROM follows WHERE followee_id = $1
    ) tie GROUP BY id
  ) ties WHERE users.id = ties.id`);

// An UPDATE locks its rows in any order, which two members leaving at once could deadlock on.
const lockPostsActedOn = statement<[userId: string]>(`
  SELECT FROM posts WHERE id IN (
    SELECT post_id FROM encouragements WHERE user_id = $1
    UNION ALL SELECT post_id FROM comments WHERE author_id = $1
  ) ORDER BY id FOR NO KEY UPDATE`);

const recountPosts = statement<[userId: string, change: number]>(`
  UPDATE posts SET encourage_count = encourage_count + $2 * acts.encouraged,
    comment_count = comment_count + $2 * acts.commented
  FROM (
    SELECT post_id, sum(encouraged)::int AS encouraged, sum(commented)::int AS commented FROM (
      SELECT post_id, 1 AS encouraged, 0 AS commented FROM encouragements WHERE user_id = $1
      UNION ALL SELECT post_id, 0, 1 FROM comments WHERE author_id = $1 AND state = 'visible'
    ) act GROUP BY post_id
  ) acts WHERE posts.id = acts.post_id`);

/**
 * Suspends, reinstates or marks as deleted, and takes the member out of every count or back in.
 * Returns the status that they had. Take no member's lock before it, since it needs several.
 */
export async function setPresence(
  tx: Sql,
  userId: string,
  change: Pick<UserRow, 'suspended'> | Pick<UserRow, 'deletedAt'>,
): Promise<MemberStatus> {
  const tied = (await tiedTo(tx, userId)).map(({ id }) => id);
  const before = (await lockMembers(tx, [userId, ...tied])).find(({ id }) => id === userId);
  if (!before) throw noSuchMember();
  await tx.manager.update(Users, { id: userId }, change);
  const after = await findMember(tx, userId);
  if (after?.present === before.present) return before;
  await lockPostsActedOn(tx, userId);
  for (const recount of [recountFollows, recountPosts]) {
    await recount(tx, userId, before.present ? -1 : 1);
  }
  return before;
}
