import type { Edit, Journey, JourneyRecord, PhotoRecord } from '@tidy/domain';
import { BatchSize } from './batch-size.ts';
import { queueEdits, type Surroundings } from './editing.ts';
import { project } from './projection.ts';
import {
  progressOf,
  failedChangeWrite,
  type ReplicaState,
  type ReplicaStorage,
  type FailedChange,
} from './state.ts';
import { openStore } from './store.ts';
import { syncFully, type Send } from './syncing.ts';

export interface ReplicaOptions extends Surroundings {
  readonly storage: ReplicaStorage;
  readonly send: Send;
}

export interface Snapshot {
  /** Null until the first pull has finished. */
  readonly journey: Journey | null;
  /** How many things the user has changed that the server has not confirmed. */
  readonly waiting: number;
  readonly failedChanges: readonly FailedChange[];
}

/** One journey as a device holds it. */
export interface Replica {
  /** The same object until something changes, and so is each of its parts. */
  readonly snapshot: () => Snapshot;
  /** Deleted ones too, with the waiting changes on top. The same array until something changes. */
  readonly records: () => readonly JourneyRecord[];
  readonly subscribe: (listener: () => void) => () => void;
  /** Shows at once. Resolves once it is on the disk, with the edits that would undo it. */
  readonly edit: (edits: readonly Edit[]) => Promise<Edit[]>;
  /** Resolves when device and server agree. Calls made meanwhile add one round to the run. */
  readonly sync: () => Promise<void>;
  /** Takes in what another tab has stored. */
  readonly refresh: () => Promise<void>;
  /** Whether the owner can no longer make a record with this id. */
  readonly isErased: (id: string) => boolean;
  readonly dismissFailedChange: (...ids: string[]) => Promise<void>;
  /** Stores failed changes from outside sync: from a journey that this one replaces, or from a text field. */
  readonly keepFailedChanges: (failedChanges: readonly FailedChange[]) => Promise<void>;
  /** Photos that a restored server turned out to lack. Only an upload can bring one back. */
  readonly lostPhotos: () => PhotoRecord[];
  readonly forgetLostPhoto: (id: string) => Promise<void>;
}

function countWaiting({ queue }: ReplicaState): number {
  const changed = new Set<string>();
  for (const { change, implied } of queue.values()) if (!implied) changed.add(change.id);
  return Math.max(changed.size, Math.min(queue.size, 1));
}

export async function openReplica({ storage, send, ...device }: ReplicaOptions): Promise<Replica> {
  const listeners = new Set<() => void>();
  const store = await openStore(storage, () => listeners.forEach((listener) => listener()));
  const batchSize = new BatchSize();
  let last: { state: ReplicaState; snapshot: Snapshot } | undefined;
  let running: Promise<void> | undefined;
  let asked = false;

  // A request that left before the latest call may have missed what that caller waits for.
  async function syncWhileAsked(): Promise<void> {
    try {
      while (asked) {
        asked = false;
        await syncFully(store, send, device, batchSize);
      }
    } finally {
      running = undefined;
    }
  }

  function snapshot(): Snapshot {
    const state = store.state();
    if (last?.state === state) return last.snapshot;
    const journey = progressOf(state).loaded ? project(state).journey : null;
    const failedChanges =
      last?.state.failedChanges === state.failedChanges
        ? last.snapshot.failedChanges
        : [...state.failedChanges.values()];
    last = { state, snapshot: { journey, waiting: countWaiting(state), failedChanges } };
    return last.snapshot;
  }

  const dropFrom =
    (table: 'failedChanges' | 'lostPhotos') =>
    (...keys: string[]) =>
      store.transact((transaction) =>
        transaction.write(keys.map((key) => ({ table, key, value: null }))),
      );

  return {
    snapshot,
    records: () => project(store.state()).records,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    edit: (edits) => store.transact((transaction) => queueEdits(transaction, edits, device)),
    sync: () => {
      asked = true;
      return (running ??= syncWhileAsked());
    },
    refresh: store.reload,
    isErased: (id) => store.state().erased.has(id),
    dismissFailedChange: dropFrom('failedChanges'),
    keepFailedChanges: (failedChanges) =>
      store.transact((transaction) => transaction.write(failedChanges.map(failedChangeWrite))),
    lostPhotos: () => [...store.state().lostPhotos.values()],
    forgetLostPhoto: dropFrom('lostPhotos'),
  };
}
