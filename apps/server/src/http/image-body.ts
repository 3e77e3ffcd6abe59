import { ApiError } from '@tidy/api';
import { MAX_IMAGE_BYTES } from '@tidy/domain';
import type { Context } from 'koa';
import { MINUTE } from '../durations.ts';
import type { StoredFile } from '../services/media/media-store.ts';
import { SILENCE_TIMEOUT } from './time-limits.ts';

/** A sender that has gone silent gives up its place among the uploads. */
const STALL_TIMEOUT = MINUTE;

function tooLarge(): ApiError {
  return new ApiError('too_large', `The image is larger than ${MAX_IMAGE_BYTES / 1e6} MB.`);
}

/** Nothing is read until the handler asks for it. */
export function readImageBody(ctx: Context): AsyncIterable<Buffer> {
  if (ctx.request.length > MAX_IMAGE_BYTES) throw tooLarge();
  return chunksOf(ctx);
}

async function* chunksOf({ req }: Context): AsyncIterable<Buffer> {
  const chunks: AsyncIterable<Buffer> = req.iterator({ destroyOnReturn: false });
  const { socket } = req;
  socket.setTimeout(STALL_TIMEOUT);
  let bytes = 0;
  try {
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > MAX_IMAGE_BYTES) break;
      yield chunk;
    }
  } catch {
    throw new ApiError('bad_image', 'The upload was cut off before its end.');
  } finally {
    socket.setTimeout(SILENCE_TIMEOUT);
    // A browser whose upload is hung up on reports a lost connection, and never reads the refusal.
    req.resume();
  }
  if (bytes > MAX_IMAGE_BYTES) throw tooLarge();
}

/** Like every reply it is `no-store`: the app keeps photos in its own store, which it can wipe. */
export function sendImage(ctx: Context, { stream, bytes }: StoredFile): void {
  // The URL is the permission, whichever origin the app was loaded from.
  ctx.set('Cross-Origin-Resource-Policy', 'cross-origin');
  ctx.type = 'image/jpeg';
  ctx.body = stream;
  ctx.length = bytes;
}
