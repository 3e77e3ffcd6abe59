import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@tidy/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { failureMessage } from '@/data/failure-message';
import { rememberTarget } from '@/data/link-target';
import { useRequest, useUncachedQuery } from '@/data/request';
import { useSession } from '@/data/session';
import { linkAddress, signIn, type LostWorkQuestion } from '@/data/session/sign-in';
import { useUnsentWork } from '@/data/unsent-work';
import { Button, EmptyState, Failure, Notice, Stack, Text, useColors } from '@/ui';
import { EntryScreen } from './entry-screen';
import { LostWorkOffer } from './lost-work-offer';
import { MailMark } from './mail-mark';
import { lossWarning } from './unsent-words';

/**
 * The sign-in screen's guard sends each visitor on: to the form, to onboarding or to a link's
 * target.
 */
const moveOn = (): void => router.replace('/sign-in');

interface Link {
  linkToken: string;
  target: string;
}

/** Opening a link spends nothing, because mail scanners open links too. */
export function LinkScreen(link: Link): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const signedIn = useSession() !== null;
  const { data: email, error, refetch } = useUncachedQuery(() => linkAddress(link.linkToken));

  let content = (
    <Stack centered>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="soft" level={1}>{t`Checking your link`}</Text>
    </Stack>
  );
  if (email !== undefined) content = <Question email={email} {...link} />;
  else if (hasErrorCode(error, 'link_expired', 'invalid_input')) {
    content = (
      <EmptyState
        icon="mail"
        title={t`This link no longer works`}
        body={t`It has expired, was already used, or was not copied in full.`}
      >
        <Button label={signedIn ? t`Go to Home` : t`Get a new link`} onPress={moveOn} />
      </EmptyState>
    );
  } else if (error) {
    content = (
      <EmptyState
        icon="cloud-off"
        title={t`Your link could not be checked`}
        body={failureMessage(error)}
      >
        <Button label={t`Try again`} onPress={() => void refetch()} />
        <Button label={t`Not now`} variant="quiet" onPress={moveOn} />
      </EmptyState>
    );
  }
  return <EntryScreen title={t`Sign in`}>{content}</EntryScreen>;
}

function Question({ email, linkToken, target }: Link & { email: string }): ReactElement {
  const { t } = useLingui();
  const current = useSession()?.user.email;
  const unsent = useUnsentWork();
  const warning = lossWarning(unsent);
  const request = useRequest();
  const [lostWork, setLostWork] = useState<LostWorkQuestion | null>(null);
  const switching = current !== undefined && current !== email;

  function accept(): void {
    request.run(async () => {
      // If unsent work has just been found, its warning is now showing, and a second press goes
      // ahead.
      if (switching && warning === null && (await unsent.counted()).total > 0) return;
      rememberTarget(target, Date.now());
      const question = await signIn(email, { linkToken });
      if (question) setLostWork(question);
      else moveOn();
    });
  }

  if (lostWork) return <LostWorkOffer question={lostWork} onSignedIn={moveOn} />;
  return (
    <>
      <Stack>
        <MailMark />
        <Text variant="heading" level={1}>{t`Sign in as ${email}?`}</Text>
        <Text color="soft">
          {switching
            ? t`This signs ${current} out of this device.`
            : t`Go ahead only if this is your address.`}
        </Text>
      </Stack>
      {switching && warning !== null && <Notice tone="late" title={warning} />}
      <Failure reason={request.failure} />
      <Stack gap="sm">
        <Button
          label={switching ? t`Switch account` : t`Sign in`}
          busy={request.busy}
          onPress={accept}
        />
        <Button
          label={switching ? t`Stay signed in` : t`Cancel`}
          variant="secondary"
          onPress={moveOn}
        />
      </Stack>
    </>
  );
}
