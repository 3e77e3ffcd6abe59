import { useLingui } from '@lingui/react/macro';
import { CODE_LENGTH, SIGN_IN_MINUTES } from '@tidy/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { failureMessage } from '@/data/failure-message';
import { useRequest } from '@/data/request';
import { codeAddress, requestSignInMail, signIn, stopAwaitingCode } from '@/data/session';
import {
  Button,
  goBack,
  Header,
  Inline,
  Notice,
  showToast,
  space,
  Stack,
  Text,
  TextField,
} from '@/ui';
import { EntryScreen } from './entry-screen';
import { MailMark } from './mail-mark';
import { readCode } from './read-code';

export function CodeScreen(): ReactElement {
  const [email] = useState(codeAddress);
  return email === null ? <Redirect href="/sign-in" /> : <CodeForm email={email} />;
}

function changeAddress(): void {
  stopAwaitingCode();
  goBack('/sign-in');
}

function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useLingui();
  const [code, setCode] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const entering = useRequest();
  const resending = useRequest();

  function enter(digits: string): void {
    setIncomplete(digits.length < CODE_LENGTH);
    if (digits.length === CODE_LENGTH) entering.run(() => signIn({ email, code: digits }));
  }

  function type(text: string): void {
    // A refused code fills the field, so whatever is typed or pasted after it is the next try.
    const retried = entering.error !== undefined && text.startsWith(code);
    const digits = readCode(retried ? text.slice(code.length) : text);
    if (digits === code) return;
    setCode(digits);
    setIncomplete(false);
    entering.reset();
    if (digits.length === CODE_LENGTH) enter(digits);
  }

  function resend(): void {
    resending.run(async () => {
      await requestSignInMail(email);
      type('');
      showToast(t`A new code is on its way`);
    });
  }

  const refusal = entering.error === undefined ? undefined : failureMessage(entering.error);
  return (
    <EntryScreen title={t`Check your e-mail`}>
      <Stack>
        <MailMark />
        <Header title={t`Check your e-mail`} />
        <Text color="soft">{t`We sent a code and a link to ${email}. Either one signs you in.`}</Text>
      </Stack>
      <Stack gap="lg">
        <TextField
          label={t`Six-digit code`}
          hint={t`It works once, for ${SIGN_IN_MINUTES} minutes.`}
          error={incomplete ? t`Enter all six digits.` : refusal}
          value={code}
          onChangeText={type}
          onSubmitEditing={() => enter(code)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.digits}
        />
        <Button label={t`Sign in`} busy={entering.busy} onPress={() => enter(code)} />
        {resending.error !== undefined && (
          <Notice tone="danger" title={failureMessage(resending.error)} />
        )}
        <Inline centered>
          <Button label={t`Resend`} variant="quiet" busy={resending.busy} onPress={resend} />
          <Button label={t`Change address`} variant="quiet" onPress={changeAddress} />
        </Inline>
      </Stack>
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  digits: { letterSpacing: space.sm, fontVariant: ['tabular-nums'] },
});
