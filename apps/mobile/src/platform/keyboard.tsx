import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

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

/** Rides on top of the keyboard. */
export function KeyboardFooter(props: ViewProps): ReactElement {
  return <KeyboardStickyView {...props} />;
}

/** Shrinks to the room that the keyboard leaves. */
export function KeyboardRoom(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
