import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ItemPhoto } from '@/data/photos';
import {
  Icon,
  opacity,
  radius,
  size,
  space,
  stroke,
  Text,
  themedStyles,
  Touchable,
  useColors,
  useHasLargeText,
} from '@/ui';
import { PictureFrame } from '@/ui/picture-frame';
import { stateName } from './photo-words';
import { Picture } from './picture';
import { Tag } from './tag';

export function SlotGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

interface PhotoSlotProps {
  photo: Pick<ItemPhoto, 'id' | 'placeholder' | 'state'>;
  label: string;
  /** A label on the photo, shown unless its upload state needs the space. */
  word?: string;
  onPress: () => void;
}

export function PhotoSlot({ photo, label, word, onPress }: PhotoSlotProps): ReactElement {
  const styles = useStyles();
  const state = stateName(photo);
  const said = state ?? word;
  const pending = photo.state === 'pending';
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={said ? `${label}, ${said}` : label}
        onPress={onPress}
        style={styles.focus}
      >
        <Picture photo={photo} style={styles.square} />
        {state === undefined && word !== undefined && <Tag label={word} style={styles.tag} />}
        {state !== undefined && (
          <Tag
            label={state}
            icon={pending ? 'cloud-upload' : 'circle-alert'}
            color={pending ? 'soft' : 'late'}
            style={styles.tag}
          />
        )}
      </Touchable>
    </View>
  );
}

/** Holds the place of a photo that is being prepared, with a rough picture once there is one. */
export function BusySlot({ label, preview }: { label?: string; preview?: string }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { soft } = useColors();
  const said = t`Preparing`;
  return (
    <View style={styles.cell}>
      {preview === undefined ? (
        <View style={[styles.square, styles.middle, styles.sunken]}>
          <ActivityIndicator aria-label={t`Preparing a photo`} color={soft} />
        </View>
      ) : (
        <View accessible role="img" aria-label={label ? `${label}, ${said}` : said}>
          <PictureFrame
            placeholder=""
            thumbnail={preview}
            wanted={preview}
            unavailable={false}
            style={styles.square}
          />
          <Tag label={said} color="soft" style={styles.tag} />
        </View>
      )}
    </View>
  );
}

interface AddSlotProps {
  label: string;
  disabled: boolean;
  /** Files are being held over it. */
  inviting: boolean;
  onPress: () => void;
}

export function AddSlot({ label, disabled, inviting, onPress }: AddSlotProps): ReactElement {
  // Large words would overfill the square, and the button's name says them anyway.
  const iconOnly = useHasLargeText();
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.square,
          styles.middle,
          styles.dashed,
          inviting && styles.sunken,
          disabled && styles.disabled,
        ]}
      >
        <Icon name="camera" color="accent" size={iconOnly ? 'large' : undefined} />
        {!iconOnly && (
          <Text variant="small" color="accent" centered>
            {inviting && !disabled ? t`Drop here` : t`Add photo`}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { width: '33.33%', maxWidth: size.photoSlot, padding: space.md / 2 },
  square: { width: '100%', aspectRatio: 1, borderRadius: radius.control },
  focus: { outlineOffset: stroke.focus },
  middle: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
  sunken: { backgroundColor: colors.sunken },
  dashed: { borderWidth: stroke.hairline, borderStyle: 'dashed', borderColor: colors.edge },
  disabled: { opacity: opacity.disabled },
  tag: { bottom: space.xs, start: space.xs },
}));
