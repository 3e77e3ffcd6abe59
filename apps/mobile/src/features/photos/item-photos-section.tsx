import { useLingui } from '@lingui/react/macro';
import { PHOTO_PHASES, type Item, type PhotoPhase } from '@tidy/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useDeletedPhotos } from '@/data/photos';
import type { ChosenImage } from '@/platform/images/chosen-image';
import { onStrayImages } from '@/platform/images/image-drop';
import { Button, Menu } from '@/ui';
import { AddSheet } from './adding/add-sheet';
import { useAdditions } from './adding/use-additions';
import { HeldPhotos } from './held-photos';
import { PhasePhotos } from './phase-photos';
import { phaseName } from './photo-words';
import { PostedPhotoOffer } from './posted-photo-offer';
import { usePlacedPhotos } from './use-placed-photos';
import { Comparison } from './viewing/comparison';
import { Viewer } from './viewing/viewer';

type Overlay =
  | { is: 'source'; phase: PhotoPhase }
  | { is: 'phase'; images: readonly ChosenImage[] }
  | { is: 'viewer'; id: string }
  | { is: 'comparison' };

/** An item's before and after slots, with all that opens from them. */
export function ItemPhotosSection({
  item,
  readOnly,
}: {
  item: Item;
  readOnly: boolean;
}): ReactElement {
  const { t } = useLingui();
  const photos = usePlacedPhotos(item);
  const all = [...photos.before, ...photos.after];
  const { additions, add, dismiss } = useAdditions(item.id);
  const [overlay, setOverlay] = useState<Overlay>();
  const deleted = useDeletedPhotos();
  const gone = deleted.photos
    .filter(({ id, itemId }) => itemId === item.id && !all.some((photo) => photo.id === id))
    .map(({ id }) => id);
  const close = () => setOverlay(undefined);
  const view = ({ id }: { id: string }) => setOverlay({ is: 'viewer', id });

  const paired = photos.before.length > 0 && photos.after.length > 0;
  const viewed = overlay?.is === 'viewer' && all.find(({ id }) => id === overlay.id);

  const takeStray = useEffectEvent((images: readonly ChosenImage[]) => {
    if (overlay?.is !== 'source') return setOverlay({ is: 'phase', images });
    close();
    add(overlay.phase, images);
  });
  const listening = useIsFocused() && !readOnly;
  useEffect(
    () => (listening ? onStrayImages((images) => takeStray(images)) : undefined),
    [listening],
  );

  return (
    <>
      {gone.length > 0 && <PostedPhotoOffer photoIds={gone} />}
      {PHOTO_PHASES.filter((phase) => !readOnly || photos[phase].length > 0).map((phase) => (
        <PhasePhotos
          key={phase}
          phase={phase}
          photos={photos[phase]}
          additions={additions.filter((each) => each.phase === phase)}
          readOnly={readOnly}
          add={add}
          dismiss={dismiss}
          onAdd={() => setOverlay({ is: 'source', phase })}
          onOpen={view}
        />
      ))}
      <HeldPhotos itemId={item.id} />
      {paired && (
        <Button
          variant="secondary"
          icon="chevrons-left-right"
          label={t`Compare before and after`}
          onPress={() => setOverlay({ is: 'comparison' })}
        />
      )}

      {overlay?.is === 'source' && (
        <AddSheet
          phase={overlay.phase}
          photos={photos}
          onImages={(images) => add(overlay.phase, images)}
          onClose={close}
        />
      )}
      {overlay?.is === 'phase' && (
        <Menu
          title={t`Before or after?`}
          onClose={close}
          actions={PHOTO_PHASES.map((phase) => ({
            label: phaseName(phase),
            icon: 'images',
            onPress: () => add(phase, overlay.images),
          }))}
        />
      )}
      {viewed && (
        <Viewer
          photo={viewed}
          photos={all}
          readOnly={readOnly}
          onShow={view}
          onDeleted={({ id }) => deleted.note([{ id, itemId: item.id }])}
          onClose={close}
        />
      )}
      {overlay?.is === 'comparison' && paired && <Comparison photos={photos} onClose={close} />}
    </>
  );
}
