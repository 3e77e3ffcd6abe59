import { ApiError } from '@tidy/api';
import { needsSession } from '@tidy/api/routes';
import { firstProblem, overlongList } from '@tidy/domain/schemas';
import { type, type Type } from 'arktype';
import type { Middleware, ParameterizedContext } from 'koa';
import type { Context } from '../context.ts';
import type { StoredFile } from '../services/media/media-store.ts';
import { clientNetwork } from './client-network.ts';
import { requireEditor } from './editors.ts';
import type { BaseRequest, Authenticate, Caller, DocumentReply, Handlers } from './handlers.ts';
import { readImageBody, sendImage } from './image-body.ts';
import { readJsonBody } from './json-body.ts';
import { sendJson } from './json-reply.ts';
import { requestOrigin } from './request-origin.ts';
import { matchRoute } from './route-tree.ts';
import { verifyUrl } from './signed-urls.ts';

/**
 * Any route's handler. `Handlers` has checked each against its schemas, so the router can treat
 * them alike.
 */
interface Mountable {
  handle(request: BaseRequest): Promise<unknown>;
}

/** Serves every route of the table in one way, so that none can go without its guard and its schemas. */
export function apiRouter(
  context: Context,
  handlers: Handlers,
  authenticate: Authenticate,
): Middleware {
  const { settings, clock, urlSigningKey } = context;
  const byName: Record<string, Mountable['handle']> = handlers;

  return async (ctx, next) => {
    const match = matchRoute(ctx.method, ctx.path);
    if (!match) {
      await next();
      return;
    }
    const { name, route, params } = match;
    const handle = byName[name];
    if (!handle) throw new Error(`${name} has no handler.`);

    ctx.state.route = name;
    ctx.set('Cache-Control', 'no-store');
    const grant = route.access === 'signed' && verifyUrl(urlSigningKey, name, ctx.query, clock());
    const caller = needsSession(route) && (await guard(ctx, authenticate, clock()));
    if (caller && route.access === 'editor') await requireEditor(context, caller.userId);
    const origin = requestOrigin(ctx, settings.publicUrl);
    const request = {
      grant,
      caller,
      params: route.params && checked(route.params, params, 'The path'),
      query: route.query && checked(route.query, { ...ctx.query }, 'The query'),
      body: route.body && checked(route.body, await readJsonBody(ctx), 'The request body'),
      image: route.image === 'in' && readImageBody(ctx),
      network: () => clientNetwork(ctx.ip),
      userAgent: ctx.get('User-Agent'),
      origin,
      linkOrigin: settings.publicUrl ?? origin,
      now: clock(),
    };
    const reply = await handle(request);
    if (route.reply) await sendJson(ctx, reply);
    else if (route.document && isDocument(reply)) sendDocument(ctx, route.document, reply);
    else if (isFile(reply)) sendImage(ctx, reply);
    else ctx.status = 204;
  };
}

function isFile(reply: unknown): reply is StoredFile {
  return reply instanceof Object && 'stream' in reply;
}

function isDocument(reply: unknown): reply is DocumentReply {
  return reply instanceof Object && 'content' in reply;
}

function sendDocument(
  ctx: ParameterizedContext,
  mediaType: string,
  { content, saveAs, etag }: DocumentReply,
): void {
  if (saveAs) ctx.attachment(saveAs);
  ctx.type = mediaType;
  ctx.body = content;
  if (!etag) return;
  ctx.etag = etag;
  ctx.set('Cache-Control', 'private, no-cache');
  if (ctx.fresh) ctx.status = 304;
}

async function guard(
  ctx: ParameterizedContext,
  authenticate: Authenticate,
  now: number,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(ctx.get('Authorization'))?.[1];
  const caller = token && (await authenticate(token, now));
  if (caller instanceof Object) return caller;
  ctx.set('WWW-Authenticate', 'Bearer');
  if (token && caller === 'deleted')
    throw new ApiError('account_deleted', 'This account has been deleted.');
  throw new ApiError(
    'unauthenticated',
    token
      ? 'This session is unknown or has ended. Sign in again.'
      : 'Sign in, and send the token as "Authorization: Bearer <token>".',
  );
}

function checked(schema: Type, input: unknown, subject: string): unknown {
  const overlong = overlongList(schema, input);
  if (overlong) throw new ApiError('invalid_input', overlong.message, overlong.field);
  const result = schema(input);
  if (!(result instanceof type.errors)) return result;
  const { message, field } = firstProblem(result, subject);
  throw new ApiError('invalid_input', message, field);
}
