import { hash } from 'node:crypto';
import { CATALOG_PRELOAD } from '@tidy/api/catalog-preload';
import helmet from 'helmet';
import type { Middleware } from 'koa';

export function securityHeaders(publicUrl: string): Middleware {
  const secure = publicUrl.startsWith('https:');
  const setHeaders = helmet({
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
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws'), 'data:', 'blob:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  return (ctx, next) => {
    // With options that are all constant, helmet is done when it returns and cannot fail.
    setHeaders(ctx.req, ctx.res, () => {});
    ctx.set('Permissions-Policy', 'geolocation=(), microphone=(), payment=(), usb=()');
    return next();
  };
}
