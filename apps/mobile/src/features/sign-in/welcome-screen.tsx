import { useLingui } from '@lingui/react/macro';
import { loadSchemas } from '@tidy/api';
import { CATEGORY_KINDS } from '@tidy/domain';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { cameToJoin } from '@/data/link-target';
import { beginSignIn, useAccountDeleted, useKeptUsers } from '@/data/session';
import { categoryLooks } from '@/features/journeys';
import { Header, Icon, Inline, Notice, Ring, Stack, Text } from '@/ui';
import { AddressForm, useAddressForm } from './address-form';
import { EntryScreen } from './entry-screen';
import { KeptWork } from './kept-work';
import { LanguageButton } from './language-button';
import { PageLinks } from './page-links';

async function sendCode(email: string): Promise<void> {
  await beginSignIn(email);
  router.push('/sign-in/code');
}

export function WelcomeScreen(): ReactElement {
  const { t } = useLingui();
  const kept = useKeptUsers();
  const form = useAddressForm({ draft: 'sign-in', suggested: kept[0]?.email, sendCode });
  const accountDeleted = useAccountDeleted();
  const [invited] = useState(() => cameToJoin(Date.now()));
  // The reply's schemas are fetched while the address is typed. If that fails, the reply fetches
  // them again.
  useEffect(() => void loadSchemas().catch(() => {}), []);

  return (
    <EntryScreen title={t`Sign in`}>
      <Inline gap="sm">
        {CATEGORY_KINDS.map((kind) => (
          <Ring key={kind} percent={100} color={kind} size="small">
            <Icon name={categoryLooks[kind].icon} color={kind} />
          </Ring>
        ))}
      </Inline>
      <Stack>
        <Header
          above={t`Home Tidying Organizer`}
          title={invited ? t`Sign in to join` : t`A home that holds only what you love`}
        />
        <Text color="soft">
          {invited
            ? t`We send you a code, and then bring you back to the invitation.`
            : t`Go through all you own in five steps, from clothing to keepsakes. We keep the list and the dates. It is free, and it works offline.`}
        </Text>
      </Stack>
      {kept.map((user) => (
        <KeptWork key={user.id} user={user} />
      ))}
      {accountDeleted && (
        <Notice
          title={t`Your account is deleted`}
          body={t`It is gone from this device. The server erases it within a day of the deletion, and confirms that by e-mail.`}
        />
      )}
      <Stack>
        <AddressForm
          label={t`E-mail address`}
          hint={t`New or returning, you need no password.`}
          form={form}
        />
        <PageLinks />
        <LanguageButton />
      </Stack>
    </EntryScreen>
  );
}
