import { carryOver } from '@tidy/domain';
import type { Replica } from '@tidy/sync/device';
import { fileName } from '../photos/album';
import type { DevicePhotos } from '../photos/device-photos';
import { uploadedPhotos, type PlacedPhoto } from '../photos/places';
import { currentSession } from '../session';
import { copyPhotoFiles } from './copy-photo-files';
import { earlierJourney, journeyOf } from './earlier-journey';

/** A device that has only the thumbnail must not take the place of one that has the picture. */
async function sendAgain(
  { files, queue }: DevicePhotos,
  { id, itemId, phase, farewellId, takenAt, width, height }: PlacedPhoto,
): Promise<void> {
  if ((await files.uri(fileName(id, 'full'))) === null) return;
  const place = farewellId === undefined ? { itemId, phase } : { farewellId };
  queue.put({ id, ...place, takenAt, width, height, failures: 0 });
}

async function bringBackJourney(photos: DevicePhotos, replica: Replica): Promise<void> {
  const stored = earlierJourney(photos.userId);
  const earlier = stored.read();
  const present = replica.snapshot().journey;
  if (!earlier || !present || present.id !== currentSession()?.user.journeyId) return;

  await copyPhotoFiles(earlier.filesIn ?? photos.userId, photos.storageName);
  const { edits, itemIds } = carryOver(journeyOf(earlier), present);
  await replica.edit(edits);
  const uploaded = uploadedPhotos(journeyOf(earlier));
  const deleted = earlier.queuedPhotos.flatMap(({ id, deletedAt }) => (deletedAt ? [id] : []));
  for (const photo of [...uploaded, ...earlier.queuedPhotos]) {
    if (deleted.includes(photo.id)) continue;
    const moved =
      photo.farewellId === undefined
        ? { ...photo, itemId: itemIds.get(photo.itemId) ?? photo.itemId }
        : photo;
    await sendAgain(photos, moved);
  }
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
