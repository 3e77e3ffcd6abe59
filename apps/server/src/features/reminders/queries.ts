import type { Agenda, ReminderSettings } from '@tidy/domain';
import { statement } from '../../db/database.ts';
import { notifySql } from '../notifications/index.ts';

const BATCH_SIZE = 500;

export interface DueUser extends ReminderSettings {
  userId: string;
  remindAt: Date;
  wanted: boolean;
  journeyId: string | null;
  agenda: Agenda | null;
}

/** Another worker, or a request, may hold some. They are left to it, or to the next run. */
export const lockDueUsers = statement<[now: Date], DueUser>(`
  SELECT due.*, journey.id AS "journeyId", journey.agenda FROM (
    SELECT id AS "userId", time_zone AS "timeZone", reminder_hour AS "reminderHour",
      remind_at AS "remindAt", deleted_at IS NULL AND notify_prefs @> '{"reminders": true}' AS wanted
    FROM users WHERE remind_at <= $1
    ORDER BY remind_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
  ) due
  LEFT JOIN LATERAL (
    SELECT id, agenda FROM journeys WHERE owner_id = due."userId" LIMIT 1
  ) journey ON true`);

export const setNextLooks = statement<[userIds: string[], times: Date[]]>(`
  UPDATE users SET remind_at = ($2::timestamptz[])[array_position($1::uuid[], id)] WHERE id = ANY ($1::uuid[])`);

export const addReminders = statement<[reminders: string]>(
  notifySql({
    kind: 'reminder',
    from: `jsonb_to_recordset($1) AS made ("userId" uuid, "journeyId" uuid, "itemId" uuid,
      reason text, count integer, topic text, at timestamptz)`,
    to: 'made."userId"',
    topic: 'made.topic',
    ref: 'CASE made.count WHEN 1 THEN made."itemId" END',
    payload: `jsonb_build_object('reason', made.reason, 'count', made.count,
      'next', jsonb_build_object('id', made."itemId", 'title', (
        SELECT record -> 'fields' ->> 'title' FROM journey_records
        WHERE journey_id = made."journeyId" AND id = made."itemId")))`,
    at: 'made.at',
  }),
);
