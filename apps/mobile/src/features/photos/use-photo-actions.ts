import { t } from '@lingui/core/macro';
import { deletePhoto, type Edit } from '@tidy/domain';
import { useEditJourney } from '@/data/journey';
import { useDevicePhotos, type QueuedPhoto } from '@/data/photos';
import { notSavedMessage } from '@/features/journey';
import { shareImage } from '@/platform/sharing';
import { showToast } from '@/ui';

interface Identified {
  readonly id: string;
}

export interface PhotoActions {
  /** Deletes an uploaded or a queued photo, and offers Undo. */
  readonly remove: (photo: Identified, confirmation: string) => void;
  readonly retry: (photo: Identified) => void;
  readonly save: (photo: Identified) => void;
}

const restorePhoto = ({ id }: Identified): Edit[] => [
  { type: 'photo', id, set: { deleted: false } },
];

const orSaySo = (work: () => unknown): void =>
  void (async () => work())().catch(() => showToast(notSavedMessage()));

export function usePhotoActions(): PhotoActions {
  const { queue, album } = useDevicePhotos();
  const editJourney = useEditJourney();
  const queued = (id: string): QueuedPhoto | undefined =>
    queue.state.getState().find((each) => each.id === id);

  async function remove({ id }: Identified): Promise<void> {
    if (queued(id)) queue.update(id, () => ({ deletedAt: Date.now() }));
    else await editJourney(deletePhoto({ id }));
  }

  // A photo that was deleted while it uploaded has left the queue by now, and is a deleted entry.
  async function restore({ id }: Identified): Promise<void> {
    if (queued(id)) queue.update(id, () => ({ deletedAt: undefined }));
    else await editJourney(restorePhoto({ id }));
  }

  return {
    remove: (photo, confirmation) =>
      orSaySo(async () => {
        await remove(photo);
        showToast(confirmation, { label: t`Undo`, onPress: () => orSaySo(() => restore(photo)) });
      }),
    retry: ({ id }) =>
      orSaySo(() =>
        queue.update(id, () => ({ failures: 0, lastFailure: undefined, orphaned: false })),
      ),
    save: ({ id }) =>
      orSaySo(async () => shareImage({ uri: await album.find(id, 'full'), text: '' })),
  };
}
