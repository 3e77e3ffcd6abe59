import type { Readable } from 'node:stream';
import type { RouteInput, RouteName, RouteOf, RouteReply } from '@tidy/api';
import type { StoredFile } from '../services/media/media-store.ts';
import type { Json } from './json.ts';
import type { StreamedJson } from './paced-stream.ts';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Finds who a bearer token belongs to. */
export type Authenticate = (token: string, now: number) => Promise<Caller | 'deleted' | null>;

/** What a signed URL allows. */
export interface Grant {
  key: string;
}

interface Credentials {
  public: unknown;
  member: { caller: Caller };
  editor: { caller: Caller };
  signed: { grant: Grant };
}

/** What every handler is told about its request, whatever the route. */
export interface BaseRequest {
  /** The caller's IP address or IPv6 network, which limits count by. */
  network: () => string;
  /** Where this caller reaches the server. Fit only for URLs that go back to the same caller. */
  origin: string;
  /** For an address that the caller passes on to others: `PUBLIC_URL`, or else `origin`. */
  linkOrigin: string;
  now: number;
}

/** A page for a browser to show, or a file for it to save. */
export interface DocumentReply {
  content: string | Readable;
  saveAs?: string;
  /** With one, a caller who has this content already gets 304. */
  etag?: string;
}

/** A request that has passed its route's guard and schemas. */
type CheckedRequest<Name extends RouteName> = BaseRequest & {
  userAgent: string;
} & RouteInput<Name> &
  Credentials[RouteOf<Name>['access']] &
  (RouteOf<Name> extends { image: 'in' } ? { image: AsyncIterable<Buffer> } : unknown);

type Reply<Name extends RouteName> =
  RouteOf<Name> extends { image: 'out' }
    ? StoredFile
    : RouteOf<Name> extends { document: string }
      ? DocumentReply
      : RouteReply<Name> | Json<RouteReply<Name>> | StreamedJson<RouteReply<Name>>;

export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (request: CheckedRequest<Name>) => Promise<Reply<Name>>;
};
