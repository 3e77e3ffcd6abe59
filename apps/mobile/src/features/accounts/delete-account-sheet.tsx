import { useLingui } from '@lingui/react/macro';
import { readableEmail } from '@tidy/domain/email';
import { useState, type ReactElement } from 'react';
import { useJourneyList } from '@/data/journeys';
import { useRequest } from '@/data/request';
import { useUser } from '@/data/session';
import { deleteAccount } from '@/data/session/account';
import { hasGuests } from '@/data/storage/journey-list';
import { Button, Failure, Row, RowGroup, Sheet, Stack, Text } from '@/ui';
import { SwitchRow } from '@/ui/forms/switch-row';
import { Download } from './download';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { email: address, journeyId } = useUser();
  const email = readableEmail(address);
  const hosts = useJourneyList(({ items }) =>
    items.some((each) => each.role === 'owner' && hasGuests(each)),
  );
  const [understood, setUnderstood] = useState(false);
  const request = useRequest();

  return (
    <Sheet title={t`Delete your account?`} onClose={onClose}>
      <RowGroup>
        <Row
          icon="eye-off"
          label={t`At once`}
          detail={t`Every device is signed out, and other members stop seeing you.`}
        />
        {hosts && (
          <Row
            icon="users"
            label={t`Your guests lose your journey`}
            detail={t`It leaves their devices, with the notes and photos that they added.`}
          />
        )}
        <Row
          icon="trash"
          label={t`Within a day`}
          detail={t`Your checklists, notes, photos, posts and comments are erased. A mail to ${email} confirms it.`}
        />
        <Row
          icon="clock"
          label={t`Within 28 days`}
          detail={t`The last automatic backup of them expires.`}
        />
      </RowGroup>
      {journeyId !== null && (
        <Stack gap="sm">
          <Text color="soft">{t`To keep your notes and photos, download them first and wait for the file.`}</Text>
          <Download variant="secondary" />
        </Stack>
      )}
      <RowGroup>
        <SwitchRow
          label={t`I know this cannot be undone`}
          on={understood}
          onChange={setUnderstood}
        />
      </RowGroup>
      <Failure reason={request.failure} />
      <Stack gap="sm">
        <Button
          label={t`Delete my account`}
          variant="danger"
          disabled={!understood}
          busy={request.busy}
          onPress={() => request.run(deleteAccount)}
        />
        <Button label={t`Keep my account`} variant="quiet" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
