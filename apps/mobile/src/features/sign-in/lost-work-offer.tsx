import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { useRequest } from '@/data/request';
import type { LostWorkQuestion } from '@/data/session/sign-in';
import { Button, Failure, Header, Stack, Text } from '@/ui';

interface LostWorkOfferProps {
  question: LostWorkQuestion;
  onSignedIn?: () => void;
}

/** The last step of a sign-in on a device that holds an account which a restore lost. */
export function LostWorkOffer({ question, onSignedIn }: LostWorkOfferProps): ReactElement {
  const { t } = useLingui();
  const { email, displayName } = question.former;
  const name = displayName ?? email;
  const request = useRequest();
  const [bringing, setBringing] = useState(true);

  function answer(bringAlong: boolean): void {
    request.run(async () => {
      setBringing(bringAlong);
      await question.answer(bringAlong);
      onSignedIn?.();
    });
  }

  return (
    <>
      <Stack>
        <Header title={t`Bring back your earlier work?`} />
        <Text color="soft">{t`The server was restored from a backup, and no longer has the account of ${name}. Its ticks, notes and photos are still on this device.`}</Text>
        <Text color="soft">{t`If they are yours, they can go into your account as ${email}. Otherwise they stay here, and nothing of them is sent.`}</Text>
      </Stack>
      <Failure reason={request.failure} />
      <Stack gap="sm">
        <Button
          label={t`Bring it back`}
          busy={request.busy && bringing}
          onPress={() => answer(true)}
        />
        <Button
          label={t`Go on without it`}
          variant="secondary"
          busy={request.busy && !bringing}
          onPress={() => answer(false)}
        />
      </Stack>
    </>
  );
}
