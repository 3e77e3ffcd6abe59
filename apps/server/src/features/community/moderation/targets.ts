import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import type { Target } from './entities.ts';

/** A subquery for the post, comment or profile of that type and id, in any state. */
export function targetAt(type: string, id: string): string {
  return `LATERAL (
    SELECT author_id, state, text, id AS post_id FROM posts
    WHERE ${type} = 'post' AND id = ${id}
    UNION ALL SELECT author_id, state, text, post_id FROM comments
    WHERE ${type} = 'comment' AND id = ${id}
    UNION ALL SELECT id, 'visible', concat_ws(E'\\n', bio,
      CASE WHEN NOT goals_private THEN concat_ws(E'\\n', ideal_life_goal,
        (SELECT string_agg(text, E'\\n' ORDER BY created_at) FROM goals WHERE user_id = users.id))
      END), NULL
    FROM users WHERE ${type} = 'profile' AND id = ${id} AND onboarded
  )`;
}

const authorOfTarget = statement<[type: string, id: string], { id: string }>(`
  SELECT author.id FROM ${targetAt('$1::text', '$2::uuid')} target
  JOIN users author ON author.id = target.author_id AND author.deleted_at IS NULL`);

/** Returns the id of the member who wrote the target. */
export async function authorOf(sql: Sql, { targetType, targetId }: Target): Promise<string> {
  const [author] = await authorOfTarget(sql, targetType, targetId);
  if (!author) throw noSuchTarget(targetType);
  return author.id;
}

export function noSuchTarget(type: Target['targetType']): ApiError {
  return new ApiError('not_found', `There is no such ${type}.`, 'targetId');
}
