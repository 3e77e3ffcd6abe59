import { ApiError, OLDEST_PROTOCOL, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@tidy/api';
import type { Middleware } from 'koa';

/** Comes before routing, since an old app may ask for a route that is gone. Scripts name no version. */
export const refuseOldApps: Middleware = (ctx, next) => {
  const version = ctx.get(PROTOCOL_HEADER);
  if (version === '' || !ctx.path.startsWith('/api/')) return next();
  ctx.set(PROTOCOL_HEADER, String(PROTOCOL_VERSION));
  if (!/^\d+$/.test(version)) {
    throw new ApiError('invalid_input', `The header ${PROTOCOL_HEADER} must be a whole number.`);
  }
  if (Number(version) < OLDEST_PROTOCOL) {
    throw new ApiError('app_too_old', 'This app is too old for the server. Update it.');
  }
  return next();
};
