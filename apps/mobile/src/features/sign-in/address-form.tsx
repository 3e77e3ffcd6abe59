import { useLingui } from '@lingui/react/macro';
import { cleanEmail, isEmail } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { failureMessage } from '@/data/failure-message';
import { useRequest } from '@/data/request';
import { Button, Notice, Stack, TextField } from '@/ui';

interface AddressFormProps {
  label: string;
  hint: string;
  email: string;
  onChange: (email: string) => void;
  sendCode: (email: string) => Promise<void>;
}

export function AddressForm(props: AddressFormProps): ReactElement {
  const { label, hint, email, onChange, sendCode } = props;
  const { t } = useLingui();
  const [malformed, setMalformed] = useState(false);
  const request = useRequest();

  function send(): void {
    if (isEmail(email)) request.run(() => sendCode(cleanEmail(email)));
    else setMalformed(true);
  }

  return (
    <Stack gap="lg">
      <TextField
        label={label}
        hint={hint}
        error={malformed ? t`Enter an address like name@example.com.` : undefined}
        value={email}
        onChangeText={(text) => {
          onChange(text);
          setMalformed(false);
        }}
        onSubmitEditing={send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {request.error !== undefined && (
        <Notice tone="danger" title={failureMessage(request.error)} />
      )}
      <Button label={t`Send me a code`} busy={request.busy} onPress={send} />
    </Stack>
  );
}
