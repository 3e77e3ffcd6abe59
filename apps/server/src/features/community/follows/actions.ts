import { ApiError, type RouteReply } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { notify } from '../../notifications/index.ts';
import { lockMembers, noSuchMember, requirePresent } from '../members/index.ts';
import { deliverAuthor, withdrawAuthor } from '../timelines/index.ts';

type Pair = [followerId: string, followeeId: string];

const insertFollow = statement<[...Pair, now: Date]>(`
  INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3)
  ON CONFLICT DO NOTHING RETURNING followee_id`);

const deleteFollow = statement<Pair>(
  'DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2 RETURNING followee_id',
);

const recount = statement<[...Pair, change: number], { followerCount: number }>(`
  WITH follower AS (UPDATE users SET following_count = following_count + $3 WHERE id = $1)
  UPDATE users SET follower_count = follower_count + $3 WHERE id = $2
  RETURNING follower_count AS "followerCount"`);

/** Like `unfollow`, it returns by how much the counts change, which is 0 for a repeat. */
async function follow(tx: Sql, pair: Pair, createdAt: Date): Promise<number> {
  if ((await insertFollow(tx, ...pair, createdAt)).length === 0) return 0;
  await deliverAuthor(tx, ...pair);
  const [actorId, userId] = pair;
  await notify(tx, [
    { kind: 'follow', userId, topic: actorId, actorId, refId: actorId, createdAt },
  ]);
  return 1;
}

async function unfollow(tx: Sql, pair: Pair): Promise<number> {
  if ((await deleteFollow(tx, ...pair)).length === 0) return 0;
  await withdrawAuthor(tx, ...pair);
  return -1;
}

export async function setFollowing(
  tx: Sql,
  pair: Pair,
  following: boolean,
  now: number,
): Promise<RouteReply<'PUT /api/users/:id/follow'>> {
  const [followerId, followeeId] = pair;
  if (followerId === followeeId) {
    throw new ApiError('invalid_input', 'You cannot follow yourself.', 'id');
  }
  const members = await lockMembers(tx, pair);
  requirePresent(members.find(({ id }) => id === followerId));
  if (!members.some(({ id, present }) => id === followeeId && present)) throw noSuchMember();

  const change = following ? await follow(tx, pair, new Date(now)) : await unfollow(tx, pair);
  const [followee] = await recount(tx, ...pair, change);
  return { following, followerCount: followee?.followerCount ?? 0 };
}
