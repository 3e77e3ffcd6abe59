import { useLingui } from '@lingui/react/macro';
import { type Item } from '@tidy/domain';
import { type ReactElement } from 'react';
import type { QueuedPhoto } from '@/data/photos';
import { Sheet, Text } from '@/ui';
import { photoName } from '../photo-words';
import { PhotoSlot, SlotGrid } from '../slots';
import { usePhotoActions } from '../use-photo-actions';
import { usePlacedPhotos } from '../use-placed-photos';

interface ReplaceSheetProps {
  item: Item;
  extra: QueuedPhoto;
  onClose: () => void;
}

export function ReplaceSheet({ item, extra, onClose }: ReplaceSheetProps): ReactElement {
  const { t } = useLingui();
  const { replace } = usePhotoActions();
  const photos = usePlacedPhotos(item);
  const placed = extra.phase ? photos[extra.phase] : [];

  function choose(photo: { id: string }): void {
    onClose();
    replace(photo, extra);
  }

  return (
    <Sheet title={t`Replace which photo?`} onClose={onClose}>
      <Text color="soft">{t`The one you choose is deleted, and the extra takes its place.`}</Text>
      <SlotGrid>
        {placed.map((photo) => {
          const name = photoName(photo, placed);
          return (
            <PhotoSlot
              key={photo.id}
              photo={photo}
              label={t`Replace ${name}`}
              onPress={() => choose(photo)}
            />
          );
        })}
      </SlotGrid>
    </Sheet>
  );
}
