import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Context } from 'koa';
import { Json } from './json.ts';

/** Above a page of the feed, where compressing would cost more than the rest of the request. */
const COMPRESS_FROM = 32_000;

const compress = promisify(gzip);

export async function sendJson(ctx: Context, reply: unknown): Promise<void> {
  const text = reply instanceof Json ? reply.bytes : JSON.stringify(reply);
  ctx.type = 'json';
  if (text.length >= COMPRESS_FROM && ctx.acceptsEncodings('gzip')) {
    ctx.body = await compress(text, { level: 4 });
    ctx.set('Content-Encoding', 'gzip');
    ctx.vary('Accept-Encoding');
  } else {
    ctx.body = text;
  }
}
