import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { phaseName, Tag } from '@/features/photos';
import { photoRows, type OutgoingPhoto } from '@/features/posts';
import { capturedBytes } from '@/platform/images/captured-bytes';
import { CombinedImage } from '@/platform/images/combined-image';
import type {
  CombinedImageHandle,
  CombinedImageProps,
} from '@/platform/images/combined-image-scene';
import { radius, size, space, Stack, stroke, Text } from '@/ui';
import { layOutCopy } from './image-layout';
import type { OfferedPhoto } from './use-composition';

/** Each previewed photo's drawing, by its id. */
export type Copies = Map<string, CombinedImageHandle>;

interface CommunityPreviewProps extends Pick<CombinedImageProps, 'uris'> {
  photos: readonly OfferedPhoto[];
  copies: Copies;
}

/** The photos whole, as members can open them. A covered one is posted from this very drawing. */
export function CommunityPreview({ photos, uris, copies }: CommunityPreviewProps): ReactElement {
  const { t } = useLingui();
  const [room, setRoom] = useState(size.photoGuide);
  const width = Math.max(1, (room - stroke.focus) / 2);
  return (
    <Stack gap="sm" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {photos.length > 0 && (
        <View accessible role="img" aria-label={t`The photos to be posted`} style={styles.grid}>
          {photoRows(photos)
            .flat()
            .map((photo) => (
              <View key={photo.id} style={styles.photo}>
                <CombinedImage
                  ref={(copy) => {
                    if (copy) copies.set(photo.id, copy);
                    else copies.delete(photo.id);
                  }}
                  scene={layOutCopy(photo)}
                  uris={uris}
                  width={Math.floor(width)}
                />
                <Tag label={phaseName(photo.phase)} style={styles.tag} />
              </View>
            ))}
        </View>
      )}
      <Text variant="small" color="soft" centered>
        {t`Only the photos you choose and your words are posted, with your name and the category. Your notes stay private.`}
      </Text>
    </Stack>
  );
}

/** The server's own file has no covers, and a photo that is still pending has no file there. */
const needsCopy = ({ covers, state }: OfferedPhoto): boolean =>
  covers.length > 0 || state !== 'uploaded';

export function outgoingPhoto(photo: OfferedPhoto, copies: Copies): OutgoingPhoto {
  const { id, phase, covers } = photo;
  if (!needsCopy(photo)) return { id, phase };
  async function jpeg() {
    const copy = copies.get(id);
    if (!copy) throw new Error('The photo has not been drawn.');
    return capturedBytes(await copy.capture());
  }
  return { id, phase, copyOf: id, look: covers, jpeg };
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: stroke.focus,
  },
  photo: { borderRadius: radius.control, overflow: 'hidden' },
  tag: { top: space.sm, start: space.sm },
});
