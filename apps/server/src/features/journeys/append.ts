import { agendaOf, type Agenda, type CategoryKind } from '@tidy/domain';
import { journeyOf, type Ledger, type LedgerEntry } from '@tidy/sync/server';
import { batched, type Numbered } from '../../db/batched.ts';
import { statement, type Sql } from '../../db/database.ts';
import { notifySql } from '../notifications/index.ts';
import type { Head } from './queries.ts';

/** Takes a journey from version `base` to `version`. */
interface Write {
  id: string;
  base: number;
  version: number;
  entries: readonly LedgerEntry[];
  at: string;
  completed: CategoryKind[];
  agenda: Agenda;
  textLength: number;
}

const MOST_WRITES = 20;
/** In UTF-16 units. A larger write goes alone, or others would wait for it and could fail with it. */
const MOST_SHARED_LENGTH = 64_000;

/**
 * It passes over a journey that is locked, so that the rest need not wait for that lock and two
 * batches cannot deadlock. Of two writes to one journey, the UPDATE takes one. Its ANY keeps the
 * planner, which expects a hundred writes, from reading the whole table.
 */
export const append = statement<[writes: string], Numbered>(`
  WITH locked AS MATERIALIZED (
    SELECT write.*, ordinality::integer AS nth, journey.completed AS earlier
    FROM ROWS FROM (jsonb_to_recordset($1) AS (id uuid, base integer, version integer,
      entries jsonb, at timestamptz, completed text[], agenda jsonb, "textLength" integer))
      WITH ORDINALITY write,
    LATERAL (
      SELECT completed FROM journeys WHERE id = write.id AND version = write.base
      FOR NO KEY UPDATE SKIP LOCKED
    ) journey
  ),
  moved AS (
    UPDATE journeys
    SET version = locked.version, completed = locked.completed, agenda = locked.agenda,
      text_length = locked."textLength"
    FROM locked WHERE journeys.id = locked.id AND journeys.id = ANY (ARRAY(SELECT id FROM locked))
    RETURNING nth, locked.id, owner_id, entries, at, locked.completed, earlier
  ),
  told AS (${notifySql({
    kind: 'milestone',
    from: `moved, LATERAL (SELECT unnest(completed) EXCEPT SELECT unnest(earlier)) reached (category)`,
    to: 'moved.owner_id',
    topic: `reached.category || ' ' || moved.id`,
    payload: `jsonb_build_object('categoryKind', reached.category, 'journeyId', moved.id)`,
    at: 'moved.at',
  })}),
  written AS (
    INSERT INTO journey_records (journey_id, id, version, record, was_private, written_at)
    SELECT moved.id, entry.id, entry.version, entry.record, entry."wasPrivate" IS TRUE, moved.at
    FROM moved, jsonb_to_recordset(moved.entries)
      AS entry (id uuid, version integer, record jsonb, "wasPrivate" boolean)
    ON CONFLICT (journey_id, id) DO UPDATE
    SET version = excluded.version, record = excluded.record, written_at = excluded.written_at,
      was_private = excluded.was_private
  )
  SELECT nth FROM moved`);

const appendAll = (sql: Sql, writes: readonly string[]): Promise<Numbered[]> =>
  append(sql, `[${writes.join()}]`);

const appendWithOthers = batched(MOST_WRITES, appendAll);

async function store(sql: Sql, write: Write): Promise<boolean> {
  const json = JSON.stringify(write);
  if (json.length > MOST_SHARED_LENGTH) return (await appendAll(sql, [json])).length > 0;
  return (await appendWithOthers(sql, json)) !== undefined;
}

/**
 * Moves the journey's counter and stores the entries that lead to `after`, in one statement.
 * Stores nothing and returns false when the counter no longer stands at `version`, or while
 * another transaction holds the journey's lock.
 */
export async function appendEntries(
  sql: Sql,
  { id, version }: Pick<Head, 'id' | 'version'>,
  { entries, ledger: after }: { entries: readonly LedgerEntry[]; ledger: Ledger },
  now: number,
): Promise<boolean> {
  if (entries.length === 0) return true;
  const journey = journeyOf(after);
  const completed = journey?.categories.filter(({ status }) => status === 'completed') ?? [];
  return store(sql, {
    id,
    base: version,
    version: after.version,
    entries,
    at: new Date(now).toISOString(),
    completed: completed.map(({ kind }) => kind),
    agenda: journey ? agendaOf(journey) : [],
    textLength: after.textLength,
  });
}

/** For a transaction that holds the journey's lock, where nothing may have moved its counter. */
export async function appendLocked(...write: Parameters<typeof appendEntries>): Promise<void> {
  if (!(await appendEntries(...write))) throw new Error('A locked journey changed under a write.');
}
