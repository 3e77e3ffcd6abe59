import DataLoader from 'dataloader';
import type { Sql, Statement } from './database.ts';

/** `nth` ties a row to what was asked. */
export interface Numbered {
  nth: number;
}

const OPTIONS = { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate };

/**
 * Lets requests that arrive together share one SELECT. It gets what they ask as a JSON list, each
 * with its `nth`, and returns at most one row for each. Nothing is cached.
 */
export function batched<Asked extends object, Row>(
  select: Statement<[askedAsJson: string], Row & Numbered>,
): (sql: Sql, asked: Asked) => Promise<Row | undefined> {
  const loaders = new WeakMap<Sql, DataLoader<Asked, Row | undefined>>();

  async function selectAll(sql: Sql, all: readonly Asked[]): Promise<(Row | undefined)[]> {
    const found = await select(sql, JSON.stringify(all.map((asked, nth) => ({ ...asked, nth }))));
    const rows = new Map(found.map((row) => [row.nth, row]));
    return all.map((_, nth) => rows.get(nth));
  }

  return (sql, asked) => {
    const loader =
      loaders.get(sql) ?? new DataLoader((all: readonly Asked[]) => selectAll(sql, all), OPTIONS);
    loaders.set(sql, loader);
    return loader.load(asked);
  };
}
