import { ApiError } from '@tidy/api';
import type { Middleware } from 'koa';

const PROBES = ['/health', '/ready'];

/** A worker listens only so that whatever supervises it can ask how it is. */
export const probesOnly: Middleware = (ctx, next) => {
  if (PROBES.includes(ctx.path)) return next();
  throw new ApiError('not_found', 'This process only runs jobs, because its ROLE is work.');
};
