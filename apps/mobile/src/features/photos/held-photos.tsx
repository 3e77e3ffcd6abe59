import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { findItem, type Item, type Journey } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJourney, useMay } from '@/data/journeys';
import {
  itemPhotos,
  nextAttemptAt,
  photosAt,
  useQueuedPhotos,
  type QueuedPhoto,
} from '@/data/photos';
import { itemTitle } from '@/features/journeys';
import { Button, Notice, radius, size } from '@/ui';
import { ReplaceSheet } from './adding/replace-sheet';
import { explainFailure } from './photo-words';
import { Picture } from './picture';
import { usePhotoActions } from './use-photo-actions';

type Hold = 'extra' | 'failed' | 'homeless';

const itemOf = (journey: Journey, { itemId }: QueuedPhoto): Item | undefined =>
  itemId === undefined ? undefined : findItem(journey, itemId)?.item;

function holdOf(photo: QueuedPhoto, journey: Journey, queue: readonly QueuedPhoto[]): Hold | null {
  if (photo.deletedAt || photo.sent) return null;
  if (!photosAt(journey, photo)) return photo.orphaned || photo.lastFailure ? 'homeless' : null;
  const item = itemOf(journey, photo);
  if (!item) return photo.lastFailure ? 'failed' : null;
  const state = itemPhotos(item, queue).find(({ id }) => id === photo.id)?.state;
  return state === 'extra' || state === 'failed' ? state : null;
}

/** Photos that the server does not have: those of one item or farewell, or all that wait for the user. */
export function HeldPhotos(of: { itemId?: string; farewellId?: string }): ReactElement {
  const only = of.itemId ?? of.farewellId;
  const journey = useJourney();
  const queue = useQueuedPhotos();
  const held = (...holds: (Hold | null)[]) =>
    queue.filter(
      (photo) =>
        (only === undefined || (photo.itemId ?? photo.farewellId) === only) &&
        holds.includes(holdOf(photo, journey, queue)),
    );
  const failed = held('failed').filter(
    (photo) => only !== undefined || nextAttemptAt(photo) === null,
  );
  return (
    <>
      <FailedPhotos photos={failed} />
      {held('extra', 'homeless').map((photo) => (
        <UnplacedPhoto key={photo.id} photo={photo} item={itemOf(journey, photo)} />
      ))}
    </>
  );
}

/** One notice for all, since they nearly always share their cause. */
function FailedPhotos({ photos }: { photos: readonly QueuedPhoto[] }) {
  const { t } = useLingui();
  const { retry } = usePhotoActions();
  const [first] = photos;
  if (!first) return null;
  const title = plural(photos.length, {
    one: '# photo did not upload',
    other: '# photos did not upload',
  });
  return (
    <Notice tone="late" title={title} body={explainFailure(first)}>
      <Button
        variant="secondary"
        icon="refresh-cw"
        label={t`Retry`}
        onPress={() => photos.forEach(retry)}
      />
    </Notice>
  );
}

/** A photo that found no free slot in its item, or whose item is gone. */
function UnplacedPhoto({ photo, item }: { photo: QueuedPhoto; item?: Item }) {
  const { t } = useLingui();
  const { remove, retry, save } = usePhotoActions();
  const [replacing, setReplacing] = useState(false);
  const may = useMay();
  const name = item && itemTitle(item);
  const gone = photo.lastFailure?.code === 'erased' || photo.lastFailure?.code === 'not_found';
  const words = name
    ? {
        title: t`No place left for a photo of ${name}`,
        body: t`Other photos took its places first. This one is only on this device.`,
      }
    : { title: t`This photo’s item was deleted`, body: t`The photo is only on this device.` };

  return (
    <Notice tone="late" {...words}>
      <View style={styles.ownLine}>
        <Picture
          photo={{ ...photo, placeholder: '' }}
          label={t`The photo`}
          style={styles.picture}
        />
      </View>
      {item && may.deletePhotos && (
        <Button variant="secondary" label={t`Replace`} onPress={() => setReplacing(true)} />
      )}
      {!item && !gone && may.arrange && (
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

const styles = StyleSheet.create({
  ownLine: { width: '100%' },
  picture: { width: size.avatar.large, height: size.avatar.large, borderRadius: radius.control },
});
