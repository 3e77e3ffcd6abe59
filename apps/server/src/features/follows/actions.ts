import { ApiError, type RouteReply } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { lockMembers, noSuchMember } from '../members/index.ts';
import { notifySql } from '../notifications/index.ts';
import { deliverAuthor, withdrawAuthor } from '../timelines/index.ts';
import { requirePresent } from '../visibility/index.ts';

type Pair = [followerId: string, followeeId: string];

const addFollow = statement<[...Pair, now: Date]>(`
  WITH added AS (
    INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3)
    ON CONFLICT DO NOTHING RETURNING *
  ), told AS (${notifySql({
    kind: 'follow',
    from: 'added',
    to: 'followee_id',
    topic: 'follower_id',
    actor: 'follower_id',
    ref: 'follower_id',
    at: 'created_at',
  })})
  SELECT FROM added`);

const removeFollow = statement<Pair>(
  'DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2 RETURNING followee_id',
);

const recount = statement<[...Pair, change: number], { followerCount: number }>(`
  WITH follower AS (UPDATE users SET following_count = following_count + $3 WHERE id = $1)
  UPDATE users SET follower_count = follower_count + $3 WHERE id = $2
  RETURNING follower_count AS "followerCount"`);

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

  const { length: changed } = following
    ? await addFollow(tx, ...pair, new Date(now))
    : await removeFollow(tx, ...pair);
  if (changed) await (following ? deliverAuthor : withdrawAuthor)(tx, ...pair);
  const [followee] = await recount(tx, ...pair, following ? changed : -changed);
  return { following, followerCount: followee?.followerCount ?? 0 };
}
