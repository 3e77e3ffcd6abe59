import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster, toast } from 'sonner-native';

export interface ToastRequest {
  content: ReactElement;
  announcement: string;
  duration: number;
  /** For a browser's Ctrl+Z. */
  undo?: () => void;
}

export interface ToastRootProps {
  offset: number;
  children: ReactNode;
}

/** Shows a toast in place of the one before it. */
export function presentToast({ content, announcement, duration }: ToastRequest): void {
  dismissToast();
  toast.custom(content, { duration });
  AccessibilityInfo.announceForAccessibility(announcement);
}

export function dismissToast(): void {
  toast.dismiss();
}

export function ToastRoot({ offset, children }: ToastRootProps): ReactElement {
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster position="bottom-center" offset={offset} swipeToDismissDirection="left" />
    </GestureHandlerRootView>
  );
}
