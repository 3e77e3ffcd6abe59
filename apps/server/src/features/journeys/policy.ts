import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import { HEAD_COLUMNS, type Head } from './queries.ts';

export interface Membership {
  role: 'owner';
  ownerId: string;
  journey: Head;
}

const ownedHeads = statement<[userId: string], Head>(
  `SELECT ${HEAD_COLUMNS} FROM journeys WHERE owner_id = $1`,
);

/** The one way to a journey's data. To everyone but its members, a journey does not exist. */
export async function membershipsOf(sql: Sql, userId: string): Promise<Membership[]> {
  const heads = await ownedHeads(sql, userId);
  return heads.map((journey) => ({ role: 'owner', ownerId: userId, journey }));
}

export async function findMembership(
  sql: Sql,
  userId: string,
  journeyId: string,
): Promise<Membership | undefined> {
  return (await membershipsOf(sql, userId)).find(({ journey }) => journey.id === journeyId);
}

export async function requireMembership(
  sql: Sql,
  userId: string,
  journeyId: string,
): Promise<Membership> {
  const membership = await findMembership(sql, userId, journeyId);
  if (!membership) throw noSuchJourney();
  return membership;
}

export function noSuchJourney(): ApiError {
  return new ApiError('not_found', 'You have no journey with that id.');
}
