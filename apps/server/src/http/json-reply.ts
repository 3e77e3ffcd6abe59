import { pipeline, type Readable } from 'node:stream';
import { promisify } from 'node:util';
import { createGzip, gzip } from 'node:zlib';
import type { Context } from 'koa';
import { Json } from './json.ts';
import { StreamedJson } from './paced-stream.ts';

/** Above a page of the feed, where compressing would cost more than the rest of the request. */
const COMPRESS_FROM = 32_000;

const GZIP = { level: 4 };

const compress = promisify(gzip);

function sendCompressed(ctx: Context, body: Buffer | Readable): void {
  ctx.body = body;
  ctx.set('Content-Encoding', 'gzip');
  ctx.vary('Accept-Encoding');
}

function sendStream(ctx: Context, stream: Readable): void {
  if (!ctx.acceptsEncodings('gzip')) ctx.body = stream;
  // Koa closes the last stream when the caller leaves, and the pipeline then closes the first.
  else
    sendCompressed(
      ctx,
      pipeline(stream, createGzip(GZIP), () => {}),
    );
}

export async function sendJson(ctx: Context, reply: unknown): Promise<void> {
  ctx.type = 'json';
  if (reply instanceof StreamedJson) return sendStream(ctx, reply.stream);
  const text = reply instanceof Json ? reply.bytes : JSON.stringify(reply);
  if (text.length >= COMPRESS_FROM && ctx.acceptsEncodings('gzip')) {
    sendCompressed(ctx, await compress(text, GZIP));
  } else {
    ctx.body = text;
  }
}
