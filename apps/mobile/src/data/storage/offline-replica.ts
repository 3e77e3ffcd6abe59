import { openReplica, type Replica, type Snapshot } from '@tidy/sync/device';
import { newId } from '@/platform/runtime/ids';
import { openReplicaStorage } from '@/platform/storage/replica-storage';
import type { JourneyStorage } from './journey-storage';

const send = (): Promise<never> => Promise.reject(new Error('This replica has no session.'));

/** Opens a journey whose account has no session, so it cannot sync. */
export async function openOfflineReplica({ name }: JourneyStorage): Promise<Replica> {
  return openReplica({ storage: await openReplicaStorage(name), send, now: Date.now, newId });
}

export async function readHeldJourney(storage: JourneyStorage): Promise<Snapshot> {
  return (await openOfflineReplica(storage)).snapshot();
}
