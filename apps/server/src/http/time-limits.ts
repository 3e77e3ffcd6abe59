import type { ServerOptions } from 'node:http';
import { MINUTE, SECOND } from '../durations.ts';

export const JSON_BODY_TIMEOUT = 30 * SECOND;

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
