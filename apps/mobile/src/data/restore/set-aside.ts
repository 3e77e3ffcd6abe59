import type { User } from '@tidy/api';
import type { Journey } from '@tidy/domain';
import { openReplica } from '@tidy/sync/device';
import { newId } from '@/platform/ids';
import { eraseReplicaStorage, openReplicaStorage } from '@/platform/replica-storage';
import { NO_LIST, storedJourneyList } from '../journey-list';
import { journeyStorage, noteGone } from '../journey-storage';
import { openPhotoQueue } from '../photos/queue';
import { sessionApi } from '../session/clients';
import type { Session } from '../session/session-state';
import { wipeAccount } from '../session/wipe-account';
import { copyPhotoFiles } from './copy-photo-files';
import { earlierJourney } from './earlier-journey';

async function heldJourney(name: string): Promise<Journey | null> {
  const storage = await openReplicaStorage(name);
  const send = (): Promise<never> => Promise.reject(new Error('This replica is only read.'));
  return (await openReplica({ storage, send, now: Date.now, newId })).snapshot().journey;
}

/** Nothing is erased until all of it has been stored under the account that signs in. */
async function setAside(former: User, user: User): Promise<void> {
  const lostId = former.journeyId;
  const { name, store } = journeyStorage(former, lostId ?? '');
  const queue = openPhotoQueue(store);
  const queuedPhotos = queue.state.getState();
  const journey = lostId === null ? null : await heldJourney(name);
  const earlier = journey
    ? { user: former, journey, queuedPhotos, filesIn: name }
    : earlierJourney(former.id).read();

  if (former.id !== user.id) {
    await copyPhotoFiles(earlier?.filesIn ?? former.id, user.id);
    if (earlier) earlierJourney(user.id).write({ ...earlier, filesIn: user.id });
    return wipeAccount(former.id);
  }
  if (earlier) earlierJourney(user.id).write(earlier);
  for (const { id } of queuedPhotos) queue.drop(id);
  await eraseReplicaStorage(name);
  // A later journey's name stays noted, so that a wipe still finds its photo files.
  if (lostId !== null && name === former.id) noteGone(former, lostId);
  const list = storedJourneyList(user.id).read() ?? NO_LIST;
  storedJourneyList(user.id).write({
    ...list,
    items: list.items.filter(({ id }) => id !== lostId),
    // The work goes into the user's next journey only once that is shown.
    shownId: null,
  });
}

/** Another current journey is no loss if the user began anew, or is back at an earlier one. */
async function hasLostJourney(former: User, { token, user }: Session): Promise<boolean> {
  if (former.journeyId === null || former.journeyId === user.journeyId) return false;
  if (user.journeyId === null) return true;
  const known = storedJourneyList(user.id).read()?.items ?? [];
  if (known.some(({ id }) => id === user.journeyId)) return false;
  // Without an answer the journey stays as it is, which loses nothing.
  return sessionApi(token)('GET /api/journeys').then(
    ({ items }) => !items.some(({ id }) => id === former.journeyId),
    () => false,
  );
}

/**
 * After a restore, an address may lead to another account than before, or to one without its
 * journey. Call it before the session begins, with the users whom this device remembers.
 */
export async function setAsideLostJourneys(session: Session, remembered: User[]): Promise<void> {
  const { user } = session;
  for (const former of remembered) {
    const isLost =
      former.id === user.id ? await hasLostJourney(former, session) : former.email === user.email;
    if (isLost) await setAside(former, user);
  }
}
