import type { Profile } from '@tidy/api';
import { statement } from '../../../db/database.ts';
import { isFollowing } from '../follows/index.ts';
import { memberJson, type MemberRow } from '../members/index.ts';
import { seesMember } from '../visibility/index.ts';

type ProfileRow = Omit<Profile, keyof MemberRow | 'avatarUrl' | 'editor' | 'overallPercent'> & {
  member: MemberRow;
  /**
   * The completed categories of the current journey. Badges count those of earlier journeys too.
   */
  completedCount: number;
};

const SEES_GOALS = '(users.id = $1 OR NOT users.goals_private)';

export const profileOf = statement<[viewerId: string, userId: string], ProfileRow>(`
  SELECT users.id, ${memberJson('users')} AS member, users.bio,
    ${isFollowing('$1', 'users.id')} AS following, users.goals_private AS "goalsPrivate",
    cardinality(journey.completed) AS "completedCount",
    ARRAY(SELECT unnest(completed) FROM journeys WHERE owner_id = users.id) AS badges,
    users.follower_count AS "followerCount", users.following_count AS "followingCount",
    CASE WHEN ${SEES_GOALS} THEN users.ideal_life_goal END AS "idealLifeGoal",
    ARRAY(
      SELECT json_build_object('id', id, 'text', text, 'achieved', achieved) FROM goals
      WHERE user_id = users.id AND ${SEES_GOALS} ORDER BY created_at, id
    ) AS goals,
    users.post_count + (
      SELECT count(*)::int FROM posts WHERE users.id = $1 AND author_id = $1 AND state = 'held'
    ) AS "postCount"
  FROM users JOIN journeys journey ON journey.owner_id = users.id AND journey.ended_at IS NULL
  WHERE users.id = $2 AND ${seesMember('$1', 'users')}`);
