import type { User } from '@tidy/api';
import type { Journey } from '@tidy/domain';
import { openReplica } from '@tidy/sync/device';
import { newId } from '@/platform/ids';
import { openPhotoFiles } from '@/platform/photo-files';
import { eraseReplicaStorage, openReplicaStorage } from '@/platform/replica-storage';
import { accountStore } from '../account-store';
import { openPhotoQueue } from '../photos/queue';
import { wipeAccount } from '../session/wipe-account';
import { earlierJourney } from './earlier-journey';

async function heldJourney(userId: string): Promise<Journey | null> {
  const storage = await openReplicaStorage(userId);
  const send = (): Promise<never> => Promise.reject(new Error('This replica is only read.'));
  return (await openReplica({ storage, send, now: Date.now, newId })).snapshot().journey;
}

async function copyPhotoFiles(fromId: string, toId: string): Promise<void> {
  const [from, to] = [openPhotoFiles(fromId), openPhotoFiles(toId)];
  for (const name of await from.names()) {
    const bytes = await from.read(name);
    if (bytes) await to.write(name, bytes);
  }
}

/** Nothing is erased until all of it has been stored under the account that signs in. */
async function setAside(former: User, user: User): Promise<void> {
  const queue = openPhotoQueue(accountStore(former.id));
  const queuedPhotos = queue.state.getState();
  const journey = await heldJourney(former.id);
  const earlier = journey
    ? { user: former, journey, queuedPhotos }
    : earlierJourney(former.id).read();
  if (earlier) earlierJourney(user.id).write(earlier);

  if (former.id === user.id) {
    for (const { id } of queuedPhotos) queue.drop(id);
    await eraseReplicaStorage(former.id);
  } else {
    await copyPhotoFiles(former.id, user.id);
    await wipeAccount(former.id);
  }
}

/**
 * After a restore, an address may lead to another account than before, or to one without its
 * journey. Call it before the session begins, with the users whom this device remembers.
 */
export async function setAsideLostJourneys(user: User, remembered: User[]): Promise<void> {
  for (const former of remembered) {
    const isLost =
      former.id === user.id
        ? former.journeyId !== null && former.journeyId !== user.journeyId
        : former.email === user.email;
    if (isLost) await setAside(former, user);
  }
}
