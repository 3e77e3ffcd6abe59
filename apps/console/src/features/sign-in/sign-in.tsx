import { Trans, useLingui } from '@lingui/react/macro';
import { leavesCodeToEnter } from '@tidy/api';
import { cleanEmail, isEmail } from '@tidy/domain/email';
import { useState, type ReactNode } from 'react';
import { failureMessage } from '../../data/messages.ts';
import { api, useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Brand } from '../../ui/brand.tsx';
import { Button } from '../../ui/button.tsx';
import { Field, Form } from '../../ui/field.tsx';
import { Notice, Page } from '../../ui/page.tsx';
import { CodeStep } from './code-step.tsx';

export function SignIn(): ReactNode {
  const { t } = useLingui();
  const exit = useSession((session) => session.exit);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const [sentTo, setSentTo] = useState<string>();
  const mail = useAction(
    (email: string) =>
      api('POST /api/sign-in', { body: { email, opens: 'console' } }).catch((error: unknown) => {
        if (leavesCodeToEnter(error)) setSentTo(email);
        throw error;
      }),
    {
      inForm: true,
      onDone: (_, email) => setSentTo(email),
    },
  );
  const mailError = mail.error ? failureMessage(mail.error) : undefined;

  function startAgain(): void {
    setSentTo(undefined);
    mail.reset();
    useSession.setState({ exit: null });
  }

  function step(): ReactNode {
    if (exit === 'not_editor') {
      return (
        <Page
          key="refused"
          title={t`This part is for editors`}
          lead={t`Your address is not on the editors' list. If it should be, ask whoever runs this server. Everything for your own tidying is in the app.`}
        >
          <a className="button primary" href="/">
            <Trans>Open the app</Trans>
          </a>
          <Button onClick={startAgain}>
            <Trans>Use another address</Trans>
          </Button>
        </Page>
      );
    }
    if (sentTo) {
      return (
        <CodeStep
          email={sentTo}
          mailError={mailError}
          onResend={(onSuccess) => mail.mutate(sentTo, { onSuccess })}
          onBack={startAgain}
        />
      );
    }
    return (
      <Page title={t`Sign in`} lead={t`We mail you a six-digit code and a link.`}>
        {exit === 'ended' && (
          <Notice>
            <Trans>
              Your session has ended. Whatever you were writing is kept in this browser, and is
              saved once you sign in.
            </Trans>
          </Notice>
        )}
        <Form
          busy={mail.isPending}
          onSubmit={() => {
            setTried(true);
            if (isEmail(typed)) mail.mutate(cleanEmail(typed));
          }}
        >
          <Field
            label={t`Email address`}
            type="email"
            autoComplete="email"
            value={typed}
            onChange={setTyped}
            error={
              tried && !isEmail(typed) ? t`Enter an address such as name@example.com.` : mailError
            }
          />
          <Button look="primary" type="submit">
            <Trans>Send code</Trans>
          </Button>
        </Form>
      </Page>
    );
  }

  return (
    <main className="entrance">
      <Brand />
      {step()}
    </main>
  );
}
