import { Trans, useLingui } from '@lingui/react/macro';
import { CODE_LENGTH } from '@tidy/domain';
import { useState, type ReactNode } from 'react';
import { failureMessage } from '../../data/messages.ts';
import { signIn } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { Field, Form } from '../../ui/field.tsx';
import { Page } from '../../ui/page.tsx';

interface CodeStepProps {
  email: string;
  mailError: string | undefined;
  onResend: (onSent: () => void) => void;
  onBack: () => void;
}

export function CodeStep({ email, mailError, onResend, onBack }: CodeStepProps): ReactNode {
  const { t } = useLingui();
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);
  const attempt = useAction(() => signIn({ email, code }), { inForm: true });
  return (
    <Page
      title={t`Check your mail`}
      lead={t`Enter the code that we sent to ${email}, or open the link in that mail.`}
    >
      <Form busy={attempt.isPending} onSubmit={() => attempt.mutate()}>
        <Field
          label={t`Code`}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChange={(typed) => setCode(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          error={attempt.error ? failureMessage(attempt.error) : undefined}
        />
        <Button look="primary" type="submit" disabled={code.length < CODE_LENGTH}>
          <Trans>Sign in</Trans>
        </Button>
      </Form>
      <div className="row">
        <Button look="quiet" onClick={() => onResend(() => setResent(true))}>
          <Trans>Resend</Trans>
        </Button>
        <Button look="quiet" onClick={onBack}>
          <Trans>Change address</Trans>
        </Button>
      </div>
      <p role="status" className="small">
        {mailError ?? (resent && t`A new code is on its way.`)}
      </p>
    </Page>
  );
}
