import type { ReactElement, ReactNode } from 'react';
import { KeyboardRoot } from '@/platform/keyboard';
import { ToastRoot } from '@/platform/toasts';
import { DoubleTapGuard } from './double-tap-guard';
import { useFooterHeight } from './footer-height';
import { size, space } from './theme';

/** Goes once around the whole app: gestures, toasts and keyboard avoidance need it. */
export function UiRoot({ children }: { children: ReactNode }): ReactElement {
  const footerHeight = useFooterHeight();
  return (
    <DoubleTapGuard>
      <ToastRoot offset={Math.max(size.toastOffset, footerHeight + space.sm)}>
        <KeyboardRoot>{children}</KeyboardRoot>
      </ToastRoot>
    </DoubleTapGuard>
  );
}
