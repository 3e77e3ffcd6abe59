import { setImmediate } from 'node:timers/promises';
import type { Day } from '@tidy/domain';
import type { LedgerEntry } from '@tidy/sync/server';
import { statement, type Sql } from '../../db/database.ts';

/** Where a journey's writes stand. */
export interface Head {
  id: string;
  ownerId: string;
  version: number;
  epoch: string;
}

export const HEAD_COLUMNS =
  'id, owner_id AS "ownerId", version, (SELECT id FROM sync_epoch) AS epoch';

export const lockHead = statement<[journeyId: string], Head>(
  `SELECT ${HEAD_COLUMNS} FROM journeys WHERE id = $1 FOR NO KEY UPDATE`,
);

export const lockOwnJourneys = statement<[ownerId: string]>(
  'SELECT FROM journeys WHERE owner_id = $1 ORDER BY id FOR NO KEY UPDATE',
);

const ENTRIES_AT_ONCE = 200;

const someEntriesAfter = statement<[journeyId: string, version: number], LedgerEntry>(`
  SELECT id, version, record, was_private AS "wasPrivate" FROM journey_records
  WHERE journey_id = $1 AND version > $2 ORDER BY version LIMIT ${ENTRIES_AT_ONCE}`);

/**
 * Reads in short statements, so that others get the database and the processor in between. A record
 * that is written meanwhile comes again under its new version, so the result is the journey as the
 * last statement saw it.
 */
export async function entriesAfter(
  sql: Sql,
  journeyId: string,
  version: number,
): Promise<LedgerEntry[]> {
  const entries = new Map<string, LedgerEntry>();
  let reached = version;
  for (;;) {
    const some = await someEntriesAfter(sql, journeyId, reached);
    for (const entry of some) {
      entries.delete(entry.id);
      entries.set(entry.id, entry);
      reached = entry.version;
    }
    if (some.length < ENTRIES_AT_ONCE) return [...entries.values()];
    await setImmediate();
  }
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
