import type { FetchResponse } from 'ofetch';
import { ORIGIN_HEADER } from './origin-header.ts';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from './protocol-version.ts';
import { failureIn, loadSchemas } from './replies.ts';
import {
  splitRouteName,
  type RouteName,
  type RouteReply,
  type RouteRequest,
} from './route-types.ts';
import type * as Schemas from './routes/index.ts';
import { fetchReply } from './transport.ts';

export interface ClientOptions {
  readonly baseUrl: string;
  /** The session's token, read anew for each request. */
  readonly token?: () => string | null;
}

export type Api = <Name extends RouteName>(
  name: Name,
  ...request: keyof RouteRequest<Name> extends never ? [] : [RouteRequest<Name>]
) => Promise<RouteReply<Name>>;

interface AnyRequest {
  readonly params?: Readonly<Record<string, string>>;
  readonly query?: Readonly<Record<string, unknown>>;
  readonly body?: Readonly<Record<string, unknown>>;
}

/** Above the server's own 8 s, so that its 503 arrives first. */
const TIMEOUT_MS = 12_000;
/** 24 kbit/s. A large body gets the time that it needs to leave on so slow an uplink. */
const SLOWEST_BYTES_PER_MS = 3;
const RETRY_DELAY_MS = 300;

function send(
  { baseUrl, token }: ClientOptions,
  name: RouteName,
  { params = {}, query, body }: AnyRequest,
): Promise<FetchResponse<unknown>> {
  const { method, path } = splitRouteName(name);
  const bearer = token?.();
  const bodyBytes = new TextEncoder().encode(JSON.stringify(body ?? '')).length;
  return fetchReply(
    path.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params[param] ?? '')),
    {
      baseURL: baseUrl,
      method,
      query,
      body,
      headers: {
        [ORIGIN_HEADER]: baseUrl,
        [PROTOCOL_HEADER]: String(PROTOCOL_VERSION),
        ...(bearer && { authorization: `Bearer ${bearer}` }),
      },
      // ofetch repeats a read once when it got no answer, and never a write.
      retryDelay: RETRY_DELAY_MS,
      timeout: TIMEOUT_MS + Math.floor(bodyBytes / SLOWEST_BYTES_PER_MS),
    },
  );
}

function isReply<Name extends RouteName>(
  { routes, fitUnknownValues }: typeof Schemas,
  name: Name,
  data: unknown,
): data is RouteReply<Name> {
  const { reply }: Schemas.Route = routes[name];
  return reply ? reply.allows(data) || fitUnknownValues(reply, data) : data === undefined;
}

/** Calls resolve with a checked reply, or throw an `ApiError` or an `UnreachableError`. */
export function createClient(options: ClientOptions): Api {
  return async (name, ...[request]) => {
    const response = await send(options, name, request ?? {});
    // Building the schemas stalls a slow phone for half a second, which only a reply is worth.
    const schemas = await loadSchemas();

    const { ok, _data: data } = response;
    if (ok && isReply(schemas, name, data)) return data;
    throw failureIn(schemas, response);
  };
}
