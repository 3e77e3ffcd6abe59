import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { seesMember, STANDING_COLUMNS, type Standing } from '../visibility/index.ts';

const STANDINGS = `SELECT id, ${STANDING_COLUMNS} FROM users WHERE id = ANY($1) ORDER BY id`;

export const standingsOf = statement<[ids: string[]], Standing>(STANDINGS);

/** To avoid deadlocks, whatever changes a count locks members and then posts, each by id. */
export const lockMembers = statement<[ids: string[]], Standing & { id: string }>(
  `${STANDINGS} FOR NO KEY UPDATE`,
);

const seenMember = statement<[viewerId: string, id: string]>(
  `SELECT FROM users WHERE id = $2 AND ${seesMember('$1', 'users')}`,
);

export async function requireSeenMember(sql: Sql, viewerId: string, id: string): Promise<void> {
  if ((await seenMember(sql, viewerId, id)).length === 0) throw noSuchMember();
}

export function noSuchMember(): ApiError {
  return new ApiError('not_found', 'There is no such member.');
}
