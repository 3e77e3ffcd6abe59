import { EntitySchema, LessThanOrEqual } from 'typeorm';
import { belongsTo, counter } from '../../db/columns.ts';
import { statement, type Sql } from '../../db/database.ts';

export interface WaitingMail {
  id: string;
  recipient: string;
  userId: string | null;
  /** The letter, encrypted, since it may hold a sign-in link. */
  sealed: Buffer;
  attempts: number;
  dueAt: Date;
  expiresAt: Date;
}

/** A row lasts only until its mail is sent, refused for good or out of date. */
export const MailOutbox = new EntitySchema<WaitingMail>({
  name: 'mail_outbox',
  columns: {
    id: { type: 'uuid', primary: true },
    recipient: { type: 'text' },
    userId: { ...belongsTo('users', 'user_id', 'mail_outbox_user'), nullable: true },
    sealed: { type: 'bytea' },
    attempts: counter('attempts'),
    dueAt: { name: 'due_at', type: 'timestamptz' },
    expiresAt: { name: 'expires_at', type: 'timestamptz' },
  },
  indices: [{ name: 'mail_outbox_by_expiry', columns: ['expiresAt'] }],
});

/**
 * Takes the most urgent mail, so that a sign-in passes any number of weekly mails. If this server
 * dies, the mail is due again at `until`.
 */
export const claimMail = statement<
  [now: Date, until: Date],
  Pick<WaitingMail, 'id' | 'sealed' | 'attempts' | 'expiresAt'>
>(`
  UPDATE mail_outbox SET due_at = $2, attempts = attempts + 1
  WHERE id = (
    SELECT id FROM mail_outbox WHERE due_at <= $1 ORDER BY expires_at LIMIT 1 FOR UPDATE SKIP LOCKED)
  RETURNING id, sealed, attempts, expires_at AS "expiresAt"`);

export const withdrawMails = statement<[recipient: string, userId: string]>(
  'DELETE FROM mail_outbox WHERE recipient = $1 OR user_id = $2',
);

/** For what still waits after `SMTP_URL` was unset. */
export async function purgeMails(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(MailOutbox, { expiresAt: LessThanOrEqual(new Date(now)) });
}
