import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from '@/platform/pressable';
import { radius, stroke, themedStyles } from './theme';

/** What every control is built on: it shows presses and focus, and works from a keyboard. */
export function Touchable({ role = 'button', style, ...props }: PressableProps): ReactElement {
  const styles = useStyles();
  return <Pressable role={role} style={[styles.focus, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  focus: {
    borderRadius: radius.control,
    outlineColor: colors.accent,
    outlineOffset: -stroke.focus,
  },
}));
