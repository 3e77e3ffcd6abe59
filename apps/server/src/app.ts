import type { RequestListener } from 'node:http';
import cors from '@koa/cors';
import Koa, { type Middleware } from 'koa';
import type { Context } from './context.ts';
import type { Features } from './features/index.ts';
import { apiRouter } from './http/api-router.ts';
import { errorReplies, noSuchRoute } from './http/errors.ts';
import { refuseOldApps } from './http/old-apps.ts';
import { probesOnly } from './http/probes-only.ts';
import { requestLog } from './http/request-log.ts';
import { securityHeaders } from './http/security-headers.ts';
import { watchProxies } from './http/watch-proxies.ts';
import { webApp } from './http/web-app.ts';

export function createApp(
  context: Context,
  { handlers, authenticate }: Features,
  timeRequests?: Middleware,
): RequestListener {
  const { settings, log } = context;
  const { trustedProxies, devOrigin, webDir, consoleDir } = settings;
  const app = new Koa({ proxy: trustedProxies > 0, maxIpsCount: trustedProxies });

  // `errorReplies` answers every other error, so one that arrives here means that the client hung
  // up.
  app.on('error', (err: unknown) => log.debug({ err }, 'A connection failed'));
  if (timeRequests) app.use(timeRequests);
  app.use(requestLog(log));
  app.use(errorReplies(context));
  if (settings.role === 'work') app.use(probesOnly);
  app.use(watchProxies(context));
  app.use(securityHeaders(context));
  if (devOrigin) {
    app.use(cors({ origin: (ctx) => (ctx.get('Origin') === devOrigin ? devOrigin : '') }));
  }
  app.use(refuseOldApps);
  app.use(apiRouter(context, handlers, authenticate));
  app.use(webApp(consoleDir, '/console'));
  app.use(webApp(webDir));
  app.use(noSuchRoute);

  const handle = app.callback();
  return (request, response) => void handle(request, response);
}
