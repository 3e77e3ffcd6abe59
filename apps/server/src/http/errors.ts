import { ApiError } from '@tidy/api';
import type { Middleware } from 'koa';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { isDiskFull, isOutage } from '../db/outage.ts';
import { MediaOutage } from '../services/media/media-store.ts';
import { errorPage } from './error-page.ts';
import { RateLimited } from './rate-limit.ts';
import { methodsAt } from './route-tree.ts';

/** Gives every failure the API's one error shape. What went wrong inside goes only to the log. */
export function errorReplies({ db, log }: Context): Middleware {
  return async (ctx, next) => {
    try {
      await next();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        log.error({ err: error, route: ctx.state.route }, 'A request failed');
      }
      const refusal = toApiError(error, db.kind);
      if (refusal instanceof RateLimited) ctx.set('Retry-After', String(refusal.waitSeconds));
      ctx.set('Cache-Control', 'no-store');
      ctx.status = refusal.status;
      ctx.body = errorPage(ctx, refusal.message) ?? refusal.body;
    }
  };
}

function toApiError(error: unknown, database: Database['kind']): ApiError {
  if (error instanceof ApiError) return error;
  if (isDiskFull(error, database)) return storageFull();
  if (error instanceof MediaOutage) {
    return new ApiError('unavailable', 'The photo store did not answer. Try again shortly.');
  }
  return isOutage(error)
    ? new ApiError('unavailable', 'The database did not answer in time. Try again shortly.')
    : new ApiError('internal', 'Something went wrong on the server. Try again shortly.');
}

/** Answers what neither the API nor the web app took. */
export const noSuchRoute: Middleware = (ctx) => {
  const allowed = methodsAt(ctx.path);
  if (allowed.length === 0) throw new ApiError('not_found', 'There is nothing at this address.');
  ctx.set('Allow', allowed.join(', '));
  throw new ApiError('method_not_allowed', `This address takes ${allowed.join(', ')}.`);
};

export function storageFull(): ApiError {
  return new ApiError('storage_full', "The server's disk is full. Try again later.");
}

/** For a create whose id, which the device chose, already names something else. */
export function idTaken(): ApiError {
  return new ApiError('id_taken', 'That id is already in use. Choose a new one.', 'id');
}
