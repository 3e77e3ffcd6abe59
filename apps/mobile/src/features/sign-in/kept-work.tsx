import { useLingui } from '@lingui/react/macro';
import type { User } from '@tidy/api';
import { readableEmail } from '@tidy/domain/email';
import { useState, type ReactElement } from 'react';
import { wipeAccount } from '@/data/session';
import { readKeptWork, type UnsentWork } from '@/data/unsent-work';
import { Button, ConfirmDialog, Notice, showToast } from '@/ui';
import { lossWarning } from './unsent-words';

/** Says that the device still holds the work of someone whose session ended, and can remove it. */
export function KeptWork({ user }: { user: User }): ReactElement {
  const { t } = useLingui();
  const { id } = user;
  const email = readableEmail(user.email);
  const [unsent, setUnsent] = useState<UnsentWork>();

  function remove(): void {
    wipeAccount(id).then(
      () => showToast(t`Removed from this device`),
      () => showToast(t`Some of your data could not be removed from this device.`),
    );
  }

  const whatLeaves = t`Its checklists, notes and photos leave this device. If the server no longer has them, they are lost.`;
  return (
    <>
      <Notice
        title={t`Please sign in again`}
        body={t`The session of ${email} has ended. Changes made on this device are kept, and will be sent once you are back.`}
      >
        <Button
          variant="quiet"
          label={t`Remove from this device`}
          onPress={() => void readKeptWork(user).then(setUnsent)}
        />
      </Notice>
      {unsent && (
        <ConfirmDialog
          destructive
          title={t`Remove this account’s work?`}
          body={`${whatLeaves} ${lossWarning(unsent) ?? ''}`.trim()}
          confirmLabel={t`Remove`}
          onConfirm={remove}
          onCancel={() => setUnsent(undefined)}
        />
      )}
    </>
  );
}
