import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Button } from '../button';
import { Stack } from '../layout/stack';
import { Text } from '../text';
import { Sheet } from './sheet';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Only for what cannot be undone; everything else acts at once and offers Undo. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, body, confirmLabel, cancelLabel, destructive, busy, onConfirm, onCancel } = props;
  const { t } = useLingui();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="soft">{body}</Text>
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t`Cancel`} variant="secondary" onPress={onCancel} />
      </Stack>
    </Sheet>
  );
}
