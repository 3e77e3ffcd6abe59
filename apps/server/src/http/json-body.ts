import { bodyParser } from '@koa/bodyparser';
import { ApiError } from '@tidy/api';
import type { Context } from 'koa';
import { SECOND } from '../durations.ts';
import { JSON_BODY_TIMEOUT, LEAST_BODY_PROGRESS } from './time-limits.ts';

const LIMIT_MB = 1;
/** Twice what the fullest sync holds. Each value can have a fault, and describing one takes time. */
const MAX_VALUES = 50_000;
const MAX_DEPTH = 20;

const parse = bodyParser({
  enableTypes: ['json'],
  jsonLimit: `${LIMIT_MB}mb`,
  onError(error) {
    throw 'status' in error && error.status === 413
      ? new ApiError('too_large', `The request body is larger than ${LIMIT_MB} MB.`)
      : new ApiError('invalid_json', `The request body is not a JSON object: ${error.message}`);
  },
});

function parseInTime(ctx: Context): Promise<unknown> {
  const parsed = parse(ctx, async () => {});
  // Most bodies have arrived by the time that the session is found, and need no deadline.
  if (ctx.req.complete) return parsed;
  const late = Promise.withResolvers<never>();
  let bytesBefore = ctx.socket.bytesRead;
  const timer = setTimeout(() => {
    if (ctx.socket.bytesRead - bytesBefore >= LEAST_BODY_PROGRESS) {
      bytesBefore = ctx.socket.bytesRead;
      timer.refresh();
      return;
    }
    ctx.set('Connection', 'close');
    const seconds = JSON_BODY_TIMEOUT / SECOND;
    late.reject(new ApiError('too_slow', `Too little of the body arrived within ${seconds} s.`));
  }, JSON_BODY_TIMEOUT);
  return Promise.race([parsed, late.promise]).finally(() => clearTimeout(timer));
}

/** Also bounds what no schema can: unknown keys, and values of the wrong type. */
function requireModestShape(body: unknown): void {
  let count = 0;
  function visit(value: unknown, depth: number): void {
    count += 1;
    if (count > MAX_VALUES) {
      throw new ApiError('too_large', `The request body holds more than ${MAX_VALUES} values.`);
    }
    if (depth > MAX_DEPTH) {
      throw new ApiError('too_large', `The request body is more than ${MAX_DEPTH} levels deep.`);
    }
    if (typeof value !== 'object' || value === null) return;
    for (const part of Object.values(value)) visit(part, depth + 1);
  }
  visit(body, 0);
}

export async function readJsonBody(ctx: Context): Promise<unknown> {
  if (ctx.request.type && !ctx.is('json')) {
    throw new ApiError('unsupported_type', 'Send the request body as application/json.');
  }
  await parseInTime(ctx);
  const body: unknown = ctx.request.body;
  if (Array.isArray(body)) {
    throw new ApiError('invalid_json', 'The request body must be a JSON object, not a list.');
  }
  requireModestShape(body);
  return body;
}
