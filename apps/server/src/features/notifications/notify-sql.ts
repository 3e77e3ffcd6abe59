import type { Notification } from '@tidy/api';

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
