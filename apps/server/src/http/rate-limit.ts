import { ApiError } from '@tidy/api';
import { LRUCache } from 'lru-cache';
import { EntitySchema, LessThan, Like } from 'typeorm';
import { epochMs } from '../db/columns.ts';
import { statement, type Database, type Sql } from '../db/database.ts';
import { HOUR, MINUTE, SECOND } from '../durations.ts';

/** `points` are the uses so far, in a window that ends at `expire`, in epoch milliseconds. */
export const RateLimits = new EntitySchema<{ key: string; points: number; expire: number | null }>({
  name: 'rate_limits',
  columns: {
    key: { type: 'text', primary: true },
    points: { type: 'integer' },
    expire: { type: 'bigint', nullable: true },
  },
});

export class RateLimited extends ApiError {
  readonly waitSeconds: number;

  constructor(cause: string, wait: number, field?: string) {
    const [unit, length] = wait > 2 * HOUR ? ['hour', HOUR] : ['minute', MINUTE];
    const count = Math.max(1, Math.ceil(wait / length));
    super(
      'rate_limited',
      `${cause} Try again in ${count} ${unit}${count === 1 ? '' : 's'}.`,
      field,
    );
    this.waitSeconds = Math.ceil(wait / SECOND);
  }
}

export interface Limit {
  name: string;
  count: number;
  /** In milliseconds. */
  per: number;
  /** A sentence that tells the caller which limit they met. */
  cause: string;
}

/** What counting gives: past the limit, the milliseconds until it is lifted. */
export interface Tally {
  wait: number | null;
}

const MOST_REFUSED = 10_000;
const NOW = epochMs('now()');

/**
 * Counts one use for each row of `keys`, and returns a `Tally`. It is in the database so that a
 * limit holds across servers, and can be part of the statement that it limits to save a trip.
 * `weight` is an SQL expression for how many uses this one counts as.
 */
export function tallySql({ name, count, per }: Limit, keys: string, weight = '1'): string {
  const ifOver = (fresh: string, running: string): string =>
    `CASE WHEN used.expire <= ${NOW} THEN ${fresh} ELSE ${running} END`;
  return `INSERT INTO rate_limits AS used (key, points, expire)
    SELECT '${name}:' || key, ${weight}, ${NOW} + ${per} FROM (${keys}) counted (key)
    ON CONFLICT (key) DO UPDATE SET points = ${ifOver('excluded.points', 'used.points + excluded.points')},
      expire = ${ifOver('excluded.expire', 'used.expire')}
    RETURNING CASE WHEN points > ${count} THEN expire - ${NOW} END AS wait`;
}

/** Runs a statement that holds the limit's `tallySql`, and refuses when that says so. */
type Limiter = <Row extends Tally>(
  key: string,
  tally: () => Promise<Row[]>,
) => Promise<Row | undefined>;

export function limiter({ cause }: Limit): Limiter {
  // Spares the database a flood that is already refused.
  const refused = new LRUCache<string, true>({ maxSize: MOST_REFUSED, sizeCalculation: () => 1 });
  return async (key, tally) => {
    if (refused.has(key)) throw new RateLimited(cause, refused.getRemainingTTL(key));
    const [row] = await tally();
    if (!row?.wait) return row;
    refused.set(key, true, { ttl: row.wait });
    throw new RateLimited(cause, row.wait);
  };
}

/** Counts with a statement of its own. */
export function rateLimit(db: Database, limit: Limit): (key: string) => Promise<void> {
  const tally = statement<[key: string], Tally>(tallySql(limit, 'SELECT $1::text'));
  const withinLimit = limiter(limit);
  return async (key) => {
    await withinLimit(key, () => tally(db, key));
  };
}

export async function purgeRateLimits(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(RateLimits, { expire: LessThan(now) });
}

export async function forgetRates(sql: Sql, userId: string): Promise<void> {
  await sql.manager.delete(RateLimits, { key: Like(`%:${userId}`) });
}
