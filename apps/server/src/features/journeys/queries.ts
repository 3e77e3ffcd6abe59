import type { CategoryKind, Day } from '@tidy/domain';
import type { Totals } from '@tidy/sync/server';
import { statement, type Sql } from '../../db/database.ts';

/** What a request knows of a journey before it reads any of its records. */
export interface Head {
  id: string;
  ownerId: string;
  version: number;
  epoch: string;
  totals: Totals;
  completed: CategoryKind[];
}

export const HEAD_COLUMNS =
  'id, owner_id AS "ownerId", version, totals, completed, (SELECT id FROM sync_epoch) AS epoch';

export const lockHead = statement<[journeyId: string], Head>(
  `SELECT ${HEAD_COLUMNS} FROM journeys WHERE id = $1 FOR NO KEY UPDATE`,
);

export const lockOwnJourneys = statement<[ownerId: string]>(
  'SELECT FROM journeys WHERE owner_id = $1 ORDER BY id FOR NO KEY UPDATE',
);

export interface OwnJourney {
  id: string;
  startDate: Day;
}

// A journey's plan is the record that has the journey's own id.
const ownJourney = statement<[ownerId: string], OwnJourney>(`
  SELECT journey.id, plan.record -> 'fields' ->> 'startDate' AS "startDate"
  FROM journeys journey
  JOIN journey_records plan ON plan.journey_id = journey.id AND plan.id = journey.id
  WHERE journey.owner_id = $1 AND journey.ended_at IS NULL`);

/** The current one. */
export async function findOwnJourney(sql: Sql, ownerId: string): Promise<OwnJourney | null> {
  return (await ownJourney(sql, ownerId))[0] ?? null;
}
