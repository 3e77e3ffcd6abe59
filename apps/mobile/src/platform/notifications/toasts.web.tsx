import { useDeferredValue, useEffect, useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { create } from 'zustand';
import type { ToastRequest, ToastRootProps } from './toasts';

// sonner-native would bring the animation and gesture libraries into the first page load.
const useToast = create<{ toast?: ToastRequest }>(() => ({}));

export function presentToast(toast: ToastRequest): void {
  useToast.setState({ toast });
}

export function dismissToast(): void {
  useToast.setState({ toast: undefined });
}

export function ToastRoot({ offset, children }: ToastRootProps): ReactElement {
  return (
    <>
      {children}
      <div role="status" style={{ ...region, bottom: offset }}>
        <CurrentToast />
      </div>
    </>
  );
}

function CurrentToast() {
  // What the user changed is drawn first, and the toast about it after.
  const toast = useDeferredValue(useToast().toast);
  return toast && <TimedToast toast={toast} />;
}

/** The toast is many Tabs away. A field keeps the key for its text, and a dialog hides the change. */
function useUndoKey(undo: ToastRequest['undo']): void {
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      const { key, ctrlKey, metaKey, shiftKey, repeat } = event;
      if (!undo || key.toLowerCase() !== 'z' || !(ctrlKey || metaKey) || shiftKey || repeat) return;
      if (document.activeElement?.closest('input, textarea, [aria-modal]')) return;
      event.preventDefault();
      dismissToast();
      undo();
    }
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  }, [undo]);
}

/** Leaves after its time, but not from under the pointer or the keyboard's focus. */
function TimedToast({ toast }: { toast: ToastRequest }) {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    if (held) return undefined;
    const timer = setTimeout(dismissToast, toast.duration);
    return () => clearTimeout(timer);
  }, [toast, held]);
  useUndoKey(toast.undo);

  const hold = () => setHeld(true);
  const release = () => setHeld(false);
  return (
    <div onPointerEnter={hold} onPointerLeave={release} onFocus={hold} onBlur={release}>
      {toast.content}
    </div>
  );
}

const region: CSSProperties = { position: 'fixed', insetInline: 0, pointerEvents: 'none' };
