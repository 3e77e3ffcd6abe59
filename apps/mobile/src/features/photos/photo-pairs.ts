import { itemsOf, type Category, type Item } from '@tidy/domain';
import { byTimeTaken, itemPhotos, type ItemPhoto, type QueuedPhoto } from '@/data/photos';

interface PhotoPair {
  readonly item: Item;
  readonly before: ItemPhoto;
  readonly after: ItemPhoto;
  /** Of all the item's photos. */
  readonly count: number;
}

/** The first before and after photo of each item that has both. */
export function photoPairs(category: Category, queue: readonly QueuedPhoto[]): PhotoPair[] {
  return itemsOf(category).flatMap((item) => {
    const photos = itemPhotos(item, queue);
    const before = photos.find(({ phase }) => phase === 'before');
    const after = photos.find(({ phase }) => phase === 'after');
    return before && after ? [{ item, before, after, count: photos.length }] : [];
  });
}

/** The pair of the item with the most photos. Among equals, the latest. */
export function bestOf(pairs: readonly PhotoPair[]): PhotoPair | undefined {
  return [...pairs].sort((a, b) => b.count - a.count || byTimeTaken(b.after, a.after))[0];
}
