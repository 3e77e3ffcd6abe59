import DataLoader from 'dataloader';
import type { QueryResultRow } from 'pg';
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

/**
 * A SELECT of at most one row, which arrives as JSON. Requests that ask in the same turn of the
 * event loop share one statement. Nothing is kept, so no answer is older than its question.
 */
export function lookUp<Key extends unknown[], Row extends QueryResultRow>(
  types: { [Nth in keyof Key]: 'text' | 'uuid' },
  text: string,
): LookUp<Key, Row> {
  const findAll = statement<unknown[][], { nth: number; found: Row }>(forEachKey(types, text));
  const loaders = new WeakMap<Sql, DataLoader<Key, Row | undefined>>();

  function loaderFor(sql: Sql): DataLoader<Key, Row | undefined> {
    const loader = new DataLoader<Key, Row | undefined>(
      async (keys) => {
        const rows = await findAll(sql, ...types.map((_, nth) => keys.map((key) => key[nth])));
        const answers = new Map(rows.map(({ nth, found }) => [nth, found]));
        return keys.map((_, nth) => answers.get(nth + 1));
      },
      { cache: false, maxBatchSize: MOST_KEYS, batchScheduleFn: setImmediate },
    );
    loaders.set(sql, loader);
    return loader;
  }

  const find = (sql: Sql, ...key: Key): Promise<Row | undefined> =>
    (loaders.get(sql) ?? loaderFor(sql)).load(key);
  return Object.assign(find, { text });
}
