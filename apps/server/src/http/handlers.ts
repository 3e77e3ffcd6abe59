import type { RouteInput, RouteName, RouteOf, RouteReply } from '@tidy/api';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Finds who a bearer token belongs to. */
export type Authenticate = (token: string, now: number) => Promise<Caller | null>;

export interface Arrival {
  ip: string;
  now: number;
}

/** A request that has passed its route's session guard and schemas. */
type CheckedRequest<Name extends RouteName> = Arrival &
  RouteInput<Name> &
  (RouteOf<Name>['access'] extends 'public' ? unknown : { caller: Caller });

export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (request: CheckedRequest<Name>) => Promise<RouteReply<Name>>;
};
