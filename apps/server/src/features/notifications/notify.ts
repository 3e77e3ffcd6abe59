import type { Notification } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { LOWEST_ID } from '../../db/paging.ts';

/** Apart from `kind`, each is an SQL expression over the rows of `from`. */
interface Occasion {
  kind: Notification['kind'];
  from: string;
  to: string;
  topic: string;
  at: string;
  ref?: string;
  actor?: string;
  post?: string;
  comment?: string;
  payload?: string;
}

const RENEWED_KINDS: Notification['kind'][] = ['encourage', 'follow', 'joined', 'hidden'];

/**
 * Every notification is made by this INSERT, which can be part of the statement that causes it.
 * Nobody hears of their own act. On a known topic, one of the `RENEWED_KINDS` replaces the
 * earlier entry without another push, and any other kind is dropped.
 */
export function notifySql(occasion: Occasion): string {
  const { kind, from, to, topic, at } = occasion;
  const { ref = 'NULL', actor = 'NULL', post = 'NULL', comment = 'NULL' } = occasion;
  const replaces = RENEWED_KINDS.includes(kind);
  // OFFSET keeps this a look-up for each reader, where Postgres might hash the whole table.
  const pushed =
    kind !== 'milestone' &&
    `EXISTS (SELECT FROM device_tokens device WHERE device.user_id = ${to} OFFSET 0)`;
  return `
    INSERT INTO notifications
      (id, user_id, kind, topic, ref_id, actor_id, post_id, comment_id, payload, created_at,
      push_pending)
    SELECT gen_random_uuid(), ${to}, '${kind}', ${topic}, ${ref}, ${actor}, ${post}, ${comment},
      ${occasion.payload ?? 'NULL'}, ${at}, ${pushed}
    FROM ${from} WHERE ${to} IS DISTINCT FROM ${actor}
    ON CONFLICT (user_id, kind, topic) DO ${
      replaces ? 'UPDATE SET created_at = excluded.created_at, read = false' : 'NOTHING'
    }`;
}

/** All members in one statement would take longer than the database allows one. */
const READERS_AT_ONCE = 1000;

const tellNextReaders = statement<[id: string, now: Date, after: string], { id: string }>(`
  WITH reader AS (
    SELECT id FROM users WHERE id > $3 AND onboarded AND deleted_at IS NULL
    ORDER BY id LIMIT ${READERS_AT_ONCE}
  ), told AS (${notifySql({
    kind: 'news',
    from: 'reader',
    to: 'reader.id',
    topic: '$1::uuid::text',
    ref: '$1::uuid',
    at: '$2',
  })})
  SELECT id FROM reader ORDER BY id DESC LIMIT 1`);

/** Tells each member of a piece of news once, however often it is called. */
export async function notifyNews(sql: Sql, id: string, now: number): Promise<void> {
  let last: { id: string } | undefined = { id: LOWEST_ID };
  while (last) [last] = await tellNextReaders(sql, id, new Date(now), last.id);
}

const tellAuthor = statement<[targetType: 'post' | 'comment', id: string, now: Date]>(
  notifySql({
    kind: 'hidden',
    from: `(
      SELECT author_id, id, NULL::uuid FROM posts WHERE $1::text = 'post' AND id = $2
      UNION ALL SELECT author_id, post_id, id FROM comments WHERE $1::text = 'comment' AND id = $2
    ) writing (author_id, post_id, comment_id)`,
    to: 'writing.author_id',
    topic: `concat($1::text, ' ', $2::uuid)`,
    ref: 'writing.post_id',
    post: 'writing.post_id',
    comment: 'writing.comment_id',
    at: '$3',
  }),
);

/** Tells the author of a post or a comment that an editor has hidden it. */
export async function notifyHidden(
  sql: Sql,
  targetType: 'post' | 'comment',
  id: string,
  now: number,
): Promise<void> {
  await tellAuthor(sql, targetType, id, new Date(now));
}
