import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowContent, rowStyle, type RowContentProps } from '../layout/row';
import { opacity, radius, size, stroke, themedStyles } from '../theme';
import { Touchable, type Repeatable } from '../touchable';

// Not in this folder's index, which is part of the web's first load.

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'icon' | 'detail'>, Repeatable {
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one stop with one name. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { on, onChange, disabled, repeats, ...content } = props;
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      accessibilityHint={content.detail}
      aria-checked={on}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onChange(!on)}
      style={rowStyle}
    >
      <RowContent {...content} trailing={<Switch on={on} disabled={disabled} />} />
    </Touchable>
  );
}

function Switch({ on, disabled }: { on: boolean; disabled?: boolean }): ReactElement {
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
