import type { Edit, Journey } from '@tidy/domain';
import type { Replica, Setback } from '@tidy/sync/device';
import { useStore } from 'zustand';
import type { ConnectionState, Trouble } from './connection';
import { NO_JOURNEY, useConnection } from './provider';

function useSelected<Value>(select: (state: ConnectionState) => Value): Value {
  return useStore(useConnection().state, select);
}

function useLoaded<Value>(select: (state: ConnectionState) => Value | null): Value {
  const value = useSelected(select);
  if (value === null) throw new Error('The journey can be used only beneath JourneyGate.');
  return value;
}

const useReplica = (): Replica => useLoaded(({ replica }) => replica);

export function useJourney(): Journey {
  return useLoaded(({ journey }) => journey);
}

/**
 * The edits show at once. The promise gives the edits that undo them, or rejects if the device
 * could not store them, and then they are taken back.
 */
export function useEditJourney(): (edits: readonly Edit[]) => Promise<Edit[]> {
  return useReplica().edit;
}

export function useSyncStatus(): { offline: boolean; outdated: boolean; waiting: number } {
  const offline = useSelected(({ trouble }) => trouble === 'offline');
  const outdated = useSelected(({ trouble }) => trouble === 'outdated');
  return { offline, outdated, waiting: useSelected(({ waiting }) => waiting) };
}

/** What the user did that did not hold: a refused change, or a note that another device replaced. */
export function useSetbacks(): {
  setbacks: readonly Setback[];
  dismiss: (id: string) => Promise<void>;
} {
  return {
    setbacks: useSelected(({ setbacks }) => setbacks),
    dismiss: useReplica().dismissSetback,
  };
}

type Arrival = 'none' | 'reading' | 'fetching' | 'ready' | Trouble;

function arrivalOf({ journey, trouble, replica }: ConnectionState): Arrival {
  if (journey) return 'ready';
  return trouble ?? (replica ? 'fetching' : 'reading');
}

/** How far the journey is on its way to this device. */
export function useJourneyArrival(): { state: Arrival; retry: () => void } {
  const connection = useConnection();
  const arrival = useSelected(arrivalOf);
  return { state: connection === NO_JOURNEY ? 'none' : arrival, retry: connection.retry };
}

/** Reads the journey on demand, for handlers that must not re-render with every change. */
export function useReadJourney(): () => Pick<ConnectionState, 'journey'> {
  return useReplica().snapshot;
}
