import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ParsedUrlQuery } from 'node:querystring';
import { ApiError, splitRouteName, type RouteName } from '@tidy/api';
import { MINUTE, SECOND } from '../durations.ts';
import type { BaseRequest, Grant } from './handlers.ts';

/**
 * A signed URL is valid for one to two periods. It stays the same within a period, and so does a
 * reply that holds it.
 */
const PERIOD = 10 * MINUTE;

export function signatureOf(secret: Buffer, route: string, key: string, expires: string): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([route, key, expires]))
    .digest('base64url');
}

/** When the URLs that are signed at this moment expire, in epoch seconds. */
export function expiryAt(now: number): number {
  return ((Math.floor(now / PERIOD) + 2) * PERIOD) / SECOND;
}

/** A URL that lets whoever holds it use one route on one key for a short while. */
export function signUrl(
  secret: Buffer,
  route: RouteName,
  key: string,
  { origin, now }: Pick<BaseRequest, 'origin' | 'now'>,
): string {
  const expires = String(expiryAt(now));
  const signature = signatureOf(secret, route, key, expires);
  return `${origin}${splitRouteName(route).path}?key=${key}&expires=${expires}&signature=${signature}`;
}

export function verifyUrl(
  secret: Buffer,
  route: string,
  { key, expires, signature }: ParsedUrlQuery,
  now: number,
): Grant {
  if (
    typeof key !== 'string' ||
    typeof expires !== 'string' ||
    typeof signature !== 'string' ||
    !isSame(Buffer.from(signature), Buffer.from(signatureOf(secret, route, key, expires)))
  ) {
    throw new ApiError('bad_signature', 'This server did not sign that URL for this request.');
  }
  if (Number(expires) < now / SECOND) {
    throw new ApiError('bad_signature', 'That URL has expired. Ask for a new one.');
  }
  return { key };
}

export function isSame(given: Buffer, expected: Buffer): boolean {
  return given.length === expected.length && timingSafeEqual(given, expected);
}
