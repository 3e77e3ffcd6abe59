import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useDraft } from '@/data/drafts';
import { useRemoteClient } from '@/data/remote';
import { confirmNewAddress, useUser } from '@/data/session';
import { AddressForm, CodeForm } from '@/features/sign-in';
import { goBack, Header, Screen, showToast, Text, TopBar } from '@/ui';

const leave = (): void => goBack('/settings');

export function AddressScreen(): ReactElement {
  const { t } = useLingui();
  const { email } = useUser();
  const { api } = useRemoteClient();
  const [typed, setTyped, discardTyped] = useDraft('address.typed');
  // Stored, because a phone may close the app while its user reads the mail.
  const [sentTo, setSentTo, discardSentTo] = useDraft('address.sent');

  async function sendCode(address: string): Promise<void> {
    await api('POST /api/me/address', { body: { email: address } });
    setSentTo(address);
  }

  async function confirm(code: string): Promise<void> {
    await confirmNewAddress(code);
    discardTyped();
    discardSentTo();
    leave();
    showToast(t`Your address is changed`);
  }

  const title = t`Change your address`;
  return (
    <Screen title={title} topBar={<TopBar onBack={leave} />}>
      <Header title={title} />
      <Text color="soft">
        {sentTo
          ? t`We sent a code to ${sentTo}. Nothing changes until you enter it.`
          : t`You sign in with ${email}. We will tell that address about the change.`}
      </Text>
      {sentTo ? (
        <CodeForm
          action={t`Confirm`}
          submit={confirm}
          sendAgain={() => sendCode(sentTo)}
          onChangeAddress={discardSentTo}
        />
      ) : (
        <AddressForm
          label={t`New e-mail address`}
          hint={t`A code goes there, to check that it is yours.`}
          email={typed}
          onChange={setTyped}
          sendCode={sendCode}
        />
      )}
    </Screen>
  );
}
