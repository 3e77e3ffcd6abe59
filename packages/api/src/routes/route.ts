import { type, type Type } from 'arktype';
import { id } from '@tidy/domain/schemas';

export interface Route {
  readonly summary: string;
  readonly access: 'public' | 'member';
  readonly params?: Type;
  readonly query?: Type;
  readonly body?: Type;
  /** Without one, the route answers 204. */
  readonly reply?: Type;
}

/** Routes by `METHOD /path`. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

export const idParams = type({ id });

export const errorReply = type({
  error: { code: 'string', message: 'string', 'field?': 'string' },
});
