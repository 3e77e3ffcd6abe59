import { Trans } from '@lingui/react/macro';
import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Button } from './button.tsx';

interface DialogProps {
  title: string;
  onClose: () => void;
  wide?: boolean;
  /** While it holds typed text, only its buttons close it, and not a slip onto Escape. */
  guarded?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, wide, guarded, children }: DialogProps): ReactNode {
  const id = useId();
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    // Closing before it leaves the page returns the focus to what opened it.
    return () => dialog?.close();
  }, []);
  return (
    <dialog
      ref={ref}
      aria-labelledby={id}
      className={wide ? 'wide' : undefined}
      closedby={guarded ? 'none' : 'closerequest'}
      onCancel={onClose}
    >
      <div className="stack">
        <h2 id={id}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}

export function DialogActions({
  onClose,
  children,
}: Pick<DialogProps, 'onClose' | 'children'>): ReactNode {
  return (
    <div className="row end">
      <Button look="quiet" onClick={onClose}>
        <Trans>Cancel</Trans>
      </Button>
      {children}
    </div>
  );
}

export function Confirm({
  action,
  destructive,
  onConfirm,
  children,
  ...dialog
}: DialogProps & { action: string; destructive?: boolean; onConfirm: () => void }): ReactNode {
  return (
    <Dialog {...dialog}>
      <p>{children}</p>
      <DialogActions onClose={dialog.onClose}>
        <Button
          look={destructive ? 'destructive' : 'primary'}
          onClick={() => {
            dialog.onClose();
            onConfirm();
          }}
        >
          {action}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
