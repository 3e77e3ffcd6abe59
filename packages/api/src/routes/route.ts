import { type, type Type } from 'arktype';
import { id } from '@tidy/domain/schemas';

export interface Route {
  readonly summary: string;
  /** A `signed` route is reached by a URL that another route gave, and needs no session. */
  readonly access: 'public' | 'member' | 'editor' | 'signed';
  readonly params?: Type;
  readonly query?: Type;
  readonly body?: Type;
  /** Without one, and without an image or a document to give, the route answers 204. */
  readonly reply?: Type;
  /** The request's body (`in`) or the reply (`out`) is an image's bytes, not JSON. */
  readonly image?: 'in' | 'out';
  /** The reply is for a browser to show or save, not JSON. */
  readonly document?: 'text/html' | 'text/calendar' | 'application/zip';
}

/** Routes by `METHOD /path`. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

export function needsSession({ access }: Route): boolean {
  return access === 'member' || access === 'editor';
}

export const idParams = type({ id });

export const errorReply = type({
  error: { code: 'string', message: 'string', 'field?': 'string' },
});
