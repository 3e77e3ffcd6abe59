import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { changeUser, useUser } from '@/data/session';
import { communityFailure } from '@/features/community';
import { Button, Failure, Row, RowGroup, Sheet, Text } from '@/ui';

/** Runs `write` at once, or after the rules have been accepted. Render the sheet that it gives. */
export function useAfterRules(write: () => void): [start: () => void, sheet: ReactElement | false] {
  const { rulesAccepted } = useUser();
  const [asking, setAsking] = useState(false);
  return [
    () => (rulesAccepted ? write() : setAsking(true)),
    asking && <RulesSheet onAccepted={write} onClose={() => setAsking(false)} />,
  ];
}

function RulesSheet({ onAccepted, onClose }: { onAccepted: () => void; onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm({
    stored: {},
    send: () => changeUser({ rulesAccepted: true }),
    // Whoever closed the sheet meanwhile has gone back to writing, so nothing is posted then.
    onSent() {
      onClose();
      onAccepted();
    },
    explain: communityFailure,
  });

  function readRules(): void {
    onClose();
    router.navigate('/pages/rules');
  }

  return (
    <Sheet title={t`Before you first post`} onClose={onClose}>
      <Text color="soft">{t`People show their homes here, mess and all. A few things keep that feeling safe.`}</Text>
      <RowGroup>
        <Row icon="heart" label={t`Be kind`} detail={t`Cheer people on, and advise when asked.`} />
        <Row
          icon="eye-off"
          label={t`Keep private things private`}
          detail={t`No addresses, letters or others’ faces.`}
        />
        <Row
          icon="house"
          label={t`Share what is yours`}
          detail={t`Your own photos, and nothing for sale.`}
        />
        <Row
          icon="flag"
          label={t`Tell us if something is wrong`}
          detail={t`Editors read every report, and may hide posts or suspend a member.`}
        />
      </RowGroup>
      <Button label={t`Read the community rules`} variant="quiet" onPress={readRules} />
      <Failure reason={form.failure} />
      <Button label={t`Agree and post`} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
