import { useLingui } from '@lingui/react/macro';
import { CODE_LENGTH, SIGN_IN_MINUTES } from '@tidy/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from '@/data/forms/use-form';
import { useRequest } from '@/data/request';
import { Button, Failure, FormFields, Inline, showToast, space, Stack, TextField } from '@/ui';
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
  const form = useForm({
    stored: { code: '' },
    keepsDraft: true,
    check: ({ code }) => (code.length < CODE_LENGTH ? { code: t`Enter all six digits.` } : {}),
    send: ({ values }) => submit(values.code),
    explain: props.explainRefusal,
  });
  const { code } = form.values;
  const resending = useRequest(explain);

  // A phone closes its keyboard when the field is locked, and a refused code needs it again.
  const refused = form.error !== undefined && !form.busy;
  const focus = useEffectEvent(() => form.focus('code'));
  useEffect(() => {
    if (refused) focus();
  }, [refused]);

  function type(text: string): void {
    // A refused code fills the field, so whatever is typed or pasted after it is the next try.
    const retried = refused && text.startsWith(code);
    const digits = readCode(retried ? text.slice(code.length) : text);
    if (digits === code) return;
    form.change({ code: digits });
    form.reset();
    if (digits.length === CODE_LENGTH) form.submit();
  }

  function resend(): void {
    resending.run(async () => {
      await sendAgain();
      form.discard();
      showToast(t`A new code is on its way`);
    });
  }

  return (
    <Stack gap="lg">
      <FormFields form={form}>
        <TextField
          label={t`Six-digit code`}
          hint={t`It works once, for ${SIGN_IN_MINUTES} minutes.`}
          {...form.text('code')}
          error={form.field('code').error ?? form.failure}
          onChangeText={type}
          onSubmitEditing={form.submit}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.digits}
        />
      </FormFields>
      <Button label={action} busy={form.busy} onPress={form.submit} />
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
