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

/** Another current journey is no loss if the user only began anew. */
async function hasLostJourney(former: User, { token, user }: Session): Promise<boolean> {
  if (former.journeyId === null || former.journeyId === user.journeyId) return false;
  if (user.journeyId === null) return true;
  const { items } = await sessionApi(token)('GET /api/journeys');
  return !items.some(({ id }) => id === former.journeyId);
}

/** The server may be back at a journey that the user had ended, which must not take later work. */
async function withJourneyFor(former: User, session: Session): Promise<Session> {
  const { token, user } = session;
  const known = storedJourneyList(user.id).read()?.items ?? [];
  if (!known.some(({ id }) => id === user.journeyId)) return session;
  const name = known.find(({ id }) => id === former.journeyId)?.name;
  const { startDate } = former;
  const api = sessionApi(token);
  // A new id, so that the user's other devices also find their journey lost and carry it over.
  const body = { id: newId(), ...(name && { name }), ...(startDate && { startDate }) };
  await api('POST /api/journeys', { body });
  return { token, user: await api('GET /api/me') };
}

/** The session to go on with if the former user's journey is lost, and otherwise null. */
async function afterLoss(former: User, session: Session): Promise<Session | null> {
  if (former.id !== session.user.id) return former.email === session.user.email ? session : null;
  return (await hasLostJourney(former, session)) ? withJourneyFor(former, session) : null;
}

/**
 * After a restore, an address may lead to another account than before, or to one without its
 * journey. Call it with the users whom this device remembers, and begin the session that it gives.
 */
export async function setAsideLostJourneys(offered: Session, remembered: User[]): Promise<Session> {
  let session = offered;
  for (const former of remembered) {
    // Without an answer the journey stays on the device as it is, which loses nothing.
    const next = await afterLoss(former, session).catch(() => null);
    if (!next) continue;
    session = next;
    await setAside(former, session.user);
  }
  return session;
}
