import { useLingui } from '@lingui/react/macro';
import { ApiError } from '@tidy/api';
import { cleanEmail, isEmail } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { failureMessage } from '@/data/failure-message';
import { useRequest } from '@/data/request';
import { Button, Failure, Stack, TextField } from '@/ui';
import { mailFailure } from './mail-failure';

interface AddressFormProps {
  label: string;
  hint: string;
  email: string;
  onChange: (email: string) => void;
  sendCode: (email: string) => Promise<void>;
  /** Words for a failure to send. */
  explain?: (error: unknown) => string;
}

export function AddressForm(props: AddressFormProps): ReactElement {
  const { label, hint, email, onChange, sendCode, explain = mailFailure } = props;
  const { t } = useLingui();
  const [malformed, setMalformed] = useState(false);
  const request = useRequest(explain);

  function send(): void {
    if (isEmail(email)) request.run(() => sendCode(cleanEmail(email)));
    else setMalformed(true);
  }

  const { error } = request;
  const refusal =
    error instanceof ApiError && error.field === 'email' ? failureMessage(error) : undefined;
  return (
    <Stack gap="lg">
      <TextField
        label={label}
        hint={hint}
        error={malformed ? t`Enter an address like name@example.com.` : refusal}
        value={email}
        readOnly={request.busy}
        onChangeText={(text) => {
          onChange(text);
          setMalformed(false);
          request.reset();
        }}
        onSubmitEditing={send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {refusal === undefined && <Failure reason={request.failure} />}
      <Button label={t`Send me a code`} busy={request.busy} onPress={send} />
    </Stack>
  );
}
