import type { Context, Middleware } from 'koa';
import sirv from 'sirv';

const API_PATH = /^\/api(\/|$)/;
const HASHED_PATH = /^\/(_expo\/static|assets)\//;

/** Serves a built web app under `base`. A path that names no file is one of its pages. */
export function webApp(folder: string, base = ''): Middleware {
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

  function sendFile({ req, res }: Context): boolean {
    // No file here needs ranges, and sirv throws on a backwards one after sending its headers.
    delete req.headers.range;
    const { url = '' } = req;
    req.url = url.slice(base.length).replace(/^\/?/, '/');
    let found = true;
    serve(req, res, () => void (found = false));
    req.url = url;
    return found;
  }

  return async (ctx, next) => {
    const forApp = ['GET', 'HEAD'].includes(ctx.method) && !API_PATH.test(ctx.path);
    if (forApp && `${ctx.path}/`.startsWith(`${base}/`) && sendFile(ctx)) ctx.respond = false;
    else await next();
  };
}
