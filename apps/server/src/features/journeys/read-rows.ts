import { setImmediate } from 'node:timers/promises';
import { buildJourney, type Journey, type Role } from '@tidy/domain';
import { id as uuid } from '@tidy/domain/schemas';
import { isSeenBy, LoadedRows, type Read, type Reads, type RecordRow } from '@tidy/sync/server';
import { statement, type Sql } from '../../db/database.ts';
import type { Head } from './queries.ts';

/** A long read is many short statements, so that others get the database and the processor in between. */
const ROWS_AT_ONCE = 200;

// In the next two statements, OFFSET 0 makes Postgres look each id up in an index. Without it,
// Postgres is free to read the whole journey and join that.
export const rowsWithAncestors = statement<[journeyId: string, idsAsJson: string], RecordRow>(`
  WITH RECURSIVE found AS (
    SELECT named.* FROM jsonb_array_elements_text($2) asked (id), LATERAL (
      SELECT id, parent_id, version, record, was_private FROM journey_records
      WHERE journey_id = $1 AND id = asked.id::uuid OFFSET 0) named
    UNION ALL
    SELECT parent.* FROM found, LATERAL (
      SELECT id, parent_id, version, record, was_private FROM journey_records
      WHERE journey_id = $1 AND id = found.parent_id OFFSET 0) parent
    WHERE NOT $2 ? found.parent_id::text
  )
  SELECT DISTINCT ON (id) id, version, record, was_private AS "wasPrivate" FROM found`);

const descendantIds = statement<[journeyId: string, ids: string[]], { id: string }>(`
  WITH RECURSIVE found (id) AS (
    SELECT child.id FROM unnest($2::uuid[]) asked (id), LATERAL (
      SELECT id FROM journey_records WHERE journey_id = $1 AND parent_id = asked.id OFFSET 0) child
    UNION
    SELECT child.id FROM found, LATERAL (
      SELECT id FROM journey_records WHERE journey_id = $1 AND parent_id = found.id OFFSET 0) child
  )
  SELECT id FROM found`);

const rowsAfter = statement<[journeyId: string, version: number], RecordRow>(`
  SELECT id, version, record, was_private AS "wasPrivate" FROM journey_records
  WHERE journey_id = $1 AND version > $2 ORDER BY version LIMIT ${ROWS_AT_ONCE}`);

/** Requests are read for before they are checked, so an id may be any text. */
const validIds = (ids: readonly string[]): string[] => ids.filter((id) => uuid.allows(id));

async function readByIds(sql: Sql, journeyId: string, ids: string[]): Promise<RecordRow[]> {
  const rows: RecordRow[] = [];
  for (let from = 0; from < ids.length; from += ROWS_AT_ONCE) {
    if (from > 0) await setImmediate();
    const some = JSON.stringify(ids.slice(from, from + ROWS_AT_ONCE));
    rows.push(...(await rowsWithAncestors(sql, journeyId, some)));
  }
  return rows;
}

async function answer(sql: Sql, journeyId: string, read: Read): Promise<RecordRow[]> {
  if ('withAncestors' in read) return readByIds(sql, journeyId, validIds(read.withAncestors));
  if ('afterVersion' in read) return rowsAfter(sql, journeyId, read.afterVersion);
  const found = await descendantIds(sql, journeyId, validIds(read.descendantsOf));
  const ids = new Set(found.map(({ id }) => id));
  return (await readByIds(sql, journeyId, [...ids])).filter(({ id }) => ids.has(id));
}

/** Reads only the rows that `reads` asks for. */
export async function loadRows(sql: Sql, head: Head, reads: Reads): Promise<LoadedRows> {
  const loaded = new LoadedRows(head);
  for (const read of reads(loaded)) loaded.add(read, await answer(sql, head.id, read));
  return loaded;
}

/** Reads one record, with those above it. */
export function loadRecord(sql: Sql, head: Head, id: string): Promise<LoadedRows> {
  return loadRows(sql, head, () => [{ withAncestors: [id] }]);
}

/**
 * A record that is written between two statements comes again under its new version, so the result
 * is the journey as the last statement saw it.
 */
export async function allRows(sql: Sql, journeyId: string): Promise<RecordRow[]> {
  const rows = new Map<string, RecordRow>();
  let reached = 0;
  for (;;) {
    const some = await rowsAfter(sql, journeyId, reached);
    for (const row of some) {
      rows.delete(row.id);
      rows.set(row.id, row);
      reached = row.version;
    }
    if (some.length < ROWS_AT_ONCE) return [...rows.values()];
    await setImmediate();
  }
}

export interface WholeJourney {
  journey: Journey | null;
  version: number;
}

/** The whole journey as someone of `role` sees it. No write needs this. */
export async function loadJourney(sql: Sql, journeyId: string, role: Role): Promise<WholeJourney> {
  const rows = await allRows(sql, journeyId);
  const records = rows.filter((row) => isSeenBy(role, row)).flatMap(({ record }) => record ?? []);
  return { journey: buildJourney(records), version: rows.at(-1)?.version ?? 0 };
}
