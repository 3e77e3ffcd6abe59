import type { Sql } from '../db/database.ts';
import { rowsOf } from './catalog.ts';

// Push tokens and waiting pushes go with their sessions, by their foreign keys.
const FORGET = `
  UPDATE sync_epoch SET id = gen_random_uuid();
  DELETE FROM sessions;
  DELETE FROM sign_ins;
  DELETE FROM address_changes;
  DELETE FROM calendar_feeds;
  DELETE FROM invitations;
  DELETE FROM rate_limits;
  DELETE FROM mail_outbox;
  DELETE FROM troubles;
  DELETE FROM failing_checks;
  DELETE FROM clock_marks;
  UPDATE notifications SET push_pending = false WHERE push_pending;
  UPDATE users SET former_email = NULL WHERE deleted_at IS NOT NULL;
  DROP SCHEMA IF EXISTS pgboss CASCADE`;

const SKIP_UP_TO_NOW = [
  'UPDATE users SET remind_at = $1 WHERE remind_at < $1',
  `UPDATE users SET weekly_mail_at = $1 WHERE notify_prefs ->> 'weeklyMail' = 'true'`,
  `UPDATE content SET announced = true WHERE published_at <= $1 AND published ->> 'kind' = 'news'`,
];

/**
 * Tells devices of the restore, ends all sessions and sign-in secrets, and drops whatever was
 * waiting or has fallen due since the backup, because it may have been sent already.
 */
export async function startAfresh(tx: Sql, now: number): Promise<void> {
  await rowsOf(tx, FORGET);
  for (const text of SKIP_UP_TO_NOW) await rowsOf(tx, text, new Date(now));
}
