import { ApiError, hasErrorCode, isOutage, type Api } from '@tidy/api';
import { openReplica, type Replica, type Snapshot } from '@tidy/sync/device';
import { createStore, type StoreApi } from 'zustand';
import { onConnectivityChange } from '@/platform/connectivity';
import { afterFirstScreen } from '@/platform/first-screen';
import { newId } from '@/platform/ids';
import { onReplicaChangedElsewhere, openReplicaStorage } from '@/platform/replica-storage';
import { isVisible, onVisibilityChange } from '@/platform/visibility';
import { createSyncSchedule, type SyncSchedule } from './sync-schedule';

/** Why the last attempt failed: no answer, a refusal, an app too old, or the device's storage. */
export type Trouble = 'offline' | 'refused' | 'outdated' | 'unreadable';

export interface ConnectionState extends Snapshot {
  /** Null until the device's storage has been read. */
  readonly replica: Replica | null;
  readonly trouble: Trouble | null;
}

/** One account's replica, and what keeps it in step with the server. */
export interface Connection {
  readonly state: StoreApi<ConnectionState>;
  /** Nothing is read or sent before this. Gives the function that stops it. */
  readonly start: () => () => void;
  readonly retry: () => void;
  /** Keeps the journey's changes from the screens until `work` has ended. */
  readonly quietly: <Result>(work: () => Promise<Result>) => Promise<Result>;
}

export const UNOPENED: ConnectionState = {
  replica: null,
  journey: null,
  waiting: 0,
  setbacks: [],
  trouble: null,
};

function troubleOf(error: unknown): Trouble {
  if (isOutage(error)) return 'offline';
  if (hasErrorCode(error, 'app_too_old')) return 'outdated';
  return error instanceof ApiError ? 'refused' : 'unreadable';
}

export function createConnection(api: Api, userId: string, journeyId: string): Connection {
  const state = createStore(() => UNOPENED);
  let schedule: SyncSchedule | undefined;
  let quietWorks = 0;

  function publish(): void {
    const { replica } = state.getState();
    if (replica && quietWorks === 0) state.setState(replica.snapshot());
  }

  function quietly<Result>(work: () => Promise<Result>): Promise<Result> {
    quietWorks += 1;
    return work().finally(() => {
      quietWorks -= 1;
      publish();
    });
  }

  async function open(): Promise<Replica> {
    const opened = await openReplica({
      storage: await openReplicaStorage(userId),
      send: (body) => api('POST /api/journeys/:id/sync', { params: { id: journeyId }, body }),
      now: Date.now,
      newId,
    });
    const replica: Replica = {
      ...opened,
      edit: (edits) => opened.edit(edits).finally(() => schedule?.soon()),
    };
    opened.subscribe(publish);
    state.setState({ ...opened.snapshot(), replica });
    return replica;
  }

  async function attempt(work: () => Promise<unknown>): Promise<boolean> {
    const trouble = await work().then(() => null, troubleOf);
    state.setState({ trouble });
    return trouble === null;
  }

  const sync = (): Promise<boolean> =>
    attempt(async () => (state.getState().replica ?? (await open())).sync());

  function start(): () => void {
    const own = createSyncSchedule({ sync, isVisible, random: Math.random });
    schedule = own;
    const stops = [own.stop];
    void attempt(open).then(() => {
      if (schedule !== own) return;
      stops.push(
        onConnectivityChange(own.now),
        // Leaving counts too: it may be the last chance to send for a long while.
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
      stops.forEach((stop) => stop());
    };
  }

  function retry(): void {
    state.setState({ trouble: null });
    schedule?.now();
  }

  return { state, start, quietly, retry };
}
