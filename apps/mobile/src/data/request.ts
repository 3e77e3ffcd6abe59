import {
  QueryClient,
  useIsMutating,
  useMutation,
  useMutationState,
  useQuery,
} from '@tanstack/react-query';
import type { MutationState, UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { failureMessage } from './failure-message';

// Some of these never leave the device, and for the rest trying is how we learn that we are offline.
const client = new QueryClient({
  defaultOptions: {
    mutations: { networkMode: 'always', gcTime: 1000 },
    queries: { networkMode: 'always', gcTime: 0, retry: false, refetchOnWindowFocus: false },
  },
});
// A change that waits for its turn while the tab is hidden goes on when the tab is shown.
client.mount();

/** Asks when a screen opens, and keeps nothing once it closes. Unlike `useRemote`, it needs no session. */
export function useUncachedQuery<Data>(queryFn: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey: [useId()], queryFn }, client);
}

export interface Request {
  readonly busy: boolean;
  /** What the last run threw, until the next run or `reset`. */
  readonly error: unknown;
  /** That error in words. */
  readonly failure: string | undefined;
  /** Does nothing while a run is under way, so pressing twice sends once. */
  readonly run: (action: () => Promise<unknown>) => void;
  readonly reset: () => void;
}

export const isRunning = (name: string): boolean => client.isMutating({ mutationKey: [name] }) > 0;

/**
 * The state of something that a button starts, and that takes a while and may fail. With a `name`,
 * it is still busy when its screen is left and opened again.
 */
export function useRequest(
  explain: (error: unknown) => string = failureMessage,
  name?: string,
): Request {
  const ownName = useId();
  const key = name ?? ownName;
  const mutationKey = [key];
  const { mutate, error, reset } = useMutation(
    { mutationKey, mutationFn: (action: () => Promise<unknown>) => action() },
    client,
  );
  return {
    busy: useIsMutating({ mutationKey }, client) > 0,
    error: error ?? undefined,
    failure: error ? explain(error) : undefined,
    run(action) {
      if (!isRunning(key)) mutate(action);
    },
    reset() {
      // Resetting a run that is under way would hide its failure.
      if (!isRunning(key)) reset();
    },
  };
}

/**
 * For switches, which have no Save button. Gives `stored` with the changes that are on their way
 * laid over it. Those of one `name` are sent in order, so the last tap wins, and one that fails is
 * taken back. `send` has to bring `stored` up to date.
 */
export function useInstantChanges<Values extends object>(
  name: string,
  stored: Values,
  send: (change: Partial<Values>) => Promise<unknown>,
  onError: (error: unknown, change: Partial<Values>) => void,
): [values: Values, change: (change: Partial<Values>) => void] {
  const mutationKey = [name];
  const { mutate } = useMutation(
    { mutationKey, scope: { id: name }, mutationFn: send, onError },
    client,
  );
  const underWay = useMutationState<MutationState<unknown, Error, Partial<Values>>>(
    { filters: { mutationKey, status: 'pending' } },
    client,
  );
  return [
    underWay.reduce((values, { variables }) => ({ ...values, ...variables }), stored),
    mutate,
  ];
}
