import { ApiError } from '@tidy/api';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { EntitySchema, LessThan, Like } from 'typeorm';
import type { Database, Sql } from '../db/database.ts';
import { HOUR, MINUTE, SECOND } from '../durations.ts';

/** The layout that rate-limiter-flexible expects. `expire` is in epoch milliseconds. */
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

  constructor(cause: string, wait: number) {
    const [unit, length] = wait > 2 * HOUR ? ['hour', HOUR] : ['minute', MINUTE];
    const count = Math.max(1, Math.ceil(wait / length));
    super('rate_limited', `${cause} Try again in ${count} ${unit}${count === 1 ? '' : 's'}.`);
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

/** Counts in the database, with one prepared statement, so that a limit holds across servers. */
export function rateLimit(db: Database, limit: Limit): (key: string) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: RateLimits.options.name,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.count,
    duration: limit.per / SECOND,
    // Spares the database a flood that is already refused.
    inMemoryBlockOnConsumed: limit.count + 1,
  });
  return async (key) => {
    await limiter.consume(key).catch((refusal: unknown) => {
      throw refusal instanceof RateLimiterRes
        ? new RateLimited(limit.cause, refusal.msBeforeNext)
        : refusal;
    });
  };
}

export async function purgeRateLimits(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(RateLimits, { expire: LessThan(now) });
}

export async function forgetRates(sql: Sql, userId: string): Promise<void> {
  await sql.manager.delete(RateLimits, { key: Like(`%:${userId}`) });
}
