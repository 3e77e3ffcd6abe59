import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Sql } from '../db/database.ts';
import { rowsOf } from './catalog.ts';

const PAGES_PER_SLICE = 32;

/** A query's rows as they were at one moment, in a temporary table of the connection. */
export interface FrozenTable {
  name: string;
  rows: number;
  slices: number;
}

export async function freeze(tx: Sql, query: string): Promise<FrozenTable> {
  const name = `frozen_${randomUUID().replaceAll('-', '')}`;
  const { rowCount } = await tx.query({ text: `CREATE TEMP TABLE ${name} AS ${query}` });
  const [size] = await rowsOf<{ pages: number }>(
    tx,
    `SELECT (pg_relation_size($1) / current_setting('block_size')::int)::int AS pages`,
    name,
  );
  return { name, rows: rowCount ?? 0, slices: Math.ceil((size?.pages ?? 0) / PAGES_PER_SLICE) };
}

/** Gives each slice of the rows as JSON, and leaves the connection free in between. */
export async function* slicesOf(sql: Sql, { name, slices }: FrozenTable): AsyncIterable<string> {
  for (let nth = 0; nth < slices; nth++) {
    const rows = await rowsOf<{ json: string }>(
      sql,
      `SELECT coalesce(json_agg(slice), '[]')::text AS json FROM ${name} slice
      WHERE ctid >= $1 AND ctid < $2`,
      ...[nth, nth + 1].map((edge) => `(${edge * PAGES_PER_SLICE},0)`),
    );
    yield* rows.map(({ json }) => json);
    // The embedded database answers synchronously, so yield here to let other requests run.
    await setImmediate();
  }
}
