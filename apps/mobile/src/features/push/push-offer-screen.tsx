import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactElement } from 'react';
import { useRequest } from '@/data/request';
import { useUser } from '@/data/session';
import { EntryScreen } from '@/features/sign-in';
import { formatHour } from '@/formats/times';
import { Button, Header, Icon, Ring, Row, RowGroup, Stack, Text } from '@/ui';
import { allowPushes, refreshPushes, usePushStatus } from './device-pushes';
import { PushNotice } from './push-notice';

/** Onboarding's last step. The system asks only once, so the reasons come first. */
export function PushOfferScreen({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useLingui();
  const time = formatHour(useUser().reminderHour);
  const needsInstall = usePushStatus() === 'needs-install';
  const request = useRequest();
  useEffect(() => void refreshPushes(), []);

  const title = t`Would you like reminders?`;
  return (
    <EntryScreen title={title}>
      <Stack>
        <Ring percent={100} color="accent" size="large">
          <Icon name="bell" color="accent" size="large" />
        </Ring>
        <Header above={t`Your checklists are ready`} title={title} />
        <Text color="soft">{t`A nudge on the right day helps you finish. You can change each of these in Settings.`}</Text>
      </Stack>
      <RowGroup>
        <Row
          icon="calendar"
          label={t`Your next small step`}
          detail={t`At ${time}, when something is due or has slipped.`}
        />
        <Row
          icon="heart"
          label={t`Kind words`}
          detail={t`When someone cheers you on or replies.`}
        />
        <Row icon="book-open" label={t`News`} detail={t`Now and then, from the editors.`} />
      </RowGroup>
      {needsInstall ? (
        <Stack>
          <PushNotice />
          <Button label={t`Continue`} onPress={onDone} />
        </Stack>
      ) : (
        <Stack gap="sm">
          <Button
            label={t`Turn on notifications`}
            busy={request.busy}
            onPress={() => request.run(() => allowPushes().finally(onDone))}
          />
          <Button label={t`Not now`} variant="quiet" onPress={onDone} />
        </Stack>
      )}
    </EntryScreen>
  );
}
