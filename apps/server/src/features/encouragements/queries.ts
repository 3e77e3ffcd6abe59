import { statement } from '../../db/database.ts';
import { notifySql } from '../notifications/index.ts';
import { respondingTo } from '../posts/index.ts';
import type { Standing } from '../visibility/index.ts';

/** The count is null when the member sees no such post. */
export type Outcome = Standing & { count: number | null };

const recount = (change: '+ 1' | '- 1'): string => `counted AS (
    UPDATE posts SET encourage_count = encourage_count ${change}
    WHERE id = $2 AND EXISTS (SELECT FROM changed) RETURNING encourage_count
  )
  SELECT actor.*, coalesce(
    (SELECT encourage_count FROM counted), (SELECT encourage_count FROM target)
  ) AS count FROM actor`;

export const encourage = statement<[userId: string, postId: string, now: Date], Outcome>(`
  ${respondingTo('present')}, changed AS (
    INSERT INTO encouragements (post_id, user_id, created_at) SELECT id, $1, $3 FROM target
    ON CONFLICT DO NOTHING RETURNING *
  ), told AS (${notifySql({
    kind: 'encourage',
    from: 'changed, target',
    to: 'target.author_id',
    topic: `concat(changed.user_id, ' ', target.id)`,
    actor: 'changed.user_id',
    ref: 'target.id',
    post: 'target.id',
    at: 'changed.created_at',
  })}), ${recount('+ 1')}`);

export const takeBack = statement<[userId: string, postId: string], Outcome>(`
  ${respondingTo('present')}, changed AS (
    DELETE FROM encouragements WHERE user_id = $1 AND post_id = (SELECT id FROM target)
    RETURNING post_id
  ), ${recount('- 1')}`);
