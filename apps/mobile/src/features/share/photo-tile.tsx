import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/features/photos';
import { Icon, opacity, radius, size, space, stroke, themedStyles, Touchable } from '@/ui';
import type { OfferedPhoto } from './use-composition';

interface PhotoTileProps {
  photo: OfferedPhoto;
  role: 'checkbox' | 'radio';
  'aria-checked': boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Fills its parent's width. */
export function PhotoTile({ photo, ...props }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const checked = props['aria-checked'];
  return (
    <Touchable
      aria-label={photo.name}
      style={[styles.tile, props.disabled && styles.disabled]}
      {...props}
    >
      <Picture photo={photo} style={styles.picture} />
      {checked && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      {props.role === 'checkbox' && (
        <View style={[styles.mark, checked && styles.ticked]}>
          {checked && <Icon name="check" color="onAccent" size="small" bold />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { aspectRatio: 1, outlineOffset: stroke.focus },
  disabled: { opacity: opacity.disabled },
  picture: { flex: 1, borderRadius: radius.control },
  outline: { borderRadius: radius.control, borderWidth: stroke.bold, borderColor: colors.accent },
  mark: {
    position: 'absolute',
    top: space.xs,
    end: space.xs,
    width: size.checkbox,
    height: size.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: stroke.control,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.card, backgroundColor: colors.accent },
}));
