import { itemsOf, type Category, type Item } from '@tidy/domain';
import { itemPhotos, type ItemPhoto } from './item-photos';
import { byTimeTaken, type QueuedPhoto } from './queue';

export interface PhotoPair {
  readonly item: Item;
  readonly before: ItemPhoto;
  readonly after: ItemPhoto;
}

/** The first pair of the item that the user photographed most; among equals, the latest. */
export function findBestPair(
  category: Category,
  queue: readonly QueuedPhoto[],
): PhotoPair | undefined {
  const pairs = itemsOf(category).flatMap((item) => {
    const photos = itemPhotos(item, queue);
    const before = photos.find(({ phase }) => phase === 'before');
    const after = photos.find(({ phase }) => phase === 'after');
    return before && after ? [{ item, before, after, count: photos.length }] : [];
  });
  return pairs.sort((a, b) => b.count - a.count || byTimeTaken(b.after, a.after))[0];
}
