import { MAX_PHOTOS_PER_PHASE, type Item, type Photo } from '@tidy/domain';
import { byTimeTaken, type QueuedPhoto } from './queue';

/** A photo is `extra` when photos from another device have taken all four of its item's slots. */
export type PhotoState = 'uploaded' | 'pending' | 'failed' | 'extra';

export interface ItemPhoto extends Photo {
  readonly state: PhotoState;
}

const MINUTE = 60_000;
const RETRY_DELAYS = [MINUTE, 4 * MINUTE, 16 * MINUTE];

/** When the next attempt is due, or null when it waits for Retry. */
export function nextAttemptAt({ failures, lastFailure }: QueuedPhoto): number | null {
  if (!lastFailure) return 0;
  const delay = RETRY_DELAYS[failures - 1];
  return delay === undefined ? null : lastFailure.at + delay;
}

/** An item's photos as the user sees them: each one once, wherever it is on its way. */
export function itemPhotos(
  item: Pick<Item, 'id' | 'photos'>,
  queue: readonly QueuedPhoto[],
): ItemPhoto[] {
  const queued = queue
    .flatMap((photo) => (photo.farewellId === undefined && photo.itemId === item.id ? [photo] : []))
    .sort((a, b) => (b.chosenAt ?? 0) - (a.chosenAt ?? 0));
  const photos = item.photos
    .filter(({ id }) => !queued.some((photo) => photo.id === id && photo.deletedAt))
    .map((photo): ItemPhoto => ({ ...photo, state: 'uploaded' }));

  function stateOf({ sent, phase, lastFailure }: QueuedPhoto): PhotoState {
    if (sent) return 'uploaded';
    const taken = photos.filter((photo) => photo.phase === phase).length;
    if (taken >= MAX_PHOTOS_PER_PHASE) return 'extra';
    return lastFailure ? 'failed' : 'pending';
  }

  for (const photo of queued) {
    const { id, itemId, phase, takenAt, width, height, deletedAt } = photo;
    if (deletedAt || photos.some((other) => other.id === id)) continue;
    const state = stateOf(photo);
    photos.push({ id, itemId, phase, takenAt, width, height, placeholder: '', state });
  }
  return photos.sort(byTimeTaken);
}
