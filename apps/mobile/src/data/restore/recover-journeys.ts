import type { JourneySummary } from '@tidy/api';
import { type Day } from '@tidy/domain';
import { successorOf } from '@tidy/domain/carry-over';
import type { Connection, Journeys } from '../journeys';
import { devicePhotos } from '../photos/device-photos';
import { isQueueKey } from '../photos/queue';
import { unlisting } from '../storage/journey-list';
import { eraseStorage, noteGone } from '../storage/journey-storage';
import { refreshList } from '../together/refresh-list';
import { carryWork } from './carry-work';
import { copyPhotoFiles } from './copy-photo-files';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/**
 * Finds or begins the journey that takes a lost one's work. Null if the server has the lost one
 * after all.
 */
async function provideSuccessor(
  { api }: Journeys,
  lost: JourneySummary,
  startDate: Day,
): Promise<JourneySummary | null> {
  const own = (await api('GET /api/journeys')).items.filter(({ role }) => role === 'owner');
  const { id, createdAt, endedAt } = successorOf(lost, own);
  if (id === lost.id) return null;
  const { name } = lost;
  const there = own.find((each) => each.id === id);
  if (!there)
    return api('POST /api/journeys', { body: { id, name, startDate, createdAt, endedAt } });
  if (there.name !== null || name === null) return there;
  return api('PATCH /api/journeys/:id', { params: { id }, body: { name } });
}

async function moveWork(journeys: Journeys, from: Connection, to: Connection): Promise<void> {
  const { session, list } = journeys;
  const replica = await to.load();
  await replica.sync();
  // From here on the user can add nothing to the lost one.
  if (list.getState().shownId === from.journeyId) journeys.change({ shownId: to.journeyId });
  await copyPhotoFiles(from.storage.name, to.storage.name);

  const lost = await from.load();
  const { journey, failedChanges } = lost.snapshot();
  if (!journey) return;
  const queuedPhotos = [
    ...devicePhotos(session, from).queue.state.getState(),
    ...lost.lostPhotos().map(({ id, fields }) => ({ id, ...fields, failures: 0 })),
  ];
  const itemIds = await carryWork({ journey, queuedPhotos }, devicePhotos(session, to), replica);

  const ids = new Map([...itemIds, [from.journeyId, to.journeyId]]);
  const moved = (text: string): string => text.replace(UUID, (id) => ids.get(id) ?? id);
  await replica.keepFailedChanges(
    failedChanges.map((each) => ({ ...each, recordId: moved(each.recordId) })),
  );
  for (const key of from.storage.store.keys()) {
    const text = from.storage.store.get(key);
    if (text !== null && !isQueueKey(key)) to.storage.store.set(moved(key), moved(text));
  }
}

async function discard(journeys: Journeys, lost: Connection): Promise<void> {
  const { session, list } = journeys;
  const { journeyId, storage } = lost;
  await eraseStorage(storage.name);
  storage.store.clear();
  noteGone(session.user, journeyId);
  journeys.drop(journeyId);
  journeys.change(unlisting(list.getState(), journeyId));
}

async function recover(journeys: Journeys, summary: JourneySummary): Promise<void> {
  const lost = journeys.connection(summary.id);
  await lost.reread();
  const journey = lost.state.getState().replica?.snapshot().journey;
  if (journey) {
    const successor = await provideSuccessor(journeys, summary, journey.startDate);
    if (!successor) return;
    journeys.put(successor);
    await moveWork(journeys, lost, journeys.connection(successor.id));
  }
  await discard(journeys, lost);
  await refreshList(journeys);
}

const underWay = new WeakSet<Journeys>();

/**
 * Nobody can delete a journey, so one of the user's own that the server does not list was lost in
 * a restore. Each stays on the device as it is until all its work is stored in its successor.
 */
export async function recoverJourneys(
  journeys: Journeys,
  unlisted: readonly JourneySummary[],
): Promise<void> {
  if (underWay.has(journeys)) return;
  underWay.add(journeys);
  for (const summary of unlisted) {
    // One that fails holds up no other, and is tried again with the next list.
    if (summary.role === 'owner') await recover(journeys, summary).catch(console.warn);
  }
  underWay.delete(journeys);
}
