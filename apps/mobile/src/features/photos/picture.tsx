import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { usePhotoUri, type PhotoVariant } from '@/data/photos';
import { Icon, radius, space, themedStyles } from '@/ui';

export interface PictureProps {
  photo: { id: string; placeholder: string; width: number; height: number };
  /** Lists take the thumbnail. A full picture shows its thumbnail until it is there. */
  variant?: PhotoVariant;
  fit?: 'cover' | 'contain';
  /** Leave out when the control around the picture has the name. */
  label?: string;
  /** Gives the picture its size, which it keeps while it loads. */
  style?: StyleProp<ViewStyle>;
}

function blurOf(placeholder: string): string | undefined {
  if (placeholder === '') return undefined;
  return thumbHashToDataURL(Array.from(atob(placeholder), (byte) => byte.charCodeAt(0)));
}

export function Picture(props: PictureProps): ReactElement {
  const { photo, variant = 'thumbnail', fit = 'cover', label, style } = props;
  const styles = useStyles();
  const small = usePhotoUri(photo.id, 'thumbnail');
  const wanted = usePhotoUri(photo.id, variant);
  const blur = useMemo(() => blurOf(photo.placeholder), [photo.placeholder]);
  // The blur has only roughly the photo's shape, and would show around one that is not cropped.
  const ground = fit === 'cover' || !small.uri ? blur : undefined;
  // Each layer stays beneath the next, so nothing blinks while a sharper one is decoded.
  const layers = new Set([ground, small.uri, wanted.uri].filter((uri) => uri !== undefined));

  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : {})}
      style={[styles.frame, fit === 'cover' && styles.ground, style]}
    >
      {[...layers].map((uri) => (
        <Image
          key={uri}
          aria-hidden
          source={{ uri }}
          resizeMode={fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ))}
      {!small.uri && wanted.state === 'unavailable' && (
        <View style={styles.mark}>
          <Icon name="cloud-off" color="soft" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  ground: { backgroundColor: colors.sunken },
  mark: { padding: space.sm, borderRadius: radius.round, backgroundColor: colors.card },
}));
