import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { signOut } from '@/data/session';
import { useUnsentWork } from '@/data/unsent-work';
import { Button, ConfirmDialog, showToast } from '@/ui';
import { lossWarning } from './unsent-words';

/** Asks first only when there is work that exists nowhere else. */
export function SignOutButton({ variant }: { variant: 'secondary' | 'quiet' }): ReactElement {
  const { t } = useLingui();
  const unsent = useUnsentWork();
  const warning = lossWarning(unsent);
  const [asking, setAsking] = useState(false);

  function leave(): void {
    signOut().catch(() => showToast(t`Some of your data could not be removed from this device.`));
  }

  async function leaveOrAsk(): Promise<void> {
    if ((await unsent.counted()).total > 0) setAsking(true);
    else leave();
  }

  return (
    <>
      <Button label={t`Sign out`} variant={variant} onPress={() => void leaveOrAsk()} />
      {asking && (
        <ConfirmDialog
          title={t`Sign out now?`}
          body={warning ?? t`All your changes have just reached the server.`}
          confirmLabel={warning === null ? t`Sign out` : t`Sign out anyway`}
          cancelLabel={t`Stay signed in`}
          destructive={warning !== null}
          onConfirm={leave}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
