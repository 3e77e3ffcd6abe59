import type { Item, PhotoPhase } from '@tidy/domain';
import { useItemPhotos, type ItemPhoto } from '@/data/photos';

/** An item's photos in their before and after slots, which leaves out the extras. */
export function usePlacedPhotos(item: Item): Record<PhotoPhase, ItemPhoto[]> {
  const placed = useItemPhotos(item).filter(({ state }) => state !== 'extra');
  return {
    before: placed.filter(({ phase }) => phase === 'before'),
    after: placed.filter(({ phase }) => phase === 'after'),
  };
}
