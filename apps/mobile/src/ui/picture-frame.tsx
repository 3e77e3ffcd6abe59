import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { Icon } from './icon';
import { radius, space, themedStyles } from './theme';

export interface FrameProps {
  fit?: 'cover' | 'contain';
  /** Leave out when the control around the picture has the name. */
  label?: string;
  /** Gives the picture its size, which it keeps while it loads. */
  style?: StyleProp<ViewStyle>;
}

interface PictureFrameProps extends FrameProps {
  placeholder: string;
  thumbnail: string | undefined;
  wanted: string | undefined;
  /** The wanted file is not on the device, and could not be fetched. */
  unavailable: boolean;
}

function blurOf(placeholder: string): string | undefined {
  if (placeholder === '') return undefined;
  return thumbHashToDataURL(Array.from(atob(placeholder), (byte) => byte.charCodeAt(0)));
}

/** Not in this folder's index, which is part of the web's first load. */
export function PictureFrame(props: PictureFrameProps): ReactElement {
  const { placeholder, thumbnail, wanted, unavailable, fit = 'cover', label, style } = props;
  const styles = useStyles();
  const blur = useMemo(() => blurOf(placeholder), [placeholder]);
  // The blur has only roughly the photo's shape, and would show around one that is not cropped.
  const ground = fit === 'cover' || !thumbnail ? blur : undefined;
  // Each layer stays beneath the next, so nothing blinks while a sharper one is decoded.
  const layers = new Set([ground, thumbnail, wanted].filter((uri) => uri !== undefined));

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
      {!thumbnail && unavailable && (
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
