import { bodyParser } from '@koa/bodyparser';
import { ApiError } from '@tidy/api';
import type { Context } from 'koa';

const LIMIT_MB = 1;

const parse = bodyParser({
  enableTypes: ['json'],
  jsonLimit: `${LIMIT_MB}mb`,
  onError(error) {
    throw 'status' in error && error.status === 413
      ? new ApiError('too_large', `The request body is larger than ${LIMIT_MB} MB.`)
      : new ApiError('invalid_json', `The request body is not a JSON object: ${error.message}`);
  },
});

export async function readJsonBody(ctx: Context): Promise<unknown> {
  if (ctx.request.type && !ctx.is('json')) {
    throw new ApiError('unsupported_type', 'Send the request body as application/json.');
  }
  await parse(ctx, async () => {});
  const body: unknown = ctx.request.body;
  if (Array.isArray(body)) {
    throw new ApiError('invalid_json', 'The request body must be a JSON object, not a list.');
  }
  return body;
}
