import { statement } from '../../../db/database.ts';
import { nextPage, type Position } from '../../../db/paging.ts';
import { memberJson, type MemberRow } from '../members/index.ts';
import { isPresent, seesWriting } from '../visibility/index.ts';

export interface PersonRow {
  id: string;
  member: MemberRow;
  bio: string | null;
  following: boolean;
  createdAt: Date;
}

/** An SQL condition. OFFSET 0 keeps Postgres from reading all of the follower's rows to find one. */
export function isFollowing(followerId: string, followeeId: string): string {
  return `EXISTS (SELECT FROM follows own
    WHERE own.follower_id = ${followerId} AND own.followee_id = ${followeeId} OFFSET 0)`;
}

const PERSON_COLUMNS = `users.id, ${memberJson('users')} AS member, users.bio,
  ${isFollowing('$1', 'users.id')} AS following`;

const peoplePage = (listed: string, whose: string) =>
  statement<[viewerId: string, ...Position, userId: string], PersonRow>(`
    SELECT ${PERSON_COLUMNS}, follows.created_at AS "createdAt"
    FROM follows JOIN users ON users.id = follows.${listed} AND ${isPresent('users')}
    WHERE follows.${whose} = $4
      AND ${nextPage('follows.created_at', `follows.${listed}`, 'newest')}`);

export const followersPage = peoplePage('follower_id', 'followee_id');
export const followingPage = peoplePage('followee_id', 'follower_id');

/** Only those who chose to post are put forward: the most followed of the latest authors. */
export const suggestedPeople = statement<[viewerId: string], PersonRow>(`
  SELECT ${PERSON_COLUMNS}, users.created_at AS "createdAt" FROM users
  WHERE users.id <> $1 AND NOT ${isFollowing('$1', 'users.id')} AND users.id IN (
    SELECT author.id FROM posts post JOIN users author ON author.id = post.author_id
    WHERE ${seesWriting('$1', 'post', 'author')} ORDER BY post.created_at DESC LIMIT 200)
  ORDER BY users.follower_count DESC, users.post_count DESC, users.id LIMIT 10`);
