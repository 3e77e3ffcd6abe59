import type { Notification } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { LOWEST_ID } from '../../db/paging.ts';

export interface NewNotification {
  kind: Notification['kind'];
  /** Who is told. */
  userId: string;
  /** Any text that names the occasion. A member has one notification for each kind and topic. */
  topic: string;
  createdAt: Date;
  /** What it opens: a post, a member, an article or an item. */
  refId?: string | null;
  /** Who caused it. The notification is shown only while its actor, post and comment are. */
  actorId?: string;
  postId?: string;
  commentId?: string | null;
  payload?: Notification['payload'];
}

// OFFSET 0 keeps the search for a device a look-up by index, where Postgres might read them all.
const insertNotifications = statement<[notifications: string]>(`
  INSERT INTO notifications (id, user_id, kind, topic, ref_id, actor_id, post_id, comment_id,
    payload, created_at, push_pending)
  SELECT DISTINCT ON ("userId", kind, topic)
    gen_random_uuid(), "userId", kind, topic, "refId", "actorId", "postId", "commentId",
    payload, "createdAt",
    kind <> 'milestone' AND EXISTS (SELECT FROM device_tokens WHERE user_id = "userId" OFFSET 0)
  FROM jsonb_to_recordset($1) AS given ("userId" uuid, kind text, topic text, "refId" uuid,
    "actorId" uuid, "postId" uuid, "commentId" uuid, payload jsonb, "createdAt" timestamptz)
  WHERE "userId" IS DISTINCT FROM "actorId"
  ON CONFLICT (user_id, kind, topic) DO UPDATE SET created_at = excluded.created_at, read = false
    WHERE excluded.kind IN ('encourage', 'follow', 'joined', 'hidden')`);

/**
 * Stores notifications and marks them for pushing. Call it in the transaction that causes them.
 *
 * Nobody is told of their own act. A repeated encouragement, follow, joining or hiding moves the
 * earlier notification to the top, without another push. Any other repeat is dropped.
 */
export async function notify(sql: Sql, notifications: NewNotification[]): Promise<void> {
  if (notifications.length > 0) await insertNotifications(sql, JSON.stringify(notifications));
}

/** Telling all members in one statement would take longer than the database allows one. */
const READERS_AT_ONCE = 1000;

const nextReaders = statement<[after: string], { userId: string }>(`
  SELECT id AS "userId" FROM users WHERE id > $1 AND onboarded AND deleted_at IS NULL
  ORDER BY id LIMIT ${READERS_AT_ONCE}`);

/** Tells each member of a piece of news once, however often it is called. */
export async function notifyNews(sql: Sql, id: string, now: number): Promise<void> {
  const news = { kind: 'news', topic: id, refId: id, createdAt: new Date(now) } as const;
  let after: string | undefined = LOWEST_ID;
  while (after) {
    const readers: { userId: string }[] = await nextReaders(sql, after);
    await notify(
      sql,
      readers.map(({ userId }) => ({ ...news, userId })),
    );
    after = readers.at(-1)?.userId;
  }
}

const writingById = statement<
  [targetType: 'post' | 'comment', id: string],
  { userId: string; postId: string; commentId: string | null }
>(`
  SELECT author_id AS "userId", id AS "postId", NULL::uuid AS "commentId"
  FROM posts WHERE $1::text = 'post' AND id = $2
  UNION ALL SELECT author_id, post_id, id FROM comments WHERE $1::text = 'comment' AND id = $2`);

/** Tells the author of a post or a comment that an editor has hidden it. */
export async function notifyHidden(
  sql: Sql,
  targetType: 'post' | 'comment',
  id: string,
  now: number,
): Promise<void> {
  const [writing] = await writingById(sql, targetType, id);
  if (!writing) return;
  const topic = `${targetType} ${id}`;
  await notify(sql, [
    { ...writing, kind: 'hidden', topic, refId: writing.postId, createdAt: new Date(now) },
  ]);
}
