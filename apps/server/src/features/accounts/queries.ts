import type { Sql } from '../../db/database.ts';
import { findOwnJourney, type OwnJourney } from '../journeys/index.ts';
import { Users, type UserRow } from './entities.ts';

export interface Account extends UserRow {
  /** Null until onboarding. */
  journey: OwnJourney | null;
}

export async function getAccount(
  sql: Sql,
  where: { id: string } | { email: string },
): Promise<Account> {
  const user = await sql.manager.findOneByOrFail(Users, where);
  return { ...user, journey: await findOwnJourney(sql, user.id) };
}

/** Makes changes to one account take turns, until the transaction ends. */
export async function lockAccount(tx: Sql, id: string): Promise<Account> {
  await tx.manager.findOne(Users, { where: { id }, lock: { mode: 'for_no_key_update' } });
  return getAccount(tx, { id });
}
