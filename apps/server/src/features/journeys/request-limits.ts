import { LRUCache } from 'lru-cache';
import { SECOND } from '../../durations.ts';
import { RateLimited } from '../../http/rate-limit.ts';
import type { Turns } from '../../turns.ts';

/** A device that sends and fetches the largest journey makes about 300 requests in all. */
export const SYNCS = { count: 500, per: 10 * SECOND };
/** Each request that waits holds its body in memory. */
export const MOST_WAITING = 30;
const MOST_COUNTED_MEMBERS = 10_000;

/** Counts in this process's memory, since a count in the database would double a tick's cost. */
export function syncRateLimit(): (userId: string, now: number) => void {
  const counts = new LRUCache<string, { period: number; count: number }>({
    max: MOST_COUNTED_MEMBERS,
  });
  return (userId, now) => {
    const period = Math.floor(now / SYNCS.per);
    const known = counts.get(userId);
    const count = known?.period === period ? known.count + 1 : 1;
    counts.set(userId, { period, count });
    if (count > SYNCS.count) {
      throw new RateLimited('You are syncing too often.', SYNCS.per - (now % SYNCS.per));
    }
  };
}

export function requireShortQueue(turns: Turns, key: string): void {
  if (turns.waitingFor(key) >= MOST_WAITING) {
    throw new RateLimited('Too many of your requests are waiting.', SECOND);
  }
}
