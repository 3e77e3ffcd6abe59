import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { opacity, radius, size, space, stroke, themedStyles, useColors } from './theme';
import type { ColorName } from './theme';
import { Touchable, type Repeatable } from './touchable';

const inks = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'onAccent',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Repeatable {
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, disabled, busy, repeats } = props;
  const styles = useStyles();
  const colors = useColors();
  const ink = inks[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      repeats={repeats}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Repeatable {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** `soft` is for a row's minor actions, and is drawn smaller too. */
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ label, icon, color, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, props.disabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} color={color} size={color === 'soft' ? 'medium' : 'large'} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: stroke.focus,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: stroke.hairline, borderColor: colors.edge },
  quiet: { minHeight: size.touch, paddingHorizontal: space.md },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
  iconButton: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: opacity.disabled },
}));
