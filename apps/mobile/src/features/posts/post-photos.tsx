import { t } from '@lingui/core/macro';
import type { Post } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServerPicture } from '@/features/community';
import { numberedName, phaseName, PhotoPager, Tag } from '@/features/photos';
import { radius, space, stroke, Touchable } from '@/ui';
import { photoRows } from './photo-rows';

type PostPhoto = Post['photos'][number];

function nameOf(photo: PostPhoto, photos: readonly PostPhoto[]): string {
  const number = photos.filter(({ phase }) => phase === photo.phase).indexOf(photo) + 1;
  return photo.phase === null ? t`Photo ${number}` : numberedName(photo.phase, number);
}

/** Near the first photo's own shape, but never a sliver nor taller than a screen. */
function rowShape(row: readonly PostPhoto[]): number {
  const shape = row.length * (row[0] ? row[0].width / row[0].height : 1);
  return Math.min(Math.max(shape, 1), 2);
}

export function PostPhotos({ photos }: { photos: readonly PostPhoto[] }): ReactElement {
  const [viewed, setViewed] = useState<{ photo: PostPhoto; among: readonly PostPhoto[] }>();
  const rows = photoRows(photos);
  return (
    <View style={styles.grid}>
      {rows.map((row, line) => (
        <View key={line} style={[styles.row, { aspectRatio: rowShape(row) }]}>
          {row.map((photo) => (
            <Touchable
              key={photo.id}
              aria-label={nameOf(photo, photos)}
              onPress={() => setViewed({ photo, among: rows.flat() })}
              style={styles.fill}
            >
              <ServerPicture
                photo={photo}
                variant={row.length === 1 ? 'full' : 'thumbnail'}
                style={styles.fill}
              />
              {photo.phase && <Tag label={phaseName(photo.phase)} style={styles.tag} />}
            </Touchable>
          ))}
        </View>
      ))}
      {viewed && (
        <PhotoPager
          title={nameOf(viewed.photo, viewed.among)}
          photo={viewed.photo}
          photos={viewed.among}
          onShow={(photo) => setViewed({ ...viewed, photo })}
          onClose={() => setViewed(undefined)}
        >
          <ServerPicture
            photo={viewed.photo}
            variant="full"
            fit="contain"
            label={nameOf(viewed.photo, viewed.among)}
            style={styles.fill}
          />
        </PhotoPager>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: stroke.focus, borderRadius: radius.control, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: stroke.focus, width: '100%' },
  fill: { flex: 1 },
  tag: { top: space.sm, start: space.sm },
});
