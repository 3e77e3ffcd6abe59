import { useLingui } from '@lingui/react/macro';
import { CODE_LENGTH, SIGN_IN_MINUTES } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRequest } from '@/data/request';
import { Button, Failure, Inline, showToast, space, Stack, TextField } from '@/ui';
import { mailFailure } from './mail-failure';
import { readCode } from './read-code';

interface CodeFormProps {
  /** The button's label. */
  action: string;
  submit: (code: string) => Promise<void>;
  sendAgain: () => Promise<void>;
  onChangeAddress: () => void;
  /** Words for a failure to send again. */
  explain?: (error: unknown) => string;
  explainRefusal?: (error: unknown) => string;
}

/** Takes a mailed code, and submits it as soon as it is whole. */
export function CodeForm(props: CodeFormProps): ReactElement {
  const { action, submit, sendAgain, onChangeAddress, explain = mailFailure } = props;
  const { t } = useLingui();
  const [code, setCode] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const entering = useRequest(props.explainRefusal);
  const resending = useRequest(explain);

  function enter(digits: string): void {
    setIncomplete(digits.length < CODE_LENGTH);
    if (digits.length === CODE_LENGTH) entering.run(() => submit(digits));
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
      await sendAgain();
      type('');
      showToast(t`A new code is on its way`);
    });
  }

  return (
    <Stack gap="lg">
      <TextField
        label={t`Six-digit code`}
        hint={t`It works once, for ${SIGN_IN_MINUTES} minutes.`}
        error={incomplete ? t`Enter all six digits.` : entering.failure}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => enter(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.digits}
      />
      <Button label={action} busy={entering.busy} onPress={() => enter(code)} />
      <Failure reason={resending.failure} />
      <Inline centered>
        <Button label={t`Resend`} variant="quiet" busy={resending.busy} onPress={resend} />
        <Button label={t`Change address`} variant="quiet" onPress={onChangeAddress} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  digits: { letterSpacing: space.sm, fontVariant: ['tabular-nums'] },
});
