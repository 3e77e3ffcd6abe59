import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@tidy/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSessionJourneys, type Journeys } from '@/data/journeys';
import { forgetTarget } from '@/data/link-target';
import { useUncachedQuery } from '@/data/request';
import { publicApi } from '@/data/session';
import { Skeleton } from '@/features/community';
import { useLinkToken } from '@/features/shell';
import { Button, EmptyScreen, Header, Screen } from '@/ui';
import { AlreadyIn } from './already-in';
import { InvitationOffer } from './invitation-offer';
import { togetherFailure } from './together-failure';

function moveOn(): void {
  forgetTarget();
  router.replace('/');
}

const isSpent = (error: unknown): boolean => hasErrorCode(error, 'link_expired', 'invalid_input');

/** `preview` is null once the link is spent, and `joined` is its journey if the user is in it. */
async function readInvitation(token: string, journeys: Journeys | null) {
  const request = { body: { token } };
  const [preview, membership] = await Promise.all([
    publicApi('POST /api/invitations/preview', request).catch((error: unknown) => {
      if (isSpent(error)) return null;
      throw error;
    }),
    journeys?.api('POST /api/invitations/membership', request),
  ]);
  return { preview, joined: membership?.journey };
}

export function JoinScreen(): ReactElement {
  const token = useLinkToken();
  const journeys = useSessionJourneys();
  return <Link key={`${token} ${journeys?.session.user.id}`} token={token} journeys={journeys} />;
}

function Link({ token, journeys }: { token: string; journeys: Journeys | null }) {
  const { t } = useLingui();
  const { data, error, refetch } = useUncachedQuery(() => readInvitation(token, journeys));
  const { preview, joined } = data ?? {};
  const [justSpent, setJustSpent] = useState(false);
  const spent = justSpent || preview === null || isSpent(error);
  const promotes = joined?.role === 'watcher' && preview?.role === 'helper';

  if (journeys && joined && !promotes) {
    return <AlreadyIn journey={joined} journeys={journeys} onDone={moveOn} />;
  }
  if (!spent && error === null) {
    if (preview)
      return (
        <InvitationOffer
          token={token}
          preview={preview}
          onSpent={() => setJustSpent(true)}
          onDone={moveOn}
        />
      );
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
      {!spent && <Button label={t`Try again`} onPress={() => void refetch()} />}
      <Button variant={spent ? 'primary' : 'quiet'} label={t`Go to Home`} onPress={moveOn} />
    </EmptyScreen>
  );
}
