import type { QueryResultRow } from 'pg';
import { batched, type Numbered } from './batched.ts';
import { statement, type Sql } from './database.ts';

export interface LookUp<Key extends unknown[], Row> {
  (sql: Sql, ...key: Key): Promise<Row | undefined>;
  /** As it would run for one key. */
  readonly text: string;
}

const MOST_KEYS = 200;

/** Runs `text` once for each position of the arrays that take the place of its parameters. */
function forEachKey(types: string[], text: string): string {
  // Postgres would plan anew for every batch if it could see how long the arrays are.
  const arrays = types.map((type, nth) => `(SELECT $${nth + 1}::${type}[])`);
  const columns = types.map((_, nth) => `key${nth + 1}`);
  return `SELECT nth::int, to_json(found) AS found
    FROM unnest(${arrays.join()}) WITH ORDINALITY asked (${columns.join()}, nth),
    LATERAL (${text.replace(/\$(\d+)/g, 'asked.key$1')} LIMIT 1) found`;
}

/** A SELECT of at most one row, which arrives as JSON. It is `batched`. */
export function lookUp<Key extends unknown[], Row extends QueryResultRow>(
  types: { [Nth in keyof Key]: 'text' | 'uuid' },
  text: string,
): LookUp<Key, Row> {
  const findAll = statement<unknown[][], Numbered & { found: Row }>(forEachKey(types, text));
  const findOne = batched(MOST_KEYS, (sql, keys: readonly Key[]) =>
    findAll(sql, ...types.map((_, nth) => keys.map((key) => key[nth]))),
  );
  const find = async (sql: Sql, ...key: Key): Promise<Row | undefined> =>
    (await findOne(sql, key))?.found;
  return Object.assign(find, { text });
}
