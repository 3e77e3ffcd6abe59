import type { Day } from '@tidy/domain';
import type { LedgerEntry } from '@tidy/sync/server';
import { statement, type Sql } from '../../db/database.ts';

/** Where a journey's writes stand. */
export interface Head {
  id: string;
  version: number;
  epoch: string;
}

export const HEAD_COLUMNS = 'id, version, (SELECT id FROM sync_epoch) AS epoch';

export const lockHead = statement<[journeyId: string], Head>(
  `SELECT ${HEAD_COLUMNS} FROM journeys WHERE id = $1 FOR NO KEY UPDATE`,
);

export const entriesAfter = statement<[journeyId: string, version: number], LedgerEntry>(`
  SELECT id, version, record FROM journey_records
  WHERE journey_id = $1 AND version > $2 ORDER BY version`);

const append = statement<
  [journeyId: string, from: number, to: number, entries: string, now: Date]
>(`
  WITH moved AS (UPDATE journeys SET version = $3 WHERE id = $1 AND version = $2 RETURNING id),
  written AS (
    INSERT INTO journey_records (journey_id, id, version, record, written_at)
    SELECT moved.id, entry.id, entry.version, entry.record, $5
    FROM moved, jsonb_to_recordset($4) AS entry (id uuid, version integer, record jsonb)
    ON CONFLICT (journey_id, id) DO UPDATE
    SET version = excluded.version, record = excluded.record, written_at = excluded.written_at
  )
  SELECT FROM moved`);

/**
 * Locks the journey, moves its counter and stores the entries, in one statement. Stores nothing
 * and returns false when the counter no longer stands at `version`.
 */
export async function appendEntries(
  sql: Sql,
  { id, version }: Pick<Head, 'id' | 'version'>,
  entries: readonly LedgerEntry[],
  now: number,
): Promise<boolean> {
  const last = entries.at(-1);
  if (!last) return true;
  const moved = await append(
    sql,
    id,
    version,
    last.version,
    JSON.stringify(entries),
    new Date(now),
  );
  return moved.length > 0;
}

export interface OwnJourney {
  id: string;
  startDate: Day;
}

// A journey's plan is the record that has the journey's own id.
const ownJourney = statement<[ownerId: string], OwnJourney>(`
  SELECT journey.id, plan.record -> 'fields' ->> 'startDate' AS "startDate"
  FROM journeys journey
  JOIN journey_records plan ON plan.journey_id = journey.id AND plan.id = journey.id
  WHERE journey.owner_id = $1`);

export async function findOwnJourney(sql: Sql, ownerId: string): Promise<OwnJourney | null> {
  return (await ownJourney(sql, ownerId))[0] ?? null;
}
