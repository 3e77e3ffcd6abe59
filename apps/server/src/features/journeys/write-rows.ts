import { parentIdOf, type CategoryKind } from '@tidy/domain';
import type { JourneyWrite } from '@tidy/sync/server';
import { statement, type Sql } from '../../db/database.ts';
import type { Head } from './queries.ts';

type Values = [
  journeyId: string,
  versionBefore: number,
  versionAfter: number,
  totalsAsJson: string,
  completed: readonly CategoryKind[],
  rowsAsJson: string,
  now: Date,
];

const storeRows = statement<Values, { id: string }>(`
  WITH journey AS (
    UPDATE journeys SET version = $3, totals = $4, completed = $5, agenda_stale = true
    WHERE id = $1 AND version = $2 RETURNING id
  ), written AS (
    INSERT INTO journey_records (journey_id, id, parent_id, version, record, was_private, written_at)
    SELECT journey.id, given.id, "parentId", version, record, "wasPrivate" IS TRUE, $7
    FROM journey, jsonb_to_recordset($6)
      AS given (id uuid, "parentId" uuid, version integer, record jsonb, "wasPrivate" boolean)
    ON CONFLICT (journey_id, id) DO UPDATE
    SET parent_id = excluded.parent_id, version = excluded.version, record = excluded.record,
      was_private = excluded.was_private, written_at = excluded.written_at
  )
  SELECT id FROM journey`);

/**
 * Stores a write's rows and the journey's new version in one statement. If another write has moved
 * the journey past `head`, it stores nothing and returns false.
 */
export async function storeWrite(
  sql: Sql,
  head: Pick<Head, 'id' | 'version'>,
  { rows, version, totals, completed }: JourneyWrite,
  now: number,
): Promise<boolean> {
  if (rows.length === 0) return true;
  const given = rows.map((row) => ({ ...row, parentId: row.record && parentIdOf(row.record) }));
  const stored = await storeRows(
    sql,
    head.id,
    head.version,
    version,
    JSON.stringify(totals),
    completed,
    JSON.stringify(given),
    new Date(now),
  );
  return stored.length > 0;
}
