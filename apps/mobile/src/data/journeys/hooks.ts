import type { Edit, Journey } from '@tidy/domain';
import type { Replica, FailedChange } from '@tidy/sync/device';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { useOffline } from '../reach';
import type { ConnectionState, SyncObstacle } from './connection';
import { useRole } from './membership';
import { NO_JOURNEY, useConnection } from './provider';
import { mayMake, NotAllowedError } from './rights';

function useSelected<Value>(select: (state: ConnectionState) => Value): Value {
  return useStore(useConnection().state, select);
}

function loaded<Value>(value: Value | null): Value {
  if (value === null) throw new Error('The journey can be used only beneath JourneyGate.');
  return value;
}

const useReplica = (): Replica => loaded(useSelected(({ replica }) => replica));

/** Renders again with every change. Whatever shows beside a checklist takes `useJourneyPart`. */
export function useJourney(): Journey {
  return loaded(useSelected(({ journey }) => journey));
}

/** Renders again only when the selected part is no longer the `same`. */
export function useJourneyPart<Part>(
  select: (journey: Journey) => Part,
  same?: (before: Part, after: Part) => boolean,
): Part {
  return useStoreWithEqualityFn(
    useConnection().state,
    ({ journey }) => select(loaded(journey)),
    same,
  );
}

/**
 * The edits show at once. The promise gives the edits that undo them, or rejects if the device
 * could not store them, and then they are taken back. Edits beyond the user's role are never made.
 */
export function useEditJourney(): (edits: readonly Edit[]) => Promise<Edit[]> {
  const { edit } = useReplica();
  const role = useRole();
  return useCallback(
    (edits) => (mayMake(role, edits) ? edit(edits) : Promise.reject(new NotAllowedError())),
    [edit, role],
  );
}

export function useWaitingCount(): number {
  return useSelected(({ waiting }) => waiting);
}

/**
 * Why changes cannot be sent for now. What stopped a sync lasts until one succeeds, whatever other
 * requests get, but any of them may find out first that the connection is gone.
 */
export function useSyncObstacle(): { obstacle: SyncObstacle | null; cause: unknown } {
  const obstacle = useSelected((state) => state.obstacle);
  const cause = useSelected((state) => state.cause);
  return { obstacle: useOffline() ? 'offline' : obstacle, cause };
}

/**
 * The user's changes that failed: those that the server refused, and texts that another device
 * replaced.
 */
export function useFailedChanges(): {
  failedChanges: readonly FailedChange[];
  dismiss: Replica['dismissFailedChange'];
  keep: Replica['keepFailedChanges'];
} {
  return {
    failedChanges: useSelected(({ failedChanges }) => failedChanges),
    dismiss: useReplica().dismissFailedChange,
    keep: useReplica().keepFailedChanges,
  };
}

type LoadState = 'none' | 'reading' | 'fetching' | 'ready' | SyncObstacle;

function loadStateOf({ journey, obstacle, replica }: ConnectionState): LoadState {
  if (journey) return 'ready';
  return obstacle ?? (replica ? 'fetching' : 'reading');
}

/** Whether the shown journey is being read, being fetched or ready, or else what is in the way. */
export function useJourneyLoadState(): { state: LoadState; retry: () => void } {
  const connection = useConnection();
  const loadState = useSelected(loadStateOf);
  return { state: connection === NO_JOURNEY ? 'none' : loadState, retry: connection.retry };
}

/** Reads the journey on demand, for handlers that must not re-render with every change. */
export function useReadJourney(): () => Pick<ConnectionState, 'journey'> {
  return useReplica().snapshot;
}

/** What the device knows beyond the journey as it shows: deleted records, and erased ids. */
export function useStoredRecords(): Pick<Replica, 'isErased' | 'records'> {
  return useReplica();
}
