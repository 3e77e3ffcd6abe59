import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri, type ItemPhoto } from '@/data/photos';
import { Button, IconButton, Inline, size, space, Text } from '@/ui';
import { FullScreen } from './full-screen';
import { photoName, stateName } from './photo-words';
import { Picture } from './picture';
import { usePhotoActions } from './use-photo-actions';

interface ViewerProps {
  photo: ItemPhoto;
  photos: readonly ItemPhoto[];
  readOnly: boolean;
  onShow: (photo: ItemPhoto) => void;
  onClose: () => void;
}

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function Viewer({ photo, photos, readOnly, onShow, onClose }: ViewerProps): ReactElement {
  const { t } = useLingui();
  const { remove, save } = usePhotoActions();
  const swipeStart = useRef(0);
  const title = photoName(photo, photos);
  const number = photos.indexOf(photo) + 1;
  const count = photos.length;
  const onlySmall = usePhotoUri(photo.id, 'full').state === 'unavailable';
  const note = onlySmall ? t`The full photo needs a connection.` : stateName(photo);

  // Going round keeps both buttons enabled, so neither loses the focus.
  function step(by = 0): void {
    const next = photos[(number - 1 + by + count) % count];
    if (next) onShow(next);
  }

  function swipeTo(x: number): void {
    const distance = swipeStart.current - x;
    if (Math.abs(distance) > size.touch) step(Math.sign(distance));
  }

  function deleteShown(): void {
    // The toast with Undo lies beneath the viewer.
    onClose();
    remove(photo, t`Photo deleted`);
  }

  return (
    <FullScreen
      title={title}
      onClose={onClose}
      onKeyDown={({ nativeEvent }) => step(KEY_STEPS[nativeEvent.key])}
      trailing={
        !readOnly && <IconButton label={t`Delete photo`} icon="trash" onPress={deleteShown} />
      }
    >
      <View
        style={styles.fill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => void (swipeStart.current = nativeEvent.pageX)}
        onResponderRelease={({ nativeEvent }) => swipeTo(nativeEvent.pageX)}
      >
        <Picture photo={photo} variant="full" fit="contain" label={title} style={styles.fill} />
      </View>
      <View style={styles.foot}>
        {note !== undefined && (
          <Text variant="small" color="soft" centered>
            {note}
          </Text>
        )}
        {photo.state === 'failed' && (
          <Button variant="quiet" label={t`Save a copy`} onPress={() => save(photo)} />
        )}
        {count > 1 && (
          <Inline centered>
            <IconButton label={t`Previous photo`} icon="chevron-left" onPress={() => step(-1)} />
            <Text variant="small" color="soft">{t`${number} of ${count}`}</Text>
            <IconButton label={t`Next photo`} icon="chevron-right" onPress={() => step(1)} />
          </Inline>
        )}
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, foot: { padding: space.md } });
