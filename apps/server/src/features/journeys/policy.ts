import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { HEAD_COLUMNS, type Head } from './queries.ts';

export interface Membership {
  role: 'owner';
  journey: Head;
}

const ownedHead = statement<[journeyId: string, userId: string], Head>(
  `SELECT ${HEAD_COLUMNS} FROM journeys WHERE id = $1 AND owner_id = $2`,
);

/** The one way to a journey's data. To everyone but its members, a journey does not exist. */
export async function requireMembership(
  sql: Sql,
  userId: string,
  journeyId: string,
): Promise<Membership> {
  const [journey] = await ownedHead(sql, journeyId, userId);
  if (!journey) throw noSuchJourney();
  return { role: 'owner', journey };
}

export function noSuchJourney(): ApiError {
  return new ApiError('not_found', 'You have no journey with that id.');
}
