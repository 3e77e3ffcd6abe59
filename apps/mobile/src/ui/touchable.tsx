import { use, useId, useLayoutEffect, type ReactElement } from 'react';
import { Pressable, type PressableProps } from '@/platform/input/pressable';
import { coverLastTap } from './double-tap-guard';
import { Locked } from './forms/locked';
import { opacity, radius, stroke, themedStyles } from './theme';

export interface Repeatable {
  /**
   * Every quick tap counts, as on a counter. Other controls ignore the second tap of a double tap.
   * Checkboxes, choices and switches repeat by default.
   */
  repeats?: boolean;
}

const REPEATING_ROLES = new Set(['checkbox', 'radio', 'switch']);

let lastPressed: string | undefined;

/** What every control is built on: it shows presses and focus, and works from a keyboard. */
export function Touchable({
  role = 'button',
  repeats = REPEATING_ROLES.has(role),
  disabled,
  onPress,
  style,
  ...props
}: PressableProps & Repeatable): ReactElement {
  const styles = useStyles();
  const locked = use(Locked);
  const id = useId();
  // Even a control that repeats may disappear when pressed, and another then moves under the
  // finger.
  useLayoutEffect(
    () => () => {
      if (lastPressed === id) coverLastTap();
    },
    [id],
  );
  return (
    <Pressable
      role={role}
      disabled={locked || disabled}
      onPress={() => {
        lastPressed = id;
        if (!repeats) coverLastTap();
        onPress();
      }}
      style={[styles.focus, style, locked && styles.locked]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  focus: {
    borderRadius: radius.control,
    outlineColor: colors.accent,
    outlineOffset: -stroke.focus,
  },
  locked: { opacity: opacity.disabled },
}));
