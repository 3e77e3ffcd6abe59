import { useLingui } from '@lingui/react/macro';
import { hasErrorCode, type RouteReply } from '@tidy/api';
import { cleanText, textRules } from '@tidy/domain';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useSessionJourneys, type Journeys } from '@/data/journey';
import { offerPushesNext } from '@/data/offer-pushes-next';
import { useRequest } from '@/data/request';
import { beginJourney, publicApi, useSession } from '@/data/session';
import { useToday } from '@/data/today';
import { useLoaded } from '@/data/use-loaded';
import { NameField } from '@/features/account';
import { Skeleton } from '@/features/community';
import { forgetTarget, rememberTarget, useLinkToken } from '@/features/shell';
import { Button, EmptyScreen, Failure, Header, Screen, Text, textError } from '@/ui';
import { InvitationTerms } from './invitation-terms';
import { togetherFailure } from './together-failure';

type Preview = RouteReply<'POST /api/invitations/preview'>;

function moveOn(): void {
  forgetTarget();
  router.replace('/');
}

export function JoinScreen(): ReactElement {
  const token = useLinkToken();
  return <Link key={token} token={token} />;
}

function Link({ token }: { token: string }) {
  const { t } = useLingui();
  const {
    value: preview,
    error,
    retry,
  } = useLoaded(() => publicApi('POST /api/invitations/preview', { body: { token } }));
  const [justSpent, setJustSpent] = useState(false);
  const spent = justSpent || hasErrorCode(error, 'link_expired', 'invalid_input');

  if (!spent && error === undefined) {
    if (preview)
      return <Invitation token={token} preview={preview} onSpent={() => setJustSpent(true)} />;
    return (
      <Screen title={t`An invitation`}>
        <Header title={t`An invitation`} />
        <Skeleton />
      </Screen>
    );
  }
  return (
    <EmptyScreen
      icon={spent ? 'link' : 'cloud-off'}
      title={spent ? t`This invitation no longer works` : t`This did not load`}
      body={
        spent
          ? t`It has expired, or was already used or withdrawn. Ask whoever sent it for a new link.`
          : togetherFailure(error)
      }
    >
      {!spent && <Button label={t`Try again`} onPress={retry} />}
      <Button variant={spent ? 'primary' : 'quiet'} label={t`Go to Home`} onPress={moveOn} />
    </EmptyScreen>
  );
}

interface InvitationProps {
  token: string;
  preview: Preview;
  onSpent: () => void;
}

function Invitation({ token, preview, onSpent }: InvitationProps) {
  const { t } = useLingui();
  const { ownerName: name, journeyName, role } = preview;
  const user = useSession()?.user;
  const journeys = useSessionJourneys();
  const today = useToday();
  const request = useRequest(togetherFailure);
  const nameField = useRef<TextInputInstance>(null);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const newcomer = user?.journeyId === null;
  const nameError = newcomer ? textError(textRules.displayName, typed) : undefined;
  const email = user?.email;

  async function accept({ api, put, show, session }: Journeys): Promise<void> {
    if (newcomer) {
      const displayName = cleanText(textRules.displayName, typed);
      await offerPushesNext(session.user.id);
      await beginJourney({ displayName, startDate: today, dormant: true });
    }
    try {
      const summary = await api('POST /api/invitations/acceptance', { body: { token } });
      put(summary);
      await show(summary.id);
      moveOn();
    } catch (error) {
      if (!hasErrorCode(error, 'link_expired')) throw error;
      onSpent();
    }
  }

  function join(): void {
    setTried(true);
    if (nameError) return nameField.current?.focus();
    if (journeys) return request.run(() => accept(journeys));
    rememberTarget(`/join#token=${token}`, Date.now());
    router.replace('/sign-in');
  }

  const title =
    role === 'helper'
      ? t`${name} invites you to help tidy`
      : t`${name} invites you to follow along`;
  return (
    <Screen
      title={title}
      footer={
        <>
          <Failure reason={request.failure} />
          <Button
            label={user ? t`Join this journey` : t`Sign in to join`}
            busy={request.busy}
            onPress={join}
          />
          <Button variant="quiet" label={t`Not now`} onPress={moveOn} />
        </>
      }
    >
      <Header above={journeyName ?? t`Tidy together`} title={title} />
      {newcomer && (
        <NameField
          ref={nameField}
          value={typed}
          error={tried ? nameError : undefined}
          onChangeText={setTyped}
          onSubmitEditing={join}
        />
      )}
      <InvitationTerms name={name} role={role} />
      <Text variant="small" color="soft">
        {t`You keep a journey of your own as well, and can leave this one whenever you like.`}
      </Text>
      {email !== undefined && <Text variant="small" color="soft">{t`Signed in as ${email}`}</Text>}
    </Screen>
  );
}
