import type { routes } from './routes/index.ts';

export type RouteName = keyof typeof routes;
export type RouteOf<Name extends RouteName> = (typeof routes)[Name];

type Parts<Name extends RouteName, Side extends 'infer' | 'inferIn'> = {
  [Part in keyof RouteOf<Name> & ('params' | 'query' | 'body')]: RouteOf<Name>[Part] extends Record<
    Side,
    infer Value
  >
    ? Value
    : never;
};

/** A request's `params`, `query` and `body` as a caller writes them. */
export type RouteRequest<Name extends RouteName> = Parts<Name, 'inferIn'>;

/** The same once the server has checked and cleaned them. */
export type RouteInput<Name extends RouteName> = Parts<Name, 'infer'>;

export type RouteReply<Name extends RouteName> =
  RouteOf<Name> extends { reply: { infer: infer Reply } } ? Reply : void;

export type User = RouteReply<'GET /api/me'>;
export type SignedInDevice = RouteReply<'GET /api/sessions'>['items'][number];
export type JourneySummary = RouteReply<'GET /api/journeys'>['items'][number];
export type Post = RouteReply<'GET /api/posts/:id'>;
export type Comment = RouteReply<'POST /api/posts/:id/comments'>;
export type Member = Post['author'];
export type Person = RouteReply<'GET /api/suggestions'>['items'][number];
export type Profile = RouteReply<'GET /api/users/:id'>;
export type Goal = RouteReply<'POST /api/goals'>;
export type Notification = RouteReply<'GET /api/notifications'>['items'][number];

export function splitRouteName(name: string): { method: string; path: string } {
  const space = name.indexOf(' ');
  return { method: name.slice(0, space), path: name.slice(space + 1) };
}
