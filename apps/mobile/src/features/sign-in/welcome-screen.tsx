import { useLingui } from '@lingui/react/macro';
import { CATEGORY_KINDS, cleanEmail, isEmail } from '@tidy/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDraft } from '@/data/drafts';
import { failureMessage } from '@/data/failure-message';
import { useRequest } from '@/data/request';
import { requestSignInMail, useExpiredEmail } from '@/data/session';
import { categoryLooks } from '@/features/journey';
import { Button, Header, Icon, Inline, Notice, Ring, Stack, Text, TextField } from '@/ui';
import { EntryScreen } from './entry-screen';

export function WelcomeScreen(): ReactElement {
  const { t } = useLingui();
  const expiredEmail = useExpiredEmail();
  const [email, setEmail] = useDraft('email', expiredEmail ?? '');
  const [malformed, setMalformed] = useState(false);
  const request = useRequest();

  function send(): void {
    if (!isEmail(email)) return setMalformed(true);
    request.run(async () => {
      await requestSignInMail(cleanEmail(email));
      router.push('/sign-in/code');
    });
  }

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
        <Header above={t`Home Tidying Organizer`} title={t`A home that holds only what you love`} />
        <Text color="soft">
          {t`Go through all you own in five steps, from clothing to keepsakes. We keep the list and the dates. It is free, and it works offline.`}
        </Text>
      </Stack>
      {expiredEmail !== null && (
        <Notice
          title={t`Please sign in again`}
          body={t`Your session has ended. Changes made on this device are kept, and will be sent once you are back.`}
        />
      )}
      <Stack gap="lg">
        <TextField
          label={t`E-mail address`}
          hint={t`New or returning, you need no password.`}
          error={malformed ? t`Enter an address like name@example.com.` : undefined}
          value={email}
          onChangeText={(text) => {
            setEmail(text);
            setMalformed(false);
          }}
          onSubmitEditing={send}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        {request.error !== undefined && (
          <Notice tone="danger" title={failureMessage(request.error)} />
        )}
        <Button label={t`Send me a code`} busy={request.busy} onPress={send} />
      </Stack>
    </EntryScreen>
  );
}
