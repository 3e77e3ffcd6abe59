import { createHmac } from 'node:crypto';
import { LessThanOrEqual } from 'typeorm';
import { statement, type Sql } from '../../../db/database.ts';
import { DAY } from '../../../durations.ts';
import { setPresence } from '../members/index.ts';
import { SuspendedAddresses } from './entities.ts';
import { record } from './log.ts';

// A suspension belongs to a mailbox, so that signing up again does not shed it.

const KEPT_FOR = 365 * DAY;

/**
 * Mail to `sam+2@example.com` reaches `sam@example.com`. The pattern is also used in SQL, so it
 * must mean the same there.
 */
const TAG = /[+][^@]*@/;

function hashOf(key: Buffer, email: string): string {
  return createHmac('sha256', key).update(email.replace(TAG, '@')).digest('base64url');
}

interface Holder {
  id: string;
  email: string;
}

const keepIfSuspended = statement<[hash: string, memberId: string, now: Date]>(`
  INSERT INTO suspended_addresses (hash, member_id, created_at)
  SELECT $1, id, $3 FROM users WHERE id = $2 AND suspended
  ON CONFLICT (hash) DO UPDATE SET member_id = excluded.member_id, created_at = excluded.created_at`);

/** Call it when an account gives this address up. It keeps nothing of one that is not suspended. */
export async function leaveSuspension(
  tx: Sql,
  key: Buffer,
  { id, email }: Holder,
  now: number,
): Promise<void> {
  await keepIfSuspended(tx, hashOf(key, email), id, new Date(now));
}

const suspensionsOf = statement<[hash: string, since: Date, email: string, tag: string]>(`
  SELECT FROM suspended_addresses WHERE hash = $1 AND created_at > $2
  UNION ALL SELECT FROM users
  WHERE suspended AND regexp_replace(email, $4, '@') = regexp_replace($3, $4, '@')`);

/** Call it when an account enters the community under this address. */
export async function resumeSuspension(
  tx: Sql,
  key: Buffer,
  { id, email }: Holder,
  now: number,
): Promise<void> {
  const since = new Date(now - KEPT_FOR);
  if ((await suspensionsOf(tx, hashOf(key, email), since, email, TAG.source)).length === 0) return;
  const before = await setPresence(tx, id, { suspended: true });
  if (before.suspended) return;
  await record(tx, {
    action: 'suspend',
    automatic: true,
    editorId: null,
    memberId: id,
    targetType: 'profile',
    targetId: id,
    createdAt: new Date(now),
  });
}

/** Returns whether the address had a suspension. */
export async function liftSuspension(sql: Sql, key: Buffer, email: string): Promise<boolean> {
  const { affected } = await sql.manager.delete(SuspendedAddresses, { hash: hashOf(key, email) });
  return Boolean(affected);
}

/** Clears a reinstated member's address, and those that they had while they were suspended. */
export async function clearAddresses(tx: Sql, key: Buffer, { id, email }: Holder): Promise<void> {
  await liftSuspension(tx, key, email);
  await tx.manager.delete(SuspendedAddresses, { memberId: id });
}

export async function purgeSuspendedAddresses(sql: Sql, now: number): Promise<void> {
  const createdAt = LessThanOrEqual(new Date(now - KEPT_FOR));
  await sql.manager.delete(SuspendedAddresses, { createdAt });
}
