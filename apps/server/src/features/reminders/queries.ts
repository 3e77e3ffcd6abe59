import type { Agenda, ReminderSettings } from '@tidy/domain';
import { statement } from '../../db/database.ts';
import { remindingJourneysSql } from '../journeys/index.ts';
import type { NewNotification } from '../notifications/index.ts';

const BATCH_SIZE = 500;

export interface DueUser extends ReminderSettings {
  userId: string;
  remindAt: Date;
  wanted: boolean;
  /** Their current journey, and those in which they help. */
  journeys: { id: string; agenda: Agenda; stale: boolean; helperIds: string[] }[];
}

/** Another worker, or a request, may hold some. They are left to it, or to the next run. */
export const lockDueUsers = statement<[now: Date], DueUser>(`
  SELECT due.*, (
    SELECT coalesce(jsonb_agg(jsonb_build_object('id', id, 'agenda', agenda, 'stale', agenda_stale,
      'helperIds', ARRAY(
        SELECT user_id FROM guests WHERE journey_id = journey.id AND role = 'helper'))), '[]')
    FROM ${remindingJourneysSql('due."userId"')}
  ) AS journeys FROM (
    SELECT id AS "userId", time_zone AS "timeZone", reminder_hour AS "reminderHour",
      remind_at AS "remindAt", deleted_at IS NULL AND notify_prefs @> '{"reminders": true}' AS wanted
    FROM users WHERE remind_at <= $1
    ORDER BY remind_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
  ) due`);

export const setNextLooks = statement<[userIds: string[], times: Date[]]>(`
  UPDATE users SET remind_at = ($2::timestamptz[])[array_position($1::uuid[], id)] WHERE id = ANY ($1::uuid[])`);

// The opposite of an item's `renamed`.
const TITLE_IS_DEFAULT = `coalesce((stamps ->> 'title')::numeric, -1)
  <= coalesce((stamps ->> 'templateKey')::numeric, -1)`;

/**
 * Turns reminders, given as JSON, into notifications. Each names the item or the bag to start with,
 * whose words are read from its record.
 */
export const notificationsFor = statement<[reminders: string], NewNotification>(`
  SELECT given."userId", given.topic, given.at AS "createdAt",
    coalesce(given.about, 'reminder') AS kind,
    CASE WHEN given.about IS NULL AND given.count = 1 THEN given."itemId" END AS "refId",
    jsonb_build_object('reason', given.reason, 'count', given.count, 'journeyId', given."journeyId")
    || CASE
      WHEN given.about = 'bags' THEN jsonb_build_object('bag', jsonb_build_object(
        'id', given."itemId", 'label', fields -> 'label', 'destination', fields -> 'destination'))
      WHEN given."itemId" IS NOT NULL THEN jsonb_build_object('next', jsonb_strip_nulls(
        jsonb_build_object('id', given."itemId", 'title', fields -> 'title',
          'templateKey', CASE WHEN ${TITLE_IS_DEFAULT} THEN fields -> 'templateKey' END)))
      ELSE '{}' END AS payload
  FROM jsonb_to_recordset($1) AS given ("userId" uuid, "journeyId" uuid, "itemId" uuid,
    about text, reason text, count integer, topic text, at timestamptz)
  LEFT JOIN LATERAL (
    SELECT record -> 'fields' AS fields, record -> 'stamps' AS stamps FROM journey_records
    WHERE journey_id = given."journeyId" AND id = given."itemId" LIMIT 1
  ) subject ON true`);
