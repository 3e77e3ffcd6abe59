import { Trans, useLingui } from '@lingui/react/macro';
import { duration } from '@tidy/tokens';
import { X } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './button.tsx';

const useToast = create<{ text: string; undo?: (() => void) | undefined } | null>(() => null);
const hideToast = (): void => useToast.setState(null, true);

export function showToast(text: string, undo?: () => void): void {
  useToast.setState({ text, undo }, true);
}

export function Toast(): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  useEffect(() => {
    // One with Undo stays, since a keyboard may take a while to reach it.
    const timer = toast && !toast.undo ? setTimeout(hideToast, duration.toast) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <div aria-live="polite">
      {toast && (
        <div className="toast">
          <p className="grow">{toast.text}</p>
          {toast.undo && (
            <Button
              look="quiet"
              onClick={() => {
                hideToast();
                toast.undo?.();
              }}
            >
              <Trans>Undo</Trans>
            </Button>
          )}
          <Button look="quiet" icon={X} aria-label={t`Close`} onClick={hideToast} />
        </div>
      )}
    </div>
  );
}
