import type { ReactElement } from 'react';
import { View } from 'react-native';
import { opacity, radius, size, stroke, themedStyles } from './theme';

/** The picture of a switch; `SwitchRow` is the control. */
export function Switch({ on, disabled }: { on: boolean; disabled?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: size.switchWidth,
    padding: stroke.bold,
    borderRadius: radius.round,
    backgroundColor: colors.edge,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabled: { opacity: opacity.disabled },
  thumb: {
    width: size.switchThumb,
    height: size.switchThumb,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
