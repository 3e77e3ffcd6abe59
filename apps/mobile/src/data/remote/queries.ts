import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RouteName, RouteReply, RouteRequest } from '@tidy/api';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '../session';
import { remoteClient, type RemoteClient } from './client';

/** For screens behind the sign-in guard. */
export function useRemoteClient(): RemoteClient {
  const session = useSession();
  if (!session) throw new Error('Server data needs a signed-in user.');
  const client = remoteClient(session);
  useEffect(() => {
    client.queries.mount();
    return () => client.queries.unmount();
  }, [client]);
  return client;
}

/** A route's reply: the cached one at once, and a fresh one whenever its screen comes into view. */
export function useRemote<Name extends Extract<RouteName, `GET ${string}`>>(
  name: Name,
  ...request: keyof RouteRequest<Name> extends never ? [] : [RouteRequest<Name>]
): UseQueryResult<RouteReply<Name>> {
  const { api, queries } = useRemoteClient();
  return useQuery(
    { queryKey: [name, ...request], queryFn: () => api(name, ...request), enabled: useIsFocused() },
    queries,
  );
}
