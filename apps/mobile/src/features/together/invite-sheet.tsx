import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { INVITATION_DAYS, type GuestRole } from '@tidy/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { useConnection, useJourneys } from '@/data/journeys';
import { useRemoteClient } from '@/data/remote';
import { shareLink } from '@/platform/sharing/share-link';
import { Button, Card, Failure, FormFields, Notice, Sheet, Stack, Text } from '@/ui';
import { RoleChoice } from './role-choice';
import { togetherFailure } from './together-failure';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const journeys = useJourneys();
  const { journeyId } = useConnection();
  const { api, refresh } = useRemoteClient();
  const [url, setUrl] = useState<string>();

  const form = useForm<{ role: GuestRole }>({
    stored: { role: 'helper' },
    async send({ values: { role } }) {
      const made = await api('POST /api/journeys/:id/invitations', {
        params: { id: journeyId },
        body: { role },
      });
      journeys.change({ invitedUntil: made.expiresAt });
      setUrl(made.url);
      void refresh('GET /api/journeys/:id/invitations');
    },
    explain: togetherFailure,
  });

  return (
    <Sheet title={url ? t`Your link is ready` : t`Invite someone`} onClose={onClose}>
      {url ? (
        <ReadyLink url={url} />
      ) : (
        <>
          <FormFields form={form}>
            <RoleChoice role={form.values.role} onChange={(role) => form.change({ role })} />
          </FormFields>
          <Notice
            icon="lock"
            title={t`Your farewell album stays private`}
            body={t`They will see your checklists, dates, notes, photos, sittings and bags. Only you can post or share your photos in the app.`}
          />
          <Failure reason={form.failure} />
          <Button label={t`Make a link`} busy={form.busy} onPress={form.submit} />
        </>
      )}
    </Sheet>
  );
}

function ReadyLink({ url }: { url: string }) {
  const { t } = useLingui();
  // Said here, since a toast would lie beneath the sheet.
  const [outcome, setOutcome] = useState('');
  const copied = () => setOutcome(t`Link copied`);
  const failed = () => setOutcome(t`That didn’t work. Select the link by hand.`);
  return (
    <>
      <Text color="soft">
        {plural(INVITATION_DAYS, {
          one: 'It lets one person join, and lasts # day. Send it now: it is shown only this once.',
          other:
            'It lets one person join, and lasts # days. Send it now: it is shown only this once.',
        })}
      </Text>
      <Card>
        <Text variant="small" selectable>
          {url}
        </Text>
      </Card>
      <Stack gap="sm">
        <Button
          icon="share"
          label={t`Send the link`}
          onPress={() => void shareLink(url).then((how) => how === 'copied' && copied(), failed)}
        />
        <Button
          variant="secondary"
          icon="link"
          label={t`Copy link`}
          onPress={() => void setStringAsync(url).then((ok) => (ok ? copied() : failed()), failed)}
        />
        <Text variant="small" color="soft" centered aria-live="polite">
          {outcome}
        </Text>
      </Stack>
    </>
  );
}
