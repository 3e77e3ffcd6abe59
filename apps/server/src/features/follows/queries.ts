import { statement } from '../../db/database.ts';
import { nextPage, type Position } from '../../db/paging.ts';
import { memberJson, type MemberRow } from '../members/index.ts';
import { isPresent, postsSeenBy } from '../visibility/index.ts';

export interface PersonRow {
  id: string;
  member: MemberRow;
  bio: string | null;
  following: boolean;
  createdAt: Date;
}

const VIEWER_FOLLOWS = `EXISTS (
  SELECT FROM follows own WHERE own.follower_id = $1 AND own.followee_id = users.id OFFSET 0)`;

/** Of a row of `users`, as the viewer `$1` sees it. */
export const PERSON_COLUMNS = `users.id, ${memberJson('users')} AS member, users.bio,
  ${VIEWER_FOLLOWS} AS following`;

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
  WHERE users.id <> $1 AND NOT ${VIEWER_FOLLOWS} AND users.id IN (
    SELECT author.id FROM ${postsSeenBy('$1')} ORDER BY post.created_at DESC LIMIT 200)
  ORDER BY users.follower_count DESC, users.post_count DESC, users.id LIMIT 10`);
