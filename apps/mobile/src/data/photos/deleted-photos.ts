import type { Item, Photo } from '@tidy/domain';
import { useJourneyValue } from '../use-journey-value';
import { useQueuedPhotos } from './hooks';
import { itemPhotos } from './item-photos';

type DeletedPhoto = Pick<Photo, 'id' | 'itemId'>;

interface DeletedPhotos {
  /** Undo does not take a photo off this list, so check that it is still gone. */
  readonly photos: readonly DeletedPhoto[];
  readonly note: (photos: readonly DeletedPhoto[]) => void;
  readonly noteItems: (items: readonly Item[]) => void;
  readonly settle: (ids: readonly string[]) => void;
}

/**
 * Photos deleted on this device that may still be in a post. They are kept until that is settled,
 * because only the server knows of posts and it may be out of reach.
 */
export function useDeletedPhotos(): DeletedPhotos {
  const queued = useQueuedPhotos();
  const stored = useJourneyValue<readonly DeletedPhoto[]>('deleted-photos');

  function replace(ids: readonly string[], added: readonly DeletedPhoto[]): void {
    const kept = (stored.read() ?? []).filter(({ id }) => !ids.includes(id));
    try {
      stored.write([...kept, ...added.map(({ id, itemId }) => ({ id, itemId }))]);
    } catch (error) {
      // A full disk must not stop a deletion, which may be what frees it.
      console.warn(error);
    }
  }

  function note(photos: readonly DeletedPhoto[]): void {
    const ids = photos.map(({ id }) => id);
    if (ids.length > 0) replace(ids, photos);
  }

  return {
    photos: stored.value ?? [],
    note,
    noteItems: (items) => note(items.flatMap((item) => itemPhotos(item, queued))),
    settle: (ids) => replace(ids, []),
  };
}
