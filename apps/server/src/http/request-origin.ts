import { ORIGIN_HEADER } from '@tidy/api';
import type { Request } from 'koa';
import { isPublic } from '../config/public-address.ts';

const ORIGIN = /^https?:\/\/([\w.-]+|\[[\da-f:.]+\])(:\d+)?$/i;

const isOrigin = (text: string): boolean => ORIGIN.test(text) && URL.canParse(text);

/**
 * The first value of a header is from the proxy nearest to the caller. Later proxies append theirs.
 */
const firstOf = (list: string): string => list.replace(/,.*/, '').trim();

/**
 * Many proxies send the address behind them as `Host`, or drop the port and the scheme. Where that
 * may have happened, the operator's setting knows better.
 */
function isProxysOwn(origin: string, publicUrl: string): boolean {
  return !isPublic(origin) || new URL(origin).hostname === new URL(publicUrl).hostname;
}

/**
 * The address under which this caller reaches the server. Every header here can be forged, so it
 * is only for replies to that same caller, and never for a mail.
 */
export function requestOrigin(
  request: Pick<Request, 'get'>,
  publicUrl: string | undefined,
): string {
  const stated = request.get(ORIGIN_HEADER);
  if (isOrigin(stated)) return stated;

  const forwardedHost = firstOf(request.get('X-Forwarded-Host'));
  const scheme = firstOf(request.get('X-Forwarded-Proto'));
  const host = forwardedHost || request.get('Host');
  const origin = `${scheme || 'http'}://${host}`;
  if (!isOrigin(origin)) return publicUrl ?? 'http://localhost';
  if (!publicUrl) return origin;

  const mayBeRewritten = request.get('X-Forwarded-For') !== '' && !forwardedHost;
  const isPublicUrl =
    publicUrl.endsWith(`//${host}`) || (mayBeRewritten && isProxysOwn(origin, publicUrl));
  return isPublicUrl ? publicUrl : origin;
}
