import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooterHeight } from '@/hooks/footer-height';
import { KeyboardRoot } from '@/platform/input/keyboard';
import { ToastRoot } from '@/platform/notifications/toasts';
import { DoubleTapGuard } from './double-tap-guard';
import { size, space } from './theme';

/** Use it once, around the whole app: gestures, toasts and keyboard avoidance need it. */
export function UiRoot({ children }: { children: ReactNode }): ReactElement {
  const footerHeight = useFooterHeight();
  const { bottom } = useSafeAreaInsets();
  return (
    <DoubleTapGuard>
      <ToastRoot offset={bottom + Math.max(size.toastOffset, footerHeight + space.sm)}>
        <KeyboardRoot>{children}</KeyboardRoot>
      </ToastRoot>
    </DoubleTapGuard>
  );
}
