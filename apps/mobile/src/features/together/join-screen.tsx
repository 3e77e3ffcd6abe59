import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@tidy/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { forgetTarget } from '@/data/link-target';
import { publicApi } from '@/data/session';
import { useLoaded } from '@/data/use-loaded';
import { Skeleton } from '@/features/community';
import { useLinkToken } from '@/features/shell';
import { Button, EmptyScreen, Header, Screen } from '@/ui';
import { InvitationOffer } from './invitation-offer';
import { togetherFailure } from './together-failure';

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
      {!spent && <Button label={t`Try again`} onPress={retry} />}
      <Button variant={spent ? 'primary' : 'quiet'} label={t`Go to Home`} onPress={moveOn} />
    </EmptyScreen>
  );
}
