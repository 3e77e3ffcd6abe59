import { SECOND } from '../../durations.ts';
import { RateLimited } from '../../http/rate-limit.ts';
import type { Turns } from '../../turns.ts';

/** A device that sends and fetches the largest journey makes about 300 requests in all. */
export const SYNCS = {
  name: 'syncs',
  count: 500,
  per: 10 * SECOND,
  cause: 'You are syncing too often.',
};
/** Each request that waits holds its body in memory. */
export const MOST_WAITING = 30;

export function requireShortQueue(turns: Turns, key: string): void {
  if (turns.waitingFor(key) >= MOST_WAITING) {
    throw new RateLimited('Too many of your requests are waiting.', SECOND);
  }
}
