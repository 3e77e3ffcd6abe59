import { statement } from '../../../db/database.ts';
import { isPresent, seesWriting } from '../visibility/index.ts';

// Each of these is one statement, so that a popular post is locked for as short a time as can be.
// They lock the member and then the post, in the order that `lockMembers` explains. Both give the
// post's new count, or no row if the member may not take part or does not see the post.

export const encourage = statement<[userId: string, postId: string, now: Date], { count: number }>(`
  WITH member AS (
    SELECT FROM users WHERE id = $1 AND ${isPresent('users')} FOR SHARE
  ), target AS (
    SELECT post.id, post.author_id, post.encourage_count
    FROM posts post JOIN users author ON author.id = post.author_id
    WHERE post.id = $2 AND ${seesWriting('$1', 'post', 'author')} AND EXISTS (SELECT FROM member)
    FOR NO KEY UPDATE OF post
  ), added AS (
    INSERT INTO encouragements (post_id, user_id, created_at) SELECT id, $1, $3 FROM target
    ON CONFLICT DO NOTHING RETURNING user_id
  ), counted AS (
    UPDATE posts SET encourage_count = encourage_count + 1
    WHERE id = $2 AND EXISTS (SELECT FROM added) RETURNING encourage_count
  ), notified AS (
    INSERT INTO notifications
      (id, user_id, kind, topic, ref_id, actor_id, post_id, created_at, push_pending)
    SELECT gen_random_uuid(), target.author_id, 'encourage', concat(added.user_id, ' ', target.id),
      target.id, added.user_id, target.id, $3,
      EXISTS (SELECT FROM device_tokens WHERE user_id = target.author_id OFFSET 0)
    FROM added, target WHERE target.author_id <> added.user_id
    ON CONFLICT (user_id, kind, topic) DO UPDATE SET created_at = excluded.created_at, read = false
  )
  SELECT coalesce((SELECT encourage_count FROM counted), encourage_count) AS count FROM target`);

export const takeBack = statement<[userId: string, postId: string], { count: number }>(`
  WITH member AS (
    SELECT FROM users WHERE id = $1 AND ${isPresent('users')} FOR SHARE
  ), target AS (
    SELECT post.id, post.encourage_count
    FROM posts post JOIN users author ON author.id = post.author_id
    WHERE post.id = $2 AND ${seesWriting('$1', 'post', 'author')} AND EXISTS (SELECT FROM member)
    FOR NO KEY UPDATE OF post
  ), removed AS (
    DELETE FROM encouragements WHERE user_id = $1 AND post_id = (SELECT id FROM target)
    RETURNING post_id
  ), counted AS (
    UPDATE posts SET encourage_count = encourage_count - 1
    WHERE id = $2 AND EXISTS (SELECT FROM removed) RETURNING encourage_count
  )
  SELECT coalesce((SELECT encourage_count FROM counted), encourage_count) AS count FROM target`);
