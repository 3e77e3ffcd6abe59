import { ApiError } from '@tidy/api';
import type { Role } from '@tidy/domain';
import { batched, type Numbered } from '../../db/batched.ts';
import { statement, type Sql } from '../../db/database.ts';
import { hasGuestTombstone } from '../tombstones/index.ts';
import { HEAD_COLUMNS, type Head } from './queries.ts';

/** What a role may see and do is for `@tidy/domain` to say, so that the app says the same. */
export interface Membership {
  role: Role;
  userId: string;
  ownerId: string;
  /** Whether its owner has begun another since. */
  ended: boolean;
  journey: Head;
}

type Row = Head & Omit<Membership, 'journey' | 'userId'>;

/** The one way to a journey's data: the rows of `journeys` that a user belongs to, with their role. */
export function journeysOfSql(user: string): string {
  return `(SELECT journeys.*, 'owner' AS role FROM journeys WHERE owner_id = ${user}
    UNION ALL SELECT journeys.*, role
    FROM guests JOIN journeys ON id = journey_id WHERE user_id = ${user})`;
}

const COLUMNS = `${HEAD_COLUMNS}, role, ended_at IS NOT NULL AS ended`;

const allRows = statement<[userId: string], Row>(`
  SELECT ${COLUMNS} FROM ${journeysOfSql('$1')} journey
  ORDER BY role <> 'owner', ended_at DESC NULLS FIRST`);

export const askedRows = statement<[askedAsJson: string], Row & Numbered>(`
  SELECT nth, ${COLUMNS}
  FROM jsonb_to_recordset($1) AS asked (nth integer, "userId" uuid, "journeyId" uuid), LATERAL (
    SELECT * FROM ${journeysOfSql('asked."userId"')} joined WHERE id = asked."journeyId" LIMIT 1
  ) journey`);

const oneRow = batched<{ userId: string; journeyId: string }, Row>(askedRows);

function membershipOf(userId: string, { role, ended, ...journey }: Row): Membership {
  return { role, userId, ownerId: journey.ownerId, ended, journey };
}

/** The user's own come first, from the current one back. */
export async function membershipsOf(sql: Sql, userId: string): Promise<Membership[]> {
  return (await allRows(sql, userId)).map((row) => membershipOf(userId, row));
}

export async function findMembership(
  sql: Sql,
  userId: string,
  journeyId: string,
): Promise<Membership | undefined> {
  const row = await oneRow(sql, { userId, journeyId });
  return row && membershipOf(userId, row);
}

/** To a stranger a journey does not exist. A former guest is told, so that devices can clear it. */
export async function requireMembership(
  sql: Sql,
  userId: string,
  journeyId: string,
): Promise<Membership> {
  const membership = await findMembership(sql, userId, journeyId);
  if (membership) return membership;
  if (!(await hasGuestTombstone(sql, { journeyId, userId }))) throw noSuchJourney();
  throw new ApiError('journey_left', 'You no longer belong to that journey.');
}

export async function requireOwner(sql: Sql, userId: string, journeyId: string): Promise<void> {
  const { role } = await requireMembership(sql, userId, journeyId);
  if (role !== 'owner') throw new ApiError('forbidden', "Only the journey's owner can do that.");
}

export function noSuchJourney(): ApiError {
  return new ApiError('not_found', 'You have no journey with that id.');
}

/** Those of a user's journeys that remind them, under the name `journey`. */
export function remindingJourneysSql(user: string): string {
  return `(SELECT * FROM ${journeysOfSql(user)} joined
    WHERE ended_at IS NULL AND role <> 'watcher') journey`;
}
