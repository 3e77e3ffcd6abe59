import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { seesMember } from '../visibility/index.ts';

const seenMember = statement<[viewerId: string, id: string]>(
  `SELECT FROM users WHERE id = $2 AND ${seesMember('$1', 'users')}`,
);

export async function requireSeenMember(sql: Sql, viewerId: string, id: string): Promise<void> {
  if ((await seenMember(sql, viewerId, id)).length === 0) throw noSuchMember();
}

export function noSuchMember(): ApiError {
  return new ApiError('not_found', 'There is no such member.');
}
