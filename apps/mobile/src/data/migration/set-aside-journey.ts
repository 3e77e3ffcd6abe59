import type { User } from '@tidy/api';
import { addedFields, type Journey } from '@tidy/domain';
import { startingRecords } from '@tidy/domain/default-checklist';
import type { Write } from '@tidy/sync/device';
import { newId } from '@/platform/runtime/ids';
import { movePhotoFiles, openPhotoFiles } from '@/platform/storage/photo-files';
import { openReplicaStorage } from '@/platform/storage/replica-storage';
import { uploadedPhotos } from '../photos/places';
import { openPhotoQueue, type QueuedPhoto } from '../photos/queue';
import { carryWork } from '../restore/carry-work';
import { answersFrom, storedOnboardingAnswers } from '../restore/onboarding-answers';
import { journeyStorage, noteHeld } from '../storage/journey-storage';
import { openOfflineReplica } from '../storage/offline-replica';
import { parseStored } from '../storage/stored-json';
import { listOwnJourney } from './list-own-journey';

/** Of a journey that a restore had lost, release 0.1.0 kept what the screens showed, and no records. */
interface SetAside {
  readonly user: User;
  readonly journey: Journey;
  readonly queuedPhotos: readonly QueuedPhoto[];
}

const LATER_LISTS: Partial<Journey> = { sittings: [], bags: [], checkUps: [], farewells: [] };

function withLaterFields(journey: Journey): Journey {
  const categories = journey.categories.map((category) => ({
    ...category,
    subCategories: category.subCategories.map((list) => ({
      ...list,
      items: list.items.map((item) => ({ ...addedFields.item, ...item })),
    })),
  }));
  return { ...addedFields.plan, ...LATER_LISTS, ...journey, categories };
}

function startingRows({ id, startDate }: Journey): Write[] {
  const progress = { cursor: null, clockOffset: 0, loaded: true, types: '' };
  const records = startingRecords(id, startDate, newId);
  return [
    { table: 'progress', key: 'journey', value: progress },
    ...records.map((value): Write => ({ table: 'records', key: value.id, value })),
  ];
}

/** Makes an ordinary journey of it, which the app then recovers like any that the server lacks. */
export async function holdSetAsideJourney(user: User, json: string): Promise<void> {
  const setAside = parseStored<SetAside>(json);
  if (!setAside) return;
  const { queuedPhotos } = setAside;
  const journey = withLaterFields(setAside.journey);
  const storage = journeyStorage(user, journey.id);
  noteHeld(user, journey.id);
  listOwnJourney(user, journey.id, setAside.user.createdAt);
  if (user.journeyId === null)
    storedOnboardingAnswers(user.id).write(answersFrom(setAside.user, journey));

  const photos = [...uploadedPhotos(journey), ...queuedPhotos];
  await movePhotoFiles(user.id, storage.name, (file) => photos.some(({ id }) => file.includes(id)));
  await (await openReplicaStorage(storage.name)).commit(0, startingRows(journey));
  await carryWork(
    { journey, queuedPhotos },
    { files: openPhotoFiles(storage.name), queue: openPhotoQueue(storage.store) },
    await openOfflineReplica(storage),
  );
}
