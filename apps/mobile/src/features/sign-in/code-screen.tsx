import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  codeAddress,
  requestSignInMail,
  signIn,
  stopAwaitingCode,
  type LostWorkQuestion,
} from '@/data/session';
import { goBack, Header, Stack, Text } from '@/ui';
import { CodeForm } from './code-form';
import { EntryScreen } from './entry-screen';
import { LostWorkOffer } from './lost-work-offer';
import { MailMark } from './mail-mark';

function changeAddress(): void {
  stopAwaitingCode();
  goBack('/sign-in');
}

export function CodeScreen(): ReactElement {
  const { t } = useLingui();
  const [email] = useState(codeAddress);
  const [question, setQuestion] = useState<LostWorkQuestion | null>(null);
  if (email === null) return <Redirect href="/sign-in" />;
  if (question) {
    return (
      <EntryScreen title={t`Sign in`}>
        <LostWorkOffer question={question} />
      </EntryScreen>
    );
  }
  return (
    <EntryScreen title={t`Check your e-mail`}>
      <Stack>
        <MailMark />
        <Header title={t`Check your e-mail`} />
        <Text color="soft">{t`We sent a code and a link to ${email}. Either one signs you in.`}</Text>
      </Stack>
      <CodeForm
        action={t`Sign in`}
        submit={(code) => signIn(email, { code }).then(setQuestion)}
        sendAgain={() => requestSignInMail(email)}
        onChangeAddress={changeAddress}
      />
    </EntryScreen>
  );
}
