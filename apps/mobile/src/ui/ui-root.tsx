import type { ReactElement, ReactNode } from 'react';
import { KeyboardRoot } from '@/platform/keyboard';
import { ToastRoot } from '@/platform/toasts';
import { size } from './theme';

/** Goes once around the whole app: gestures, toasts and keyboard avoidance need it. */
export function UiRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastRoot offset={size.toastOffset}>
      <KeyboardRoot>{children}</KeyboardRoot>
    </ToastRoot>
  );
}
