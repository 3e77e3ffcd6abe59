import { statement } from '../../../db/database.ts';
import { isPresent } from '../../community/visibility/index.ts';
import { journeysOfSql } from '../../journeys/index.ts';

const own = (text: string) => statement<[userId: string], Record<string, unknown>>(text);

const tiedMembers = (mine: string, theirs: string) =>
  own(`
    SELECT other.id, other.display_name AS "displayName", tie.created_at AS "since"
    FROM follows tie JOIN users other ON other.id = tie.${theirs} AND ${isPresent('other')}
    WHERE tie.${mine} = $1 ORDER BY tie.created_at`);

/** The lists of an export, by file name. Of other members they hold only ids and names. */
export const exportedLists = {
  journeys: own(`
    SELECT id, name, role, (SELECT display_name FROM users WHERE id = owner_id) AS owner,
      created_at AS "createdAt", ended_at AS "endedAt"
    FROM ${journeysOfSql('$1')} journey ORDER BY created_at, id`),
  goals: own(`
    SELECT id, text, achieved, created_at AS "createdAt"
    FROM goals WHERE user_id = $1 ORDER BY created_at`),
  posts: own(`
    SELECT id, type, text, category_kind AS "categoryKind", photos, state,
      encourage_count AS "encourageCount", comment_count AS "commentCount", created_at AS "createdAt"
    FROM posts WHERE author_id = $1 ORDER BY created_at`),
  comments: own(`
    SELECT id, post_id AS "postId", text, state, created_at AS "createdAt"
    FROM comments WHERE author_id = $1 ORDER BY created_at`),
  encouragements: own(`
    SELECT post_id AS "postId", created_at AS "createdAt"
    FROM encouragements WHERE user_id = $1 ORDER BY created_at`),
  following: tiedMembers('follower_id', 'followee_id'),
  followers: tiedMembers('followee_id', 'follower_id'),
  reports: own(`
    SELECT target_type AS "targetType", target_id AS "targetId", reason, note,
      created_at AS "createdAt"
    FROM reports WHERE reporter_id = $1 ORDER BY created_at`),
};

export const storedPhotos = statement<
  [userId: string],
  { id: string; purpose: string; key: string }
>(`SELECT id, purpose, key FROM photos WHERE owner_id = $1 AND state = 'stored' ORDER BY key`);
