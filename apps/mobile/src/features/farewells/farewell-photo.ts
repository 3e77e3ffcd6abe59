import type { Farewell } from '@tidy/domain';
import type { ItemPhoto, QueuedPhoto } from '@/data/photos';

type FarewellPhoto = Pick<ItemPhoto, 'id' | 'width' | 'height' | 'placeholder' | 'state'>;

/**
 * A farewell's photo, whether queued or uploaded. There is none while only another device has it.
 */
export function farewellPhoto(
  { id, photo }: Farewell,
  queue: readonly QueuedPhoto[],
): FarewellPhoto | undefined {
  if (photo) return { ...photo, state: 'uploaded' };
  const queued = queue.find(({ farewellId }) => farewellId === id);
  if (!queued) return undefined;
  const unsent = queued.lastFailure ? 'failed' : 'pending';
  return { ...queued, placeholder: '', state: queued.sent ? 'uploaded' : unsent };
}
