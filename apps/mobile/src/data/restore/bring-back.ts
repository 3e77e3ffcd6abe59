import { withAddedFields } from '@tidy/domain';
import type { Replica } from '@tidy/sync/device';
import type { DevicePhotos } from '../photos/device-photos';
import { currentSession } from '../session';
import { carryWork, sendAgain } from './carry-work';
import { copyPhotoFiles } from './copy-photo-files';
import { earlierJourney } from './earlier-journey';

async function bringBackJourney(photos: DevicePhotos, replica: Replica): Promise<void> {
  const stored = earlierJourney(photos.userId);
  const earlier = stored.read();
  const present = replica.snapshot().journey;
  if (!earlier || !present || present.id !== currentSession()?.user.journeyId) return;

  await copyPhotoFiles(earlier.filesIn ?? photos.userId, photos.storageName);
  await carryWork({ ...earlier, journey: withAddedFields(earlier.journey) }, photos, replica);
  stored.write(null);
}

/** Queues what a restored server lacks and sync cannot offer. Safe to repeat after a crash. */
export async function bringBack(photos: DevicePhotos, replica: Replica): Promise<void> {
  await bringBackJourney(photos, replica);
  for (const { id, fields } of replica.lostPhotos()) {
    await sendAgain(photos, { id, ...fields });
    await replica.forgetLostPhoto(id);
  }
}
