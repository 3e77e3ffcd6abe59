import { useLingui } from '@lingui/react/macro';
import { ApiError } from '@tidy/api';
import { cleanEmail, isEmail } from '@tidy/domain/email';
import type { ReactElement } from 'react';
import { failureMessage } from '@/data/failure-message';
import { useForm, type Form } from '@/data/forms/use-form';
import { Button, Failure, Stack, TextField } from '@/ui';
import { mailFailure } from './mail-failure';

interface AddressOptions {
  draft: string;
  suggested?: string;
  sendCode: (email: string) => Promise<void>;
  /** Words for a failure to send. */
  explain?: (error: unknown) => string;
}

/** The address stays after its code is sent, so that a slip in it can be mended. */
export function useAddressForm(options: AddressOptions): Form<{ email: string }> {
  const { draft, suggested = '', sendCode, explain = mailFailure } = options;
  const { t } = useLingui();
  return useForm({
    draft,
    keepsDraft: true,
    stored: { email: suggested },
    check: ({ email }) =>
      isEmail(email) ? {} : { email: t`Enter an address like name@example.com.` },
    send: ({ values }) => sendCode(cleanEmail(values.email)),
    explain,
  });
}

interface AddressFormProps {
  form: Form<{ email: string }>;
  label: string;
  hint: string;
}

export function AddressForm({ form, label, hint }: AddressFormProps): ReactElement {
  const { t } = useLingui();
  const { error } = form;
  const refusal =
    error instanceof ApiError && error.field === 'email' ? failureMessage(error) : undefined;
  return (
    <Stack gap="lg">
      <TextField
        label={label}
        hint={hint}
        {...form.text('email')}
        // Every address is malformed while it is typed, so that is said only on sending.
        error={form.field('email').error ?? refusal}
        readOnly={form.busy}
        onChangeText={(email) => {
          form.change({ email });
          form.reset();
        }}
        onSubmitEditing={form.submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {refusal === undefined && <Failure reason={form.failure} />}
      <Button label={t`Send me a code`} busy={form.busy} onPress={form.submit} />
    </Stack>
  );
}
