import { openReplica, type Snapshot } from '@tidy/sync/device';
import { newId } from '@/platform/ids';
import { openReplicaStorage } from '@/platform/replica-storage';
import type { JourneyStorage } from './journey-storage';

const send = (): Promise<never> => Promise.reject(new Error('This replica is only read.'));

/** What the device holds of a journey, for when its account has no session. */
export async function readHeldJourney({ name }: JourneyStorage): Promise<Snapshot> {
  const storage = await openReplicaStorage(name);
  return (await openReplica({ storage, send, now: Date.now, newId })).snapshot();
}
