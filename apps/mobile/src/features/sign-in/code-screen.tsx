import { useLingui } from '@lingui/react/macro';
import { readableEmail } from '@tidy/domain/email';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUncachedQuery } from '@/data/request';
import { awaitedCode, publicApi, requestSignInMail, stopAwaitingCode } from '@/data/session';
import { signIn, type LostWorkQuestion } from '@/data/session/sign-in';
import { goBack } from '@/go-back';
import { Header, Notice, Stack, Text } from '@/ui';
import { CodeForm } from './code-form';
import { EntryScreen } from './entry-screen';
import { LostWorkOffer } from './lost-work-offer';
import { codeFailure } from './mail-failure';
import { MailMark } from './mail-mark';

function changeAddress(): void {
  stopAwaitingCode();
  goBack('/sign-in');
}

export function CodeScreen(): ReactElement {
  const { t } = useLingui();
  const [awaited, setAwaited] = useState(awaitedCode);
  const config = useUncachedQuery(() => publicApi('GET /config')).data;
  const [question, setQuestion] = useState<LostWorkQuestion | null>(null);
  if (awaited === null) return <Redirect href="/sign-in" />;
  if (question) {
    return (
      <EntryScreen title={t`Sign in`}>
        <LostWorkOffer question={question} />
      </EntryScreen>
    );
  }

  const { email: address, heldUp } = awaited;
  const email = readableEmail(address);
  const whyHeldUp =
    heldUp === 'mail_delayed'
      ? t`The server cannot send e-mail at the moment. It keeps trying, and a code for ${email} works here once it comes.`
      : t`After many requests, a new e-mail to ${email} may not come. Enter the code from the newest one, or try again later.`;
  return (
    <EntryScreen title={t`Check your e-mail`}>
      <Stack>
        <MailMark />
        <Header title={t`Check your e-mail`} />
        <Text color="soft">
          {heldUp ? whyHeldUp : t`We sent a code and a link to ${email}. Either one signs you in.`}
        </Text>
      </Stack>
      <CodeForm
        action={t`Sign in`}
        submit={(code) => signIn(address, { code }).then(setQuestion)}
        sendAgain={() => requestSignInMail(address).then(() => setAwaited(awaitedCode()))}
        explainRefusal={codeFailure}
        onChangeAddress={changeAddress}
      />
      {config?.signUpClosed && (
        <Notice
          title={t`This server is by invitation`}
          body={t`It writes only to its members and to those who may join. If nothing comes, ask a member for an invitation, and begin with its link.`}
        />
      )}
    </EntryScreen>
  );
}
