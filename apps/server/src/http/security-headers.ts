import { hash } from 'node:crypto';
import { CATALOG_PRELOAD } from '@tidy/api/catalog-preload';
import helmet from 'helmet';
import type { Middleware } from 'koa';
import type { Context } from '../context.ts';
import { requestOrigin } from './request-origin.ts';
import { matchRoute } from './route-tree.ts';

const isSecure = (origin: string): boolean => origin.startsWith('https:');

export function securityHeaders({ publicUrl, settings }: Context): Middleware {
  const strictTransportSecurity = isSecure(publicUrl) && { includeSubDomains: false };
  // A browser neither runs nor shows JSON, so a page's policies would only add 700 bytes to it.
  const forJson = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    strictTransportSecurity,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xPoweredBy: false,
    xXssProtection: false,
  });
  const forPages = (origin: string): typeof forJson =>
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // The decoder for HEIC photos is WebAssembly, and runs in a worker.
          scriptSrc: [
            "'self'",
            "'wasm-unsafe-eval'",
            `'sha256-${hash('sha256', CATALOG_PRELOAD, 'base64')}'`,
          ],
          workerSrc: ["'self'", 'blob:'],
          // Not every browser takes 'self' to cover a WebSocket.
          connectSrc: [
            "'self'",
            ...[...new Set([publicUrl, origin])].map((each) => each.replace(/^http/, 'ws')),
            'data:',
            'blob:',
          ],
          // react-native-web writes its styles into the page.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'data:', 'blob:'],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
          upgradeInsecureRequests: isSecure(origin) ? [] : null,
        },
      },
      strictTransportSecurity,
      xFrameOptions: { action: 'deny' },
    });
  return (ctx, next) => {
    const isJson = matchRoute(ctx.method, ctx.path)?.route.reply !== undefined;
    const setHeaders = isJson ? forJson : forPages(requestOrigin(ctx, settings.publicUrl));
    // With options that are all constant, helmet is done when it returns and cannot fail.
    setHeaders(ctx.req, ctx.res, () => {});
    if (!isJson) ctx.set('Permissions-Policy', 'geolocation=(), microphone=(), payment=(), usb=()');
    return next();
  };
}
