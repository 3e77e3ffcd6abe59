import { hasErrorCode, obstacleOf, UnreachableError, type Api, type Obstacle } from '@tidy/api';
import { openReplica, type Replica, type Send, type Snapshot } from '@tidy/sync/device';
import { createStore, type StoreApi } from 'zustand';
import { onConnectivityChange } from '@/device/connectivity';
import { afterFirstScreen } from '@/device/first-screen';
import { isVisible, onVisibilityChange } from '@/device/visibility';
import { newId } from '@/platform/runtime/ids';
import { onReplicaChangedElsewhere, openReplicaStorage } from '@/platform/storage/replica-storage';
import { onBackInReach } from '../reach';
import type { JourneyStorage } from '../storage/journey-storage';
import { createSyncSchedule, type SyncSchedule } from './sync-schedule';

/** Why the last attempt failed: on the way to the server, or in the device's own storage. */
export type SyncObstacle = Obstacle | 'storage';

export interface ConnectionState extends Snapshot {
  /** Null until the device's storage has been read. */
  readonly replica: Replica | null;
  readonly obstacle: SyncObstacle | null;
  /** The error behind the obstacle. */
  readonly cause: unknown;
  /** The server has said that the user no longer belongs to this journey. */
  readonly left: boolean;
}

/** One journey's replica, and what keeps it in step with the server. */
export interface Connection {
  readonly journeyId: string;
  readonly storage: JourneyStorage;
  readonly state: StoreApi<ConnectionState>;
  /**
   * Starts syncing in the background, and returns the function that stops it. Syncing goes on until
   * every caller has stopped.
   */
  readonly start: () => () => void;
  /** Reads the journey from the device, or fetches it if the device lacks it. */
  readonly load: () => Promise<Replica>;
  /** Takes in what the device has stored, also through another tab. It asks no server. */
  readonly reread: () => Promise<void>;
  readonly syncNow: () => void;
  readonly retry: () => void;
}

export const UNOPENED: ConnectionState = {
  replica: null,
  journey: null,
  waiting: 0,
  failedChanges: [],
  obstacle: null,
  cause: null,
  left: false,
};

export function createConnection(
  api: Api,
  journeyId: string,
  storage: JourneyStorage,
  { beforeStoring, isShared }: { beforeStoring: () => void; isShared: () => boolean },
): Connection {
  const state = createStore(() => UNOPENED);
  let schedule: SyncSchedule | undefined;
  let opening: Promise<Replica> | undefined;
  let users = 0;
  let stop: (() => void) | undefined;

  const send: Send = (body) =>
    api('POST /api/journeys/:id/sync', { params: { id: journeyId }, body }).catch(
      (error: unknown) => {
        if (hasErrorCode(error, 'journey_left')) state.setState({ left: true });
        throw error;
      },
    );

  async function read(): Promise<Replica> {
    beforeStoring();
    const opened = await openReplica({
      storage: await openReplicaStorage(storage.name),
      send,
      now: Date.now,
      newId,
    });
    const replica: Replica = {
      ...opened,
      edit: (edits) => opened.edit(edits).finally(() => schedule?.soon()),
    };
    opened.subscribe(() => state.setState(opened.snapshot()));
    state.setState({ ...opened.snapshot(), replica });
    return replica;
  }

  async function open(): Promise<Replica> {
    return state.getState().replica ?? (opening ??= read().finally(() => (opening = undefined)));
  }

  async function load(): Promise<Replica> {
    const replica = await open();
    if (!replica.snapshot().journey) await replica.sync();
    return replica;
  }

  async function attempt(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      state.setState({ obstacle: null, cause: null });
      return true;
    } catch (cause) {
      state.setState({ obstacle: obstacleOf(cause) ?? 'storage', cause });
      return false;
    }
  }

  const sync = (): Promise<boolean> => attempt(async () => (await open()).sync());

  async function reread(): Promise<void> {
    const { replica } = state.getState();
    await (replica?.refresh() ?? open());
  }

  function run(): () => void {
    const own = createSyncSchedule({ sync, isVisible, isShared, random: Math.random });
    schedule = own;
    const stops = [own.stop];
    // Another tab may have stored something while this connection was stopped.
    void attempt(reread).then(() => {
      if (schedule !== own) return;
      stops.push(
        onConnectivityChange(own.now),
        onBackInReach(() => state.getState().cause instanceof UnreachableError && own.now()),
        // Also when the app leaves the screen, which may be the last chance to send for a long
        // while.
        onVisibilityChange(own.now),
        onReplicaChangedElsewhere(
          () => void state.getState().replica?.refresh().catch(console.warn),
        ),
      );
      if (state.getState().journey) stops.push(afterFirstScreen(own.now));
      else own.now();
    });
    return () => {
      schedule = undefined;
      stops.forEach((each) => each());
    };
  }

  function start(): () => void {
    users += 1;
    if (users === 1) stop = run();
    return () => {
      users -= 1;
      if (users === 0) stop?.();
    };
  }

  const syncNow = (): void => schedule?.now();

  function retry(): void {
    state.setState({ obstacle: null, cause: null });
    syncNow();
  }

  return { journeyId, storage, state, start, load, reread, syncNow, retry };
}
