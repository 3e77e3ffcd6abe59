import { use, useId, useLayoutEffect, type ReactElement } from 'react';
import { Pressable, type PressableProps } from '@/platform/pressable';
import { coverLastTap } from './double-tap-guard';
import { Locked } from './locked';
import { opacity, radius, stroke, themedStyles } from './theme';

export interface Repeatable {
  /**
   * It stays what it is, and every quick tap on it counts, as on a counter. Any other control
   * ignores the second tap of a double tap. Boxes, choices and switches repeat unless told not to.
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
  // Even one that repeats may leave when it is pressed, and another then moves up.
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
