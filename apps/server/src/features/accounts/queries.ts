import { ApiError } from '@tidy/api';
import type { Sql } from '../../db/database.ts';
import { findOwnJourney, type OwnJourney } from '../journeys/index.ts';
import { hasTombstone } from '../tombstones/index.ts';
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

/** Makes changes to one account take turns. One whose turn comes after the deletion is refused. */
export async function lockAccount(tx: Sql, id: string): Promise<Account> {
  const lock = { mode: 'for_no_key_update' } as const;
  const user = await tx.manager.findOne(Users, { where: { id }, lock });
  if (!user || user.deletedAt)
    throw new ApiError('account_deleted', 'This account has been deleted.');
  return { ...user, journey: await findOwnJourney(tx, id) };
}

/** An account that has left neither a row nor a tombstone was lost in a restore. */
export async function accountState(
  sql: Sql,
  id: string,
): Promise<'exists' | 'deleted' | 'missing'> {
  // The row is looked for first: a deletion between the two reads has left its tombstone.
  const hasRow = await sql.manager.existsBy(Users, { id });
  if (await hasTombstone(sql, id)) return 'deleted';
  return hasRow ? 'exists' : 'missing';
}
