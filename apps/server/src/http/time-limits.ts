import type { ServerOptions } from 'node:http';
import { MINUTE, SECOND } from '../durations.ts';

export const JSON_BODY_TIMEOUT = 30 * SECOND;

/**
 * A JSON body gets that time again whenever this many bytes came within it, which is 16 kbit/s. A
 * plan's schedule is one change of up to 190 kB, and must get through a slow uplink whole.
 */
export const LEAST_BODY_PROGRESS = 60_000;

/** Ends a connection on which nothing moves either way, such as a download that nobody reads. */
export const SILENCE_TIMEOUT = 3 * MINUTE;

export const TIME_LIMITS: ServerOptions = {
  headersTimeout: 10 * SECOND,
  // Long enough for the largest photo on a poor connection.
  requestTimeout: 10 * MINUTE,
  // Longer than proxies keep an idle connection, or they would reuse one just as it closes.
  keepAliveTimeout: 130 * SECOND,
  connectionsCheckingInterval: 2 * SECOND,
};
