import type { Middleware } from 'koa';
import sirv from 'sirv';

const API_PATH = /^\/api(\/|$)/;
const HASHED_PATH = /^\/(_expo\/static|assets)\//;

/** Serves the exported web app. A path that names no file is one of its pages. */
export function webApp(folder: string): Middleware {
  const serve = sirv(folder, {
    // Looks at the disk on each request, so the app can be rebuilt under a running server.
    dev: true,
    single: true,
    ignores: HASHED_PATH.source,
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, path) {
      const policy = HASHED_PATH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('Cache-Control', policy);
    },
  });

  return async (ctx, next) => {
    if (!['GET', 'HEAD'].includes(ctx.method) || API_PATH.test(ctx.path)) return next();
    // No file here needs ranges, and sirv throws on a backwards one after sending its headers.
    delete ctx.req.headers.range;
    let missing = false;
    serve(ctx.req, ctx.res, () => void (missing = true));
    if (missing) return next();
    ctx.respond = false;
  };
}
