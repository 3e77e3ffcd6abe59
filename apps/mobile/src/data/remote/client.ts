import {
  focusManager,
  onlineManager,
  QueryCache,
  QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { ApiError, hasErrorCode, type Api, type RouteName } from '@tidy/api';
import { isVisible, onVisibilityChange } from '@/device/visibility';
import { reach } from '../reach';
import { currentSession, refreshUser, sessionApi, type Session } from '../session';
import { accountStore } from '../storage/account-store';
import { changeThing, isRecord, withFields } from './cached-things';
import { keepCacheStored } from './stored-cache';

/** One session's way to the server, and its cache. A query's key is its route and its request. */
export interface RemoteClient {
  readonly api: Api;
  readonly queries: QueryClient;
  /** Asks these routes again: now for what is on a screen, otherwise when it is next shown. */
  readonly refresh: (...names: RouteName[]) => Promise<void>;
  /** Sets fields on every cached copy of the thing with this id. */
  readonly patch: (id: string, fields: object) => void;
  /** Takes a thing out of every list, and drops what was fetched by its id. */
  readonly forget: (id: string) => void;
}

const FRESH_MS = 10_000;

onlineManager.setEventListener((setOnline) => {
  const follow = (): void => setOnline(reach.getState().obstacle === null);
  follow();
  return reach.subscribe(follow);
});
focusManager.setEventListener((setFocused) => onVisibilityChange(() => setFocused(isVisible())));

/** The screens explain a suspension once the user's own record shows it. */
function noticingSuspension(api: Api): Api {
  return (name, ...request) =>
    api(name, ...request).catch((error: unknown) => {
      const session = currentSession();
      if (session && hasErrorCode(error, 'suspended')) refreshUser(session).catch(console.warn);
      throw error;
    });
}

function idIn([, request]: readonly unknown[]): unknown {
  return isRecord(request) && isRecord(request.params) ? request.params.id : undefined;
}

function openClient({ token, user }: Session): RemoteClient {
  const queryCache = new QueryCache({
    onError(error, query) {
      if (hasErrorCode(error, 'not_found', 'feature_off')) query.setState({ data: undefined });
      const id = idIn(query.queryKey);
      if (hasErrorCode(error, 'not_found') && typeof id === 'string') forget(id);
    },
  });
  const queries = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        // Requests are tried even when offline, since that is how the app finds out. The API client
        // does its own retry.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: FRESH_MS,
        gcTime: Infinity,
      },
    },
  });

  function changeEverywhere(change: (data: unknown) => unknown): void {
    for (const query of queryCache.getAll()) {
      const apply = (): void => {
        const data = replaceEqualDeep(query.state.data, change(query.state.data));
        if (data !== query.state.data) query.setState({ data });
      };
      apply();
      // A reply that is under way was asked for before this change, and would undo it.
      if (query.state.fetchStatus === 'fetching') query.promise?.then(apply, apply);
    }
  }

  function forget(id: string): void {
    const error = new ApiError('not_found', 'It is gone.');
    for (const query of queryCache.getAll()) {
      if (idIn(query.queryKey) === id) query.setState({ data: undefined, status: 'error', error });
    }
    changeEverywhere((data) => changeThing(data, id, () => undefined));
  }

  keepCacheStored(queries, accountStore(user.id));
  return {
    api: noticingSuspension(sessionApi(token)),
    queries,
    refresh: (...names) =>
      queries.invalidateQueries({
        predicate: ({ queryKey }) => names.some((name) => name === queryKey[0]),
      }),
    patch: (id, fields) => changeEverywhere((data) => changeThing(data, id, withFields(fields))),
    forget,
  };
}

let opened: { token: string; client: RemoteClient } | undefined;

export function remoteClient(session: Session): RemoteClient {
  if (opened?.token !== session.token)
    opened = { token: session.token, client: openClient(session) };
  return opened.client;
}
