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

/** Gives `aggregate` for each slice of the rows, and leaves the connection free in between. */
export async function* slicesOf<Value>(
  sql: Sql,
  { name, slices }: FrozenTable,
  aggregate: string,
): AsyncIterable<Value> {
  for (let nth = 0; nth < slices; nth++) {
    const rows = await rowsOf<{ value: Value }>(
      sql,
      `SELECT ${aggregate} AS value FROM ${name} slice WHERE ctid >= $1 AND ctid < $2`,
      ...[nth, nth + 1].map((edge) => `(${edge * PAGES_PER_SLICE},0)`),
    );
    yield* rows.map(({ value }) => value);
    // The embedded database answers without ever letting the event loop turn.
    await setImmediate();
  }
}

/** The keys in a frozen table that has a column `key`. */
export async function* keysOf(sql: Sql, table: FrozenTable): AsyncIterable<string> {
  for await (const keys of slicesOf<string[] | null>(sql, table, 'array_agg(key)')) {
    yield* keys ?? [];
  }
}
