import { carryOver, itemsOf, type Photo } from '@tidy/domain';
import type { Replica } from '@tidy/sync/device';
import { fileName } from '../photos/album';
import type { DevicePhotos } from '../photos/device-photos';
import { earlierJourney } from './earlier-journey';

/** A device that has only the thumbnail must not take the place of one that has the picture. */
async function sendAgain(
  { files, queue }: DevicePhotos,
  { id, itemId, phase, takenAt, width, height }: Omit<Photo, 'placeholder'>,
): Promise<void> {
  if ((await files.uri(fileName(id, 'full'))) === null) return;
  queue.put({ id, itemId, phase, takenAt, width, height, failures: 0 });
}

async function bringBackJourney(photos: DevicePhotos, replica: Replica): Promise<void> {
  const stored = earlierJourney(photos.userId);
  const earlier = stored.read();
  const present = replica.snapshot().journey;
  if (!earlier || !present) return;

  const { edits, itemIds } = carryOver(earlier.journey, present);
  await replica.edit(edits);
  const uploaded = earlier.journey.categories.flatMap(itemsOf).flatMap((item) => item.photos);
  const deleted = earlier.queuedPhotos.flatMap(({ id, deletedAt }) => (deletedAt ? [id] : []));
  for (const photo of [...uploaded, ...earlier.queuedPhotos]) {
    if (deleted.includes(photo.id)) continue;
    await sendAgain(photos, { ...photo, itemId: itemIds.get(photo.itemId) ?? photo.itemId });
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
