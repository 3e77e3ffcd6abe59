import { Trans, useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { navigate, useLocationProperty } from 'wouter/use-browser-location';
import { failureMessage } from '../../data/messages.ts';
import { api, signIn } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Brand } from '../../ui/brand.tsx';
import { Button } from '../../ui/button.tsx';
import { Notice, Page } from '../../ui/page.tsx';

export function useLinkToken(): string | null {
  return new URLSearchParams(useLocationProperty(() => location.hash).slice(1)).get('token');
}

const dropLink = (): void => navigate(location.pathname, { replace: true });

/** Asks before it spends the link, because mail scanners open links too. */
export function LinkSignIn({ linkToken }: { linkToken: string }): ReactNode {
  const { t } = useLingui();
  const owner = useQuery({
    queryKey: ['sign-in-link', linkToken],
    queryFn: () => api('POST /api/sign-in/link', { body: { linkToken } }),
  });
  const attempt = useAction(() => signIn({ linkToken }), { inForm: true, onDone: dropLink });
  const email = owner.data?.email;
  const error = attempt.error ?? owner.error;
  return (
    <main className="entrance">
      <Brand />
      <Page title={t`Sign in`} lead={email && t`Open the console as ${email}?`}>
        {error && <Notice>{failureMessage(error)}</Notice>}
        {email && (
          <Button look="primary" busy={attempt.isPending} onClick={() => attempt.mutate()}>
            <Trans>Sign in</Trans>
          </Button>
        )}
        <Button onClick={dropLink}>{error ? t`Start again` : t`Cancel`}</Button>
      </Page>
    </main>
  );
}
