import { ApiError } from '@tidy/api';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { EntitySchema, LessThan, Like } from 'typeorm';
import type { Database, Sql } from '../db/database.ts';
import { HOUR, MINUTE, SECOND } from '../durations.ts';

/**
 * The table in which rate-limiter-flexible counts. `points` are the uses so far, in a window that
 * ends at `expire`, in epoch milliseconds.
 */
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

/** Counts uses under a key, such as a member's id, and throws `RateLimited` past the limit. */
export type CountUse = (key: string, uses?: number) => Promise<void>;

/** The count is in the database, so that a limit holds across servers. Call it outside transactions. */
export function rateLimit(db: Database, limit: Limit): CountUse {
  const { name, count, per } = limit;
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: RateLimits.options.name,
    // A migration makes the table, and `purgeRateLimits` clears it.
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: count,
    duration: per / SECOND,
    // A caller who is already refused is refused from memory, so a flood spares the database.
    inMemoryBlockOnConsumed: count + 1,
  });
  return countWith(limiter, limit);
}

/** Each server counts for itself, for requests that a count in the database would slow too much. */
export function rateLimitInMemory(limit: Limit): CountUse {
  const { name, count, per } = limit;
  const limiter = new RateLimiterMemory({ keyPrefix: name, points: count, duration: per / SECOND });
  return countWith(limiter, limit);
}

function countWith(
  limiter: RateLimiterMemory | RateLimiterPostgres,
  { per, cause }: Limit,
): CountUse {
  return async (key, uses = 1) => {
    try {
      await limiter.consume(key, uses);
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      if (refusal.msBeforeNext <= per + HOUR) throw new RateLimited(cause, refusal.msBeforeNext);
      // So long a wait means that the window began under a wrong clock, which was since set back.
      await limiter.delete(key);
    }
  };
}

export async function purgeRateLimits(sql: Sql, now: number): Promise<void> {
  await sql.manager.delete(RateLimits, { expire: LessThan(now) });
}

export async function forgetRates(sql: Sql, userId: string): Promise<void> {
  await sql.manager.delete(RateLimits, { key: Like(`%:${userId}`) });
}
