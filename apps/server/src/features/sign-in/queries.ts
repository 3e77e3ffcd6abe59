import { LessThanOrEqual, MoreThan } from 'typeorm';
import { statement, type Sql } from '../../db/database.ts';
import { SignIns, type SignInRow } from './entities.ts';
import { REMEMBERED_FOR } from './rules.ts';

const lockAddress = statement<[email: string]>(
  `SELECT pg_advisory_xact_lock(hashtext('sign-in'), hashtext($1))`,
);

/** The mails of an address, newest first. The lock makes parallel requests count one by one. */
export async function lockMails(
  tx: Sql,
  which: Pick<SignInRow, 'email' | 'pastLimit'>,
  now: number,
): Promise<SignInRow[]> {
  await lockAddress(tx, which.email);
  return tx.manager.find(SignIns, {
    where: { ...which, createdAt: MoreThan(new Date(now - REMEMBERED_FOR)) },
    order: { createdAt: 'DESC' },
  });
}

/** For a mail that never reached its reader, so that it does not count as a live link. */
export async function cancelSignIn(sql: Sql, mailId: string): Promise<void> {
  await sql.manager.update(SignIns, { id: mailId }, { used: true });
}

export async function forgetSignIns(sql: Sql, email: string): Promise<void> {
  await sql.manager.delete(SignIns, { email });
}

export async function purgeSignIns(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(SignIns, { createdAt: LessThanOrEqual(new Date(now - REMEMBERED_FOR)) });
}
