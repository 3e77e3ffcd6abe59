import type { Middleware } from 'koa';
import type { Log } from '../log.ts';

/** Logs a route's name and never its URL, headers or body, since any of those may hold a secret. */
export function requestLog(log: Log): Middleware {
  return async (ctx, next) => {
    const start = performance.now();
    await next();
    const { status, state } = ctx;
    if (!state.route) return;
    const ms = Math.round(performance.now() - start);
    log[status >= 400 ? 'info' : 'debug']({ route: state.route, status, ms }, 'Request');
  };
}
