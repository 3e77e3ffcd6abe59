import { useLingui } from '@lingui/react/macro';
import type { Size } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { largestWithin, Picture } from '@/features/photos';
import { Button, Column, FullWindow, Inline, size, space, Text, useHasLargeText } from '@/ui';
import { CoverBox } from './cover-box';
import { CoverButtons } from './cover-buttons';
import { newCover, type Cover } from './covers';
import { PhotoTile } from './photo-tile';
import type { OfferedPhoto } from './use-composition';

interface CoverEditorProps {
  photos: readonly OfferedPhoto[];
  onChange: (photoId: string, covers: readonly Cover[]) => void;
  onClose: () => void;
}

/** Fills the screen, so that nothing around the photo scrolls while a box is dragged. */
export function CoverEditor({ photos, onChange, onClose }: CoverEditorProps): ReactElement {
  const { t } = useLingui();
  const [photoId, setPhotoId] = useState<string>();
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  const title = t`Cover private details`;
  const large = useHasLargeText();
  return (
    <FullWindow title={title} onClose={onClose} style={styles.editor}>
      <Column style={styles.head}>
        <View style={styles.top}>
          <Text variant={large ? 'strong' : 'heading'} level={1} style={styles.grows}>
            {title}
          </Text>
          <Button label={t`Done`} onPress={onClose} />
        </View>
        {photos.length > 1 && (
          <Inline role="radiogroup" aria-label={t`Photo`} gap="sm" centered>
            {photos.map((each) => (
              <View key={each.id} style={styles.tile}>
                <PhotoTile
                  photo={each}
                  role="radio"
                  aria-checked={each === photo}
                  onPress={() => setPhotoId(each.id)}
                />
              </View>
            ))}
          </Inline>
        )}
      </Column>
      {photo && (
        <Workbench key={photo.id} photo={photo} onChange={(next) => onChange(photo.id, next)} />
      )}
    </FullWindow>
  );
}

interface WorkbenchProps {
  photo: OfferedPhoto;
  onChange: (covers: readonly Cover[]) => void;
}

function Workbench({ photo, onChange }: WorkbenchProps) {
  const { t } = useLingui();
  const { covers } = photo;
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [selected, setSelected] = useState(covers.length - 1);
  const stage = largestWithin(room, photo);

  const replace = (at: number, cover: Cover): void =>
    onChange(covers.map((each, index) => (index === at ? cover : each)));
  function add(): void {
    onChange([...covers, newCover(covers.length)]);
    setSelected(covers.length);
  }
  function remove(at: number): void {
    onChange(covers.filter((_, index) => index !== at));
    setSelected(Math.min(at, covers.length - 2));
  }

  return (
    <>
      <View
        testID="cover-room"
        style={styles.room}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        <View style={[styles.stage, stage]}>
          <Picture
            photo={photo}
            variant="full"
            label={photo.name}
            style={StyleSheet.absoluteFill}
          />
          {covers.map((cover, index) => (
            <CoverBox
              key={index}
              cover={cover}
              number={index + 1}
              stage={stage}
              selected={index === selected}
              onSelect={() => setSelected(index)}
              onChange={(next) => replace(index, next)}
              onRemove={() => remove(index)}
            />
          ))}
        </View>
      </View>
      <ScrollView style={styles.tools} contentContainerStyle={styles.toolList}>
        <CoverButtons cover={covers[selected]} onChange={(next) => replace(selected, next)} />
        <Inline gap="sm" centered>
          <Button variant="secondary" icon="plus" label={t`Add a box`} onPress={add} />
          <Button
            variant="secondary"
            icon="trash"
            label={t`Remove box`}
            disabled={!covers[selected]}
            onPress={() => remove(selected)}
          />
        </Inline>
        <Text variant="small" color="soft" centered>
          {t`Boxes go on the shared copy. Your photo stays as it is.`}
        </Text>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  editor: { overflow: 'hidden' },
  head: { gap: space.md, paddingTop: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grows: { flex: 1 },
  tile: { width: size.row },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: space.margin },
  // A right-to-left phone would mirror the boxes, but not the photo beneath them.
  stage: { direction: 'ltr', position: 'absolute', userSelect: 'none' },
  tools: { flexGrow: 0, maxHeight: '45%' },
  toolList: { gap: space.md, paddingHorizontal: space.sm, paddingBottom: space.margin },
});
