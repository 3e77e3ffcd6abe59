import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function KeyboardRoot({ children }: { children: ReactNode }): ReactElement {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Scrolls the focused field to `clearance` above the keyboard. */
export function KeyboardScroll({
  clearance,
  ...props
}: ScrollViewProps & { clearance: number }): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={clearance} {...props} />;
}

/** Rides on top of the keyboard, which covers the strip that a screen keeps free for the home bar. */
export function KeyboardFooter(props: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }} {...props} />;
}

/** Shrinks to the room that the keyboard leaves. */
export function KeyboardRoom(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
