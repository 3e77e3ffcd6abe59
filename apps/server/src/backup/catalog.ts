import pg, { type QueryResultRow } from 'pg';
import type { Sql } from '../db/database.ts';

export const quoted = pg.escapeIdentifier;

/** Not prepared, since these statements name tables that come and go. */
export async function rowsOf<Row extends QueryResultRow>(
  sql: Sql,
  text: string,
  ...values: unknown[]
): Promise<Row[]> {
  return (await sql.query<Row>({ text, values })).rows;
}

/** The names of the tables that the migrations have made so far. */
export async function dataTables(sql: Sql): Promise<string[]> {
  const tables = await rowsOf<{ name: string }>(
    sql,
    `SELECT tablename AS name FROM pg_tables
    WHERE schemaname = current_schema() AND tablename <> 'migrations' ORDER BY tablename`,
  );
  return tables.map(({ name }) => name);
}

/**
 * Drops the foreign keys during `work`, so that rows can be inserted in any order. Adding the keys
 * back then checks every row.
 */
export async function withoutForeignKeys(tx: Sql, work: () => Promise<void>): Promise<void> {
  const keys = await rowsOf<{ owner: string; name: string; definition: string }>(
    tx,
    `SELECT conrelid::regclass::text AS owner, conname AS name,
      pg_get_constraintdef(oid) AS definition
    FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`,
  );
  for (const { owner, name } of keys) {
    await rowsOf(tx, `ALTER TABLE ${owner} DROP CONSTRAINT ${quoted(name)}`);
  }
  await work();
  for (const { owner, name, definition } of keys) {
    await rowsOf(tx, `ALTER TABLE ${owner} ADD CONSTRAINT ${quoted(name)} ${definition}`);
  }
}

/** Moves each serial column's counter past the values that the column holds. */
export async function catchUpSequences(tx: Sql): Promise<void> {
  const columns = await rowsOf<{ owner: string; name: string }>(
    tx,
    `SELECT quote_ident(table_name) AS owner, column_name AS name FROM information_schema.columns
    WHERE table_schema = current_schema() AND (column_default LIKE 'nextval(%' OR is_identity = 'YES')`,
  );
  for (const { owner, name } of columns) {
    const text = `SELECT setval(pg_get_serial_sequence($1, $2), max(${quoted(name)})) FROM ${owner}`;
    await rowsOf(tx, text, owner, name);
  }
}
