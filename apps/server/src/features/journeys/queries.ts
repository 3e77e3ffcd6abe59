import { agendaOf, type CategoryKind, type Day, type Journey } from '@tidy/domain';
import { journeyOf, type Ledger, type LedgerEntry } from '@tidy/sync/server';
import { statement, type Sql } from '../../db/database.ts';
import { notifySql } from '../notifications/index.ts';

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
  SELECT id, version, record, was_private AS "wasPrivate" FROM journey_records
  WHERE journey_id = $1 AND version > $2 ORDER BY version`);

export const append = statement<
  [
    journeyId: string,
    from: number,
    to: number,
    entries: string,
    now: Date,
    completed: CategoryKind[],
    agenda: string,
  ]
>(`
  WITH moved AS (
    UPDATE journeys SET version = $3, completed = $6, agenda = $7 WHERE id = $1 AND version = $2
    RETURNING id, owner_id
  ),
  told AS (${notifySql({
    kind: 'milestone',
    from: `moved, (SELECT unnest($6::text[])
      EXCEPT SELECT unnest(completed) FROM journeys WHERE id = $1) reached (category)`,
    to: 'moved.owner_id',
    topic: `reached.category || ' ' || moved.id`,
    payload: `jsonb_build_object('categoryKind', reached.category, 'journeyId', moved.id)`,
    at: '$5',
  })}),
  written AS (
    INSERT INTO journey_records (journey_id, id, version, record, was_private, written_at)
    SELECT moved.id, entry.id, entry.version, entry.record, entry."wasPrivate" IS TRUE, $5
    FROM moved,
      jsonb_to_recordset($4) AS entry (id uuid, version integer, record jsonb, "wasPrivate" boolean)
    ON CONFLICT (journey_id, id) DO UPDATE
    SET version = excluded.version, record = excluded.record, written_at = excluded.written_at,
      was_private = excluded.was_private
  )
  SELECT FROM moved`);

/**
 * Locks the journey, moves its counter and stores the entries that lead to `after`, in one
 * statement. Stores nothing and returns false when the counter no longer stands at `version`.
 */
export async function appendEntries(
  sql: Sql,
  { id, version }: Pick<Head, 'id' | 'version'>,
  { entries, ledger: after }: { entries: readonly LedgerEntry[]; ledger: Ledger },
  now: number,
): Promise<boolean> {
  const last = entries.at(-1);
  if (!last) return true;
  const journey = journeyOf(after);
  const moved = await append(
    sql,
    id,
    version,
    last.version,
    JSON.stringify(entries),
    new Date(now),
    completedIn(journey),
    JSON.stringify(journey ? agendaOf(journey) : []),
  );
  return moved.length > 0;
}

function completedIn(journey: Journey | null): CategoryKind[] {
  const categories = journey?.categories ?? [];
  return categories.filter(({ status }) => status === 'completed').map(({ kind }) => kind);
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
  WHERE journey.owner_id = $1 AND journey.ended_at IS NULL`);

/** The current one. */
export async function findOwnJourney(sql: Sql, ownerId: string): Promise<OwnJourney | null> {
  return (await ownJourney(sql, ownerId))[0] ?? null;
}

const endedJourneys = statement<[ownerId: string]>(
  'SELECT FROM journeys WHERE owner_id = $1 AND ended_at IS NOT NULL',
);

export async function hasBegunAnew(sql: Sql, ownerId: string): Promise<boolean> {
  return (await endedJourneys(sql, ownerId)).length > 0;
}
