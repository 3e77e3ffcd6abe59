import { useLingui } from '@lingui/react/macro';
import type { Farewell } from '@tidy/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useQueuedPhotos } from '@/data/photos';
import { Picture, stateName, Tag } from '@/features/photos';
import { Icon, radius, size, space, Text, themedStyles } from '@/ui';
import { farewellPhoto } from './farewell-photo';

interface FarewellPictureProps {
  farewell: Farewell;
  /** Uncropped and sharp, in place of a square thumbnail. */
  whole?: boolean;
}

export function FarewellPicture({ farewell, whole = false }: FarewellPictureProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const photo = farewellPhoto(farewell, useQueuedPhotos());
  if (!photo) {
    return (
      <View style={[styles.missing, whole ? styles.strip : styles.square]}>
        <Icon name="image" color="soft" size="large" />
        {whole && (
          <Text variant="small" color="soft" centered>
            {t`The photo has not arrived from the device that took it.`}
          </Text>
        )}
      </View>
    );
  }
  const state = stateName(photo);
  return (
    <View style={whole && [styles.whole, fitted(photo)]}>
      <Picture
        photo={photo}
        variant={whole ? 'full' : 'thumbnail'}
        label={whole ? t`The photo` : undefined}
        style={[styles.square, whole && { aspectRatio: photo.width / photo.height }]}
      />
      {state !== undefined && (
        <Tag label={state} color={photo.state === 'failed' ? 'late' : 'soft'} style={styles.tag} />
      )}
    </View>
  );
}

/** Keeps a tall photo low enough for its line to show beneath it. */
const fitted = ({ width, height }: { width: number; height: number }) => ({
  maxWidth: (size.farewellPhoto * width) / height,
});

const useStyles = themedStyles((colors) => ({
  square: { width: '100%', aspectRatio: 1, borderRadius: radius.control },
  whole: { width: '100%', alignSelf: 'center' },
  strip: { padding: space.xxl, borderRadius: radius.control },
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: colors.sunken,
  },
  tag: { bottom: space.xs, start: space.xs },
}));
