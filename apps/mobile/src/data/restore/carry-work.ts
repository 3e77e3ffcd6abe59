import { type Journey } from '@tidy/domain';
import { carryOver } from '@tidy/domain/carry-over';
import type { Replica } from '@tidy/sync/device';
import type { DevicePhotos } from '../photos/device-photos';
import { fileName } from '../photos/image-files';
import { uploadedPhotos, type PlacedPhoto } from '../photos/places';
import type { QueuedPhoto } from '../photos/queue';

type Photos = Pick<DevicePhotos, 'files' | 'queue'>;

interface LostWork {
  readonly journey: Journey;
  readonly queuedPhotos: readonly QueuedPhoto[];
}

/**
 * Queues a photo for upload again, if this device has the full picture. With only a thumbnail, it
 * leaves that to another device.
 */
export async function sendAgain(
  { files, queue }: Photos,
  { id, itemId, phase, farewellId, takenAt, width, height }: PlacedPhoto,
): Promise<void> {
  if ((await files.uri(fileName(id, 'full'))) === null) return;
  const place = farewellId === undefined ? { itemId, phase } : { farewellId };
  queue.put({ id, ...place, takenAt, width, height, failures: 0 });
}

/**
 * Queues a lost journey's records and photos in another, which must have its files already.
 * Gives the id that each item has there. Safe to repeat after a crash.
 */
export async function carryWork(
  { journey, queuedPhotos }: LostWork,
  photos: Photos,
  replica: Replica,
): Promise<ReadonlyMap<string, string>> {
  const present = replica.snapshot().journey;
  if (!present) throw new Error('The journey that takes the work is not on this device.');
  const { edits, itemIds, lostTexts } = carryOver(journey, present);
  await replica.edit(edits);
  await replica.keepFailedChanges(
    lostTexts.map((lost) => {
      // A repeated recovery gives the same id, and so offers each text once.
      const id = `${journey.id} ${lost.recordId} ${lost.field}`;
      return { ...lost, id, reason: 'overwritten', message: null };
    }),
  );
  const deleted = queuedPhotos.flatMap(({ id, deletedAt }) => (deletedAt ? [id] : []));
  for (const photo of [...uploadedPhotos(journey), ...queuedPhotos]) {
    if (deleted.includes(photo.id)) continue;
    const moved =
      photo.farewellId === undefined
        ? { ...photo, itemId: itemIds.get(photo.itemId) ?? photo.itemId }
        : photo;
    await sendAgain(photos, moved);
  }
  return itemIds;
}
