import { useMemo, type ReactElement, type ReactNode } from 'react';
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
export function PictureFrame({ thumbnail, wanted, ...frame }: PictureFrameProps): ReactElement {
  // Each layer stays beneath the next, so nothing blinks while a sharper one is decoded.
  const layers = new Set([thumbnail, wanted].filter((uri) => uri !== undefined));
  return (
    <Frame filled={thumbnail !== undefined} {...frame}>
      {[...layers].map((uri) => (
        <Layer key={uri} uri={uri} fit={frame.fit} />
      ))}
    </Frame>
  );
}

interface LayersProps extends Omit<PictureFrameProps, 'thumbnail' | 'wanted'> {
  /** Whether the children show the picture yet. */
  filled: boolean;
  children: ReactNode;
}

/** The room that a picture takes, with its blur beneath it. */
export function Frame(props: LayersProps): ReactElement {
  const { placeholder, filled, unavailable, fit = 'cover', label, style, children } = props;
  const styles = useStyles();
  const blur = useMemo(() => blurOf(placeholder), [placeholder]);
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : {})}
      style={[styles.frame, fit === 'cover' && styles.ground, style]}
    >
      {/* The blur has only roughly the photo's shape, and would show around one that is not cropped. */}
      {blur !== undefined && (fit === 'cover' || !filled) && (
        <Layer key={blur} uri={blur} fit={fit} />
      )}
      {children}
      {!filled && unavailable && (
        <View style={styles.mark}>
          <Icon name="cloud-off" color="soft" />
        </View>
      )}
    </View>
  );
}

function Layer({ uri, fit = 'cover' }: Pick<FrameProps, 'fit'> & { uri: string }) {
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode={fit}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  ground: { backgroundColor: colors.sunken },
  mark: { padding: space.sm, borderRadius: radius.round, backgroundColor: colors.card },
}));
