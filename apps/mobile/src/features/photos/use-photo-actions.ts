import { t } from '@lingui/core/macro';
import { deletePhoto, type Edit } from '@tidy/domain';
import { useEditJourney, useMay, useMayDelete } from '@/data/journeys';
import {
  fileName,
  readImage,
  useDevicePhotos,
  type ItemPhoto,
  type QueuedPhoto,
} from '@/data/photos';
import { notSavedMessage } from '@/features/journeys';
import { newId } from '@/platform/runtime/ids';
import { shareImage } from '@/platform/sharing/share-image';
import { showToast, undoAction } from '@/ui';

interface Identified {
  readonly id: string;
}

export interface PhotoActions {
  /** The owner may remove any photo, and a helper those that they added. */
  readonly mayRemove: (photo: ItemPhoto) => boolean;
  /** Deletes an uploaded or a queued photo, and offers Undo to whoever can bring it back. */
  readonly remove: (photo: Identified, confirmation: string) => void;
  /** Deletes a photo so that the extra takes its place, and offers Undo. */
  readonly replace: (photo: Identified, extra: QueuedPhoto) => void;
  readonly retry: (photo: Identified) => void;
  readonly save: (photo: Identified) => void;
}

const restorePhoto = ({ id }: Identified): Edit[] => [
  { type: 'photo', id, set: { deleted: false } },
];

const onlyOwnerRestores = (): string => t`Photo deleted. The journey’s owner can bring it back.`;

const orSaySo = (work: () => unknown): void =>
  void (async () => work())().catch(() => showToast(notSavedMessage()));

export function usePhotoActions(): PhotoActions {
  const { queue, photoUris, files } = useDevicePhotos();
  const editJourney = useEditJourney();
  const may = useMay();
  const mayDelete = useMayDelete();
  const queued = (id: string): QueuedPhoto | undefined =>
    queue.state.getState().find((each) => each.id === id);

  async function remove({ id }: Identified): Promise<void> {
    if (queued(id)) queue.update(id, () => ({ deletedAt: Date.now() }));
    else await editJourney(deletePhoto({ id }));
  }

  // A photo that was deleted during its upload has left the queue by now, and is a deleted record.
  async function restore({ id }: Identified): Promise<void> {
    if (queued(id)) queue.update(id, () => ({ deletedAt: undefined }));
    else if (may.deletePhotos) await editJourney(restorePhoto({ id }));
    else showToast(onlyOwnerRestores());
  }

  /** The extra may be on the server by now, so it comes back as a new photo. */
  async function undoReplace(photo: Identified, extra: QueuedPhoto): Promise<void> {
    const id = newId();
    for (const variant of ['full', 'thumbnail'] as const) {
      await files.write(fileName(id, variant), await readImage(files, extra.id, variant));
    }
    await remove(extra);
    await restore(photo).finally(() => queue.put({ ...extra, id, chosenAt: undefined }));
  }

  const offerUndo = (confirmation: string, undo: () => Promise<void>): void =>
    showToast(
      confirmation,
      undoAction(() => orSaySo(undo)),
    );

  return {
    mayRemove: (photo) => queued(photo.id) !== undefined || mayDelete(photo),
    remove: (photo, confirmation) =>
      orSaySo(async () => {
        await remove(photo);
        if (may.deletePhotos || queued(photo.id)) offerUndo(confirmation, () => restore(photo));
        else showToast(onlyOwnerRestores());
      }),
    replace: (photo, extra) =>
      orSaySo(async () => {
        // It goes ahead of the other waiting photos, so that it is the one to take the free slot.
        queue.update(extra.id, () => ({ chosenAt: Date.now() }));
        await remove(photo);
        offerUndo(t`Photo replaced`, () => undoReplace(photo, extra));
      }),
    retry: ({ id }) =>
      orSaySo(() =>
        queue.update(id, () => ({ failures: 0, lastFailure: undefined, orphaned: false })),
      ),
    save: ({ id }) =>
      orSaySo(async () =>
        shareImage({ uri: await photoUris.find(id, 'full'), fileName: 'photo.jpg', text: '' }),
      ),
  };
}
