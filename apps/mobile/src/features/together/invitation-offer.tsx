import { useLingui } from '@lingui/react/macro';
import { hasErrorCode, type RouteReply } from '@tidy/api';
import { cleanText, isolateName, textRules } from '@tidy/domain';
import { readableEmail } from '@tidy/domain/email';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useSessionJourneys, type Journeys } from '@/data/journeys';
import { rememberTarget } from '@/data/link-target';
import { offerPushesNext } from '@/data/offer-pushes-next';
import { useRequest } from '@/data/request';
import { beginJourney, useSession } from '@/data/session';
import { useToday } from '@/data/today';
import { NameField } from '@/features/accounts';
import { textError } from '@/formats/input-errors';
import { Button, Failure, Header, Screen, Text } from '@/ui';
import { InvitationTerms } from './invitation-terms';
import { togetherFailure } from './together-failure';

interface InvitationOfferProps {
  token: string;
  preview: RouteReply<'POST /api/invitations/preview'>;
  onSpent: () => void;
  /** The user has joined, or chosen not to. */
  onDone: () => void;
}

export function InvitationOffer({
  token,
  preview,
  onSpent,
  onDone,
}: InvitationOfferProps): ReactElement {
  const { t } = useLingui();
  const { ownerName, journeyName, role } = preview;
  const name = isolateName(ownerName);
  const user = useSession()?.user;
  const journeys = useSessionJourneys();
  const today = useToday();
  const request = useRequest(togetherFailure);
  const nameField = useRef<TextInputInstance>(null);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const newcomer = user?.journeyId === null;
  const nameError = newcomer ? textError(textRules.displayName, typed) : undefined;
  const email = user ? readableEmail(user.email) : undefined;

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
      onDone();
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
          <Button variant="quiet" label={t`Not now`} onPress={onDone} />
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
