import type { Middleware } from 'koa';
import type { Context } from '../context.ts';
import { noteTrouble, type TroubleName } from '../db/troubles.ts';
import { HOUR } from '../durations.ts';
import { clientNetwork, isLocalNetwork } from './client-network.ts';

const isLocal = (ip: string): boolean => isLocalNetwork(clientNetwork(ip));

/**
 * How many proxies a request has surely passed. A caller can write anything into the header, so it
 * is believed only as far back as the addresses are private.
 */
function fewestProxies(forwardedFor: string[], peer: string): number {
  if (forwardedFor.length === 0 || !isLocal(peer)) return 0;
  const caller = forwardedFor.findLastIndex((ip) => !isLocal(ip));
  return caller < 0 ? 1 : forwardedFor.length - caller;
}

export function proxyTrouble(
  trusted: number,
  header: string,
  peer: string,
): [name: TroubleName, cause: string] | null {
  const forwardedFor = header.split(/[\s,]+/).filter(Boolean);
  const mismatch = (count: number, harm: string): [TroubleName, string] => [
    `proxy ${trusted}`,
    `Requests pass ${count} ${count === 1 ? 'proxy' : 'proxies'} while TRUST_PROXY is ${trusted}, so ${harm}. Set TRUST_PROXY=${count}.`,
  ];
  const fewest = fewestProxies(forwardedFor, peer);
  if (fewest > trusted) return mismatch(fewest, 'everyone shares the limits of one IP');
  if (forwardedFor.length >= trusted) return null;
  if (fewest > 0) return mismatch(forwardedFor.length, 'callers can claim any IP');
  return [
    `no proxy ${trusted}`,
    `Some requests show no proxy while TRUST_PROXY is ${trusted}. Let the proxy append to X-Forwarded-For, and let no stranger reach the server’s own port.`,
  ];
}

/** Tells the log and the checks, once an hour, when requests do not fit `TRUST_PROXY`. */
export function watchProxies(context: Context): Middleware {
  const { settings, clock, log } = context;
  const toldAt = new Map<TroubleName, number>();
  return async (ctx, next) => {
    // A supervisor asks for `/health` directly, whatever stands in front.
    const trouble =
      ctx.path.startsWith('/api/') &&
      proxyTrouble(
        settings.trustedProxies,
        ctx.get('X-Forwarded-For'),
        ctx.socket.remoteAddress ?? '',
      );
    if (trouble && Math.abs(clock() - (toldAt.get(trouble[0]) ?? -Infinity)) >= HOUR) {
      const [name, cause] = trouble;
      toldAt.set(name, clock());
      log.warn(cause);
      await noteTrouble(context, name, cause);
    }
    await next();
  };
}
