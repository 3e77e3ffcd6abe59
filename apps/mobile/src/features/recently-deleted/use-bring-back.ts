import { t } from '@lingui/core/macro';
import {
  findItem,
  MAX_PHOTOS_PER_PHASE,
  undoDeletion,
  type Deletion,
  type RecordOf,
} from '@tidy/domain';
import { useReadJourney } from '@/data/journeys';
import { itemPhotos, useDevicePhotos } from '@/data/photos';
import { notSavedMessage, useChange } from '@/features/journeys';
import { showToast } from '@/ui';

export function useBringBack(): (deletion: Deletion, name: string) => void {
  const change = useChange();
  const read = useReadJourney();
  const { queue } = useDevicePhotos();

  function hasRoom({ fields: { itemId, phase } }: RecordOf<'photo'>): boolean {
    const { journey } = read();
    const item = journey && findItem(journey, itemId)?.item;
    const photos = item ? itemPhotos(item, queue.state.getState()) : [];
    return photos.filter((photo) => photo.phase === phase).length < MAX_PHOTOS_PER_PHASE;
  }

  return (deletion, name) => {
    const { record } = deletion;
    const confirmation = t`Brought back: ${name}`;
    if (record.type === 'photo' && !hasRoom(record)) {
      return showToast(t`Its item has no place left. Delete another photo there first.`);
    }
    const unsent = queue.state.getState().some(({ id }) => id === record.id);
    if (!unsent) return void change(undoDeletion(deletion), confirmation);
    try {
      queue.update(record.id, () => ({ deletedAt: undefined, orphaned: false }));
      showToast(confirmation);
    } catch {
      showToast(notSavedMessage());
    }
  };
}
