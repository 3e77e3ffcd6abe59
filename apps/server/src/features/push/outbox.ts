import type { User } from '@tidy/api';
import type { Language } from '@tidy/domain/languages';
import { statement } from '../../db/database.ts';
import type { Device, Platform } from '../../services/push/pusher.ts';
import { remindingJourneysSql } from '../journeys/index.ts';
import { entriesSeenBy, type EntryRow } from '../notifications/inbox/index.ts';
import type { Gathered } from './entities.ts';

/** How many pushes are on their way to one gateway at a time. */
const BATCH_SIZE = 100;

export type ClaimedPush = EntryRow & {
  sessionId: string;
  notificationId: string;
  attempts: number;
  gathered: Gathered | null;
  to: Device;
  notifyPrefs: User['notifyPrefs'];
  language: Language;
  /**
   * Whether the reader, their session and the notification are all still there. If not, the
   * notification's columns may be null.
   */
  deliverable: boolean;
};

// The item or bag that a reminder is about may have been finished or deleted since.
const IS_STILL_RELEVANT = `CASE WHEN seen.payload ?| ARRAY['next', 'bag'] THEN EXISTS (
    SELECT FROM ${remindingJourneysSql('reader.id')}
    JOIN journey_records target ON target.journey_id = journey.id
      AND target.id = (coalesce(seen.payload -> 'next', seen.payload -> 'bag') ->> 'id')::uuid
    WHERE target.record @? '$.fields ? (@.deleted == false && (@.done == false || @.goneAt == null))'
      AND NOT EXISTS (SELECT FROM journey_records list WHERE list.journey_id = journey.id
        AND list.id = target.parent_id AND list.record @> '{"fields": {"deleted": true}}'))
  ELSE seen.kind IS NOT NULL END`;

/**
 * Takes due pushes until `leasedUntil`. Should this server die, they come up again then. The
 * newest go first, so a comment never waits behind a wave of reminders.
 */
export const claimPushes = statement<[Platform, now: Date, leasedUntil: Date], ClaimedPush>(`
  WITH push AS (
    UPDATE pushes SET attempts = attempts + 1, due_at = $3 WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM pushes WHERE platform = $1 AND due_at <= $2
      ORDER BY due_at DESC LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING *
  )
  SELECT push.session_id AS "sessionId", push.notification_id AS "notificationId", push.attempts,
    push.gathered,
    jsonb_build_object('platform', device.platform, 'token', device.token, 'keys', device.keys) AS "to",
    reader.notify_prefs AS "notifyPrefs", reader.language, seen.*,
    reader.deleted_at IS NULL AND session.expires_at > $2 AND ${IS_STILL_RELEVANT} AS deliverable
  FROM push
  JOIN device_tokens device ON device.session_id = push.session_id
  JOIN sessions session ON session.id = push.session_id
  JOIN users reader ON reader.id = device.user_id
  LEFT JOIN LATERAL (
    ${entriesSeenBy('reader.id', '$2')} AND entry.id = push.notification_id LIMIT 1
  ) seen ON true`);

/** Each push is given with the time of its next try, or with none when it is over. */
export const settlePushes = statement<[settled: string]>(`
  WITH settled AS (
    SELECT * FROM jsonb_to_recordset($1)
      AS given ("sessionId" uuid, "notificationId" uuid, "retryAt" timestamptz)
  ), postponed AS (
    UPDATE pushes SET due_at = "retryAt" FROM settled
    WHERE (session_id, notification_id) = ("sessionId", "notificationId") AND "retryAt" IS NOT NULL
  )
  DELETE FROM pushes USING settled
  WHERE (session_id, notification_id) = ("sessionId", "notificationId") AND "retryAt" IS NULL`);
