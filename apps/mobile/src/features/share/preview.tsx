import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CombinedImage } from '@/platform/images/combined-image';
import type { CombinedImageProps } from '@/platform/images/combined-image-scene';
import { Icon, radius, size, space, stroke, Text, themedStyles } from '@/ui';
import { layOutImage, type Composition } from './image-layout';

interface PreviewProps extends Pick<CombinedImageProps, 'uris' | 'ref'> {
  composition: Composition;
}

export function Preview({ composition, ...image }: PreviewProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return composition.photos.length > 0 ? (
    <ScenePreview scene={layOutImage(composition)} label={t`The image to be shared`} {...image} />
  ) : (
    <View style={styles.blank}>
      <Icon name="image" color="soft" size="large" />
      <Text color="soft" centered>{t`Choose a photo, and your image appears here.`}</Text>
    </View>
  );
}

interface ScenePreviewProps extends Omit<CombinedImageProps, 'width'> {
  label: string;
}

export function ScenePreview({ scene, label, ...image }: ScenePreviewProps): ReactElement {
  const styles = useStyles();
  const [room, setRoom] = useState(size.photoGuide);
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width - 2 * stroke.hairline)}>
      <View accessible role="img" aria-label={label} style={styles.edge}>
        <CombinedImage
          scene={scene}
          width={Math.max(1, Math.min(room, (size.dialog * scene.width) / scene.height))}
          {...image}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  edge: { alignSelf: 'center', borderWidth: stroke.hairline, borderColor: colors.line },
  blank: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
}));
