import { IsNull, LessThan } from 'typeorm';
import { statement, type Sql } from '../../db/database.ts';
import { HOUR } from '../../durations.ts';
import { entriesSeenBy, INTERACTION_KINDS } from '../notifications/inbox/index.ts';
import { RecentInteractions } from './entities.ts';

// A lively post, or one insistent member, must not make a phone ring without end. So within any
// quarter of an hour, only the first few interactions about one post or from one member are pushed
// by themselves. The rest wait for the next full quarter, and are gathered into one push.
const PUSHED_SINGLY = 3;
const QUARTER = `interval '15 minutes'`;

const AT_ONCE = 100;

/**
 * Turns notifications that wait for a push into one push for each of their reader's devices, or
 * sets them aside to be gathered. Takes the newest first, and returns a row if it found any.
 */
export const addressPushes = statement<[gathers: boolean]>(`
  WITH taken AS (
    UPDATE notifications SET push_pending = false WHERE id = ANY (ARRAY(
      SELECT id FROM notifications WHERE push_pending
      ORDER BY created_at DESC LIMIT ${AT_ONCE} FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING id, user_id, kind, actor_id, post_id, created_at
  ), interactions AS (
    SELECT * FROM taken WHERE $1 AND kind IN ${INTERACTION_KINDS}
  ), noted AS (
    INSERT INTO recent_interactions (id, user_id, actor_id, post_id, created_at, waits_until)
    SELECT id, user_id, actor_id, post_id, created_at, (
      SELECT date_bin(${QUARTER}, this.created_at, 'epoch') + ${QUARTER} FROM (
        SELECT actor_id, post_id FROM recent_interactions
        WHERE user_id = this.user_id AND created_at > this.created_at - ${QUARTER}
        UNION ALL SELECT actor_id, post_id FROM interactions
        WHERE user_id = this.user_id AND (created_at, id) < (this.created_at, this.id)
      ) earlier
      WHERE earlier.actor_id = this.actor_id OR earlier.post_id = this.post_id
      OFFSET ${PUSHED_SINGLY - 1} LIMIT 1
    ) FROM interactions this
    RETURNING id, waits_until
  ), addressed AS (
    INSERT INTO pushes (session_id, notification_id, platform, due_at)
    SELECT device.session_id, taken.id, device.platform, taken.created_at
    FROM taken, LATERAL (
      SELECT session_id, platform FROM device_tokens WHERE user_id = taken.user_id FOR KEY SHARE
    ) device
    WHERE taken.id NOT IN (SELECT id FROM noted WHERE waits_until IS NOT NULL)
  )
  SELECT FROM taken LIMIT 1`);

/**
 * Gives each reader whose wait is over one push, for all that is still unread and can still be
 * seen. It travels as the push of the latest of those entries. Returns a row if it found any.
 */
export const addressGathered = statement<[now: Date]>(`
  WITH released AS (
    UPDATE recent_interactions SET waits_until = NULL WHERE id = ANY (ARRAY(
      SELECT id FROM recent_interactions WHERE waits_until <= $1 AND user_id IN (
        SELECT user_id FROM recent_interactions WHERE waits_until <= $1 LIMIT ${AT_ONCE})
      ORDER BY id FOR NO KEY UPDATE))
    RETURNING id, user_id, actor_id
  ), gathering AS (
    SELECT released.user_id, (array_agg(seen.id ORDER BY seen."createdAt" DESC))[1] AS latest,
      jsonb_build_object('count', count(*), 'members', count(DISTINCT released.actor_id),
        'targets', count(DISTINCT seen."refId")) AS gathered
    FROM released, LATERAL (
      ${entriesSeenBy('released.user_id', '$1')} AND entry.id = released.id AND NOT entry.read
      LIMIT 1 FOR KEY SHARE OF entry
    ) seen
    GROUP BY released.user_id
  ), addressed AS (
    INSERT INTO pushes (session_id, notification_id, platform, due_at, gathered)
    SELECT device.session_id, latest, device.platform, $1, gathered
    FROM gathering, LATERAL (
      SELECT session_id, platform FROM device_tokens WHERE user_id = gathering.user_id FOR KEY SHARE
    ) device
  )
  SELECT FROM released LIMIT 1`);

export async function purgeRecentInteractions(sql: Sql, now: number): Promise<void> {
  const createdAt = LessThan(new Date(now - HOUR));
  await sql.manager.delete(RecentInteractions, { createdAt, waitsUntil: IsNull() });
}
