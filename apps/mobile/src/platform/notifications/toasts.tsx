import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster, toast } from 'sonner-native';
import { announce } from './announce';

export interface ToastRequest {
  content: ReactElement;
  announcement: string;
  duration: number;
  /** For a browser's Ctrl+Z. */
  undo?: () => void;
}

export interface ToastRootProps {
  /** From the window's bottom edge, with the home bar's strip included. */
  offset: number;
  children: ReactNode;
}

/** Shows a toast in place of the one before it. */
export function presentToast({ content, announcement, duration }: ToastRequest): void {
  dismissToast();
  toast.custom(content, { duration });
  announce(announcement);
}

export function dismissToast(): void {
  toast.dismiss();
}

export function ToastRoot({ offset, children }: ToastRootProps): ReactElement {
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // The keyboard covers the home bar's strip.
  const lift = Math.max(0, keyboard - useSafeAreaInsets().bottom);
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster position="bottom-center" offset={offset + lift} swipeToDismissDirection="left" />
    </GestureHandlerRootView>
  );
}
