import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import type { Sql } from './database.ts';

/** `nth` is the place of what was asked, from 1, as `WITH ORDINALITY` counts. */
export interface Numbered {
  nth: number;
}

/** In milliseconds: how long a batch goes on filling while the one before it runs. */
const PATIENCE = 2;

/**
 * Requests that ask at about the same time share one statement, and each gets its own row, if
 * there is one. Nothing is kept, so no answer is older than its question.
 */
export function batched<Asked, Row extends Numbered>(
  maxBatchSize: number,
  run: (sql: Sql, all: readonly Asked[]) => Promise<Row[]>,
): (sql: Sql, asked: Asked) => Promise<Row | undefined> {
  const loaders = new WeakMap<Sql, DataLoader<Asked, Row | undefined>>();

  function loaderFor(sql: Sql): DataLoader<Asked, Row | undefined> {
    let latest: Promise<unknown> = Promise.resolve();
    let running = 0;
    const batchScheduleFn = (send: () => void): void => {
      if (running > 0) void Promise.race([latest, sleep(PATIENCE)]).then(() => setImmediate(send));
      else setImmediate(send);
    };
    const loader = new DataLoader<Asked, Row | undefined>(
      async (all) => {
        const answer = run(sql, all);
        running += 1;
        latest = Promise.allSettled([answer]).then(() => (running -= 1));
        const rows = new Map((await answer).map((row) => [row.nth, row]));
        return all.map((_, index) => rows.get(index + 1));
      },
      { cache: false, maxBatchSize, batchScheduleFn },
    );
    loaders.set(sql, loader);
    return loader;
  }

  return (sql, asked) => (loaders.get(sql) ?? loaderFor(sql)).load(asked);
}
