import { useLingui } from '@lingui/react/macro';
import { findItem, type Item, type Journey } from '@tidy/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJourney } from '@/data/journey';
import {
  itemPhotos,
  nextAttemptAt,
  useDevicePhotos,
  useItemPhotos,
  useQueuedPhotos,
  type QueuedPhoto,
} from '@/data/photos';
import { itemTitle } from '@/features/journey';
import { Button, Notice, radius, Sheet, size, Text } from '@/ui';
import { explainFailure, photoName } from './photo-words';
import { Picture } from './picture';
import { PhotoSlot, SlotGrid } from './slots';
import { usePhotoActions } from './use-photo-actions';

type Hold = 'extra' | 'failed' | 'homeless';

function holdOf(photo: QueuedPhoto, journey: Journey, queue: readonly QueuedPhoto[]): Hold | null {
  if (photo.deletedAt || photo.sent) return null;
  const item = findItem(journey, photo.itemId)?.item;
  if (!item) return photo.orphaned || photo.lastFailure ? 'homeless' : null;
  const state = itemPhotos(item, queue).find(({ id }) => id === photo.id)?.state;
  return state === 'extra' || state === 'failed' ? state : null;
}

/** Photos that the server does not have: those of one item, or all that wait for the user. */
export function HeldPhotos({ itemId }: { itemId?: string }): ReactNode {
  const journey = useJourney();
  const queue = useQueuedPhotos();
  return queue.map((photo) => {
    const hold = holdOf(photo, journey, queue);
    const mendsItself = hold === 'failed' && nextAttemptAt(photo) !== null;
    if (!hold || (itemId === undefined ? mendsItself : photo.itemId !== itemId)) return null;
    const item = findItem(journey, photo.itemId)?.item;
    return <HeldPhoto key={photo.id} photo={photo} hold={hold} item={item} />;
  });
}

function HeldPhoto({ photo, hold, item }: { photo: QueuedPhoto; hold: Hold; item?: Item }) {
  const { t } = useLingui();
  const { remove, retry, save } = usePhotoActions();
  const [replacing, setReplacing] = useState(false);
  const name = item && itemTitle(item);
  const gone = photo.lastFailure?.code === 'erased' || photo.lastFailure?.code === 'not_found';
  const words = {
    extra: {
      title: t`No place left for a photo of ${name}`,
      body: t`Other photos took its places first. This one is only on this device.`,
    },
    failed: { title: t`A photo of ${name} did not upload`, body: explainFailure(photo) },
    homeless: {
      title: t`This photo’s item was deleted`,
      body: t`The photo is only on this device.`,
    },
  }[hold];

  return (
    <Notice tone="late" {...words}>
      <View style={styles.ownLine}>
        <Picture
          photo={{ ...photo, placeholder: '' }}
          label={t`The photo`}
          style={styles.picture}
        />
      </View>
      {hold === 'extra' && (
        <Button variant="secondary" label={t`Replace`} onPress={() => setReplacing(true)} />
      )}
      {hold === 'failed' && (
        <Button variant="secondary" label={t`Retry`} onPress={() => retry(photo)} />
      )}
      {hold === 'homeless' && !gone && (
        <Button variant="secondary" label={t`Bring the item back`} onPress={() => retry(photo)} />
      )}
      <Button variant="secondary" label={t`Save`} onPress={() => save(photo)} />
      <Button
        variant="quiet"
        label={t`Discard`}
        onPress={() => remove(photo, t`Photo discarded`)}
      />
      {replacing && item && (
        <ReplaceSheet item={item} extra={photo} onClose={() => setReplacing(false)} />
      )}
    </Notice>
  );
}

interface ReplaceSheetProps {
  item: Item;
  extra: QueuedPhoto;
  onClose: () => void;
}

function ReplaceSheet({ item, extra, onClose }: ReplaceSheetProps): ReactElement {
  const { t } = useLingui();
  const { queue } = useDevicePhotos();
  const { remove } = usePhotoActions();
  const placed = useItemPhotos(item).filter(
    ({ phase, state }) => phase === extra.phase && state !== 'extra',
  );

  function replace(photo: { id: string }): void {
    onClose();
    // Ahead of the other extras, so that this one takes the free place.
    queue.update(extra.id, () => ({ chosenAt: Date.now() }));
    remove(photo, t`Photo replaced`);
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
              onPress={() => replace(photo)}
            />
          );
        })}
      </SlotGrid>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: '100%' },
  picture: { width: size.avatar.large, height: size.avatar.large, borderRadius: radius.control },
});
