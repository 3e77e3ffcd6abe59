import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ItemPhoto } from '@/data/photos';
import { Button, IconButton, Text } from '@/ui';
import { photoName, stateName } from '../photo-words';
import { Picture } from '../picture';
import { usePhotoActions } from '../use-photo-actions';
import { usePhotoUri } from '../use-photo-uri';
import { PhotoPager } from './photo-pager';

interface ViewerProps {
  photo: ItemPhoto;
  photos: readonly ItemPhoto[];
  readOnly: boolean;
  onShow: (photo: ItemPhoto) => void;
  onDeleted: (photo: ItemPhoto) => void;
  onClose: () => void;
}

export function Viewer(props: ViewerProps): ReactElement {
  const { photo, photos, readOnly, onShow, onDeleted, onClose } = props;
  const { t } = useLingui();
  const { mayRemove, remove, save } = usePhotoActions();
  const title = photoName(photo, photos);
  const onlySmall = usePhotoUri(photo.id, 'full').state === 'unavailable';
  const note = onlySmall ? t`The full photo needs a connection.` : stateName(photo);

  function deleteShown(): void {
    // The toast with Undo lies beneath the viewer.
    onClose();
    remove(photo, t`Photo deleted`);
    onDeleted(photo);
  }

  return (
    <PhotoPager
      title={title}
      photo={photo}
      photos={photos}
      onShow={onShow}
      onClose={onClose}
      trailing={
        // A photo that has not been sent can be withdrawn even by someone who may no longer add any.
        (!readOnly || photo.state !== 'uploaded') &&
        mayRemove(photo) && (
          <IconButton label={t`Delete photo`} icon="trash" onPress={deleteShown} />
        )
      }
      notes={
        <>
          {note !== undefined && (
            <Text variant="small" color="soft" centered>
              {note}
            </Text>
          )}
          {photo.state === 'failed' && (
            <Button variant="quiet" label={t`Save a copy`} onPress={() => save(photo)} />
          )}
        </>
      }
    >
      <Picture photo={photo} variant="full" fit="contain" label={title} style={styles.fill} />
    </PhotoPager>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
