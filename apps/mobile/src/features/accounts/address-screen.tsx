import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@tidy/api';
import { SIGN_IN_MINUTES } from '@tidy/domain';
import { readableEmail } from '@tidy/domain/email';
import { useState, type ReactElement } from 'react';
import { failureMessage } from '@/data/failure-message';
import { useJsonDraft } from '@/data/forms/drafts';
import { useRemoteClient } from '@/data/remote';
import { useUser } from '@/data/session';
import { confirmNewAddress } from '@/data/session/account';
import { AddressForm, CodeForm, useAddressForm } from '@/features/sign-in';
import { goBack } from '@/go-back';
import { Header, Screen, showToast, Text, TopBar } from '@/ui';

const CODE_LIFETIME_MS = SIGN_IN_MINUTES * 60 * 1000;

const leave = (): void => goBack('/settings');

export function AddressScreen(): ReactElement {
  const { t } = useLingui();
  const email = readableEmail(useUser().email);
  const { api } = useRemoteClient();
  // Stored, because a phone may close the app while its user reads the mail.
  const [sent, setSent, discardSent] = useJsonDraft('address.code', { to: '', at: 0 });
  const [openedAt] = useState(Date.now);
  const sentTo = openedAt - sent.at < CODE_LIFETIME_MS ? readableEmail(sent.to) : '';

  const explain = (error: unknown): string =>
    hasErrorCode(error, 'rate_limited')
      ? t`That is all the codes we can send for now. Try again in a day.`
      : failureMessage(error);

  async function sendCode(address: string): Promise<void> {
    await api('POST /api/me/address', { body: { email: address } });
    setSent({ to: address, at: Date.now() });
  }

  const form = useAddressForm({ draft: 'address', sendCode, explain });

  async function confirm(code: string): Promise<void> {
    await confirmNewAddress(code);
    form.discard();
    discardSent();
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
          sendAgain={() => sendCode(sent.to)}
          onChangeAddress={discardSent}
          explain={explain}
        />
      ) : (
        <AddressForm
          label={t`New e-mail address`}
          hint={t`A code goes there, to check that it is yours.`}
          form={form}
        />
      )}
    </Screen>
  );
}
