import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useJourney, useSyncStatus } from '@/data/journey';
import { useUnsentPhotoCount } from '@/data/photos';
import { useUser } from '@/data/session';
import { DeleteAccountSheet, DownloadSheet } from '@/features/account';
import { CheckUpsSwitch } from '@/features/check-ups';
import { openPlan, SyncPill } from '@/features/journey';
import { PageLinks, SignOutButton } from '@/features/sign-in';
import { formatDay, goBack, Header, Row, RowGroup, Screen, TopBar } from '@/ui';
import { NotificationSettings } from './notification-settings';
import { OpeningRow, Section } from './section';
import { StartDateSheet } from './start-date-sheet';

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  const { email } = useUser();
  const journey = useJourney();
  const waiting = useSyncStatus().waiting + useUnsentPhotoCount();
  const [sheet, setSheet] = useState<'start' | 'download' | 'delete'>();
  const close = (): void => setSheet(undefined);

  return (
    <Screen
      title={t`Settings`}
      topBar={
        <TopBar onBack={() => goBack('/profile')}>
          <SyncPill />
        </TopBar>
      }
    >
      <Header title={t`Settings`} />
      <NotificationSettings />
      <Section title={t`Journey`}>
        <RowGroup>
          <OpeningRow
            icon="calendar"
            label={t`Start date`}
            value={formatDay(journey.startDate, 'full')}
            onPress={() => setSheet('start')}
          />
          <OpeningRow icon="clock" label={t`Your plan`} onPress={openPlan} />
          <OpeningRow
            icon="link"
            label={t`Calendar`}
            onPress={() => router.navigate('/calendar')}
          />
          <CheckUpsSwitch journey={journey} />
          <Row
            icon="refresh-cw"
            label={t`Your changes`}
            value={plural(waiting, { 0: 'All sent', one: '# waiting', other: '# waiting' })}
          />
        </RowGroup>
      </Section>
      <Section title={t`Account`}>
        <RowGroup>
          <OpeningRow
            icon="mail"
            label={t`E-mail`}
            value={email}
            onPress={() => router.navigate('/account/address')}
          />
          <OpeningRow
            icon="smartphone"
            label={t`Signed-in devices`}
            onPress={() => router.navigate('/account/devices')}
          />
          <OpeningRow
            icon="download"
            label={t`Download everything`}
            onPress={() => setSheet('download')}
          />
          <OpeningRow
            icon="trash"
            color="danger"
            label={t`Delete account`}
            onPress={() => setSheet('delete')}
          />
        </RowGroup>
      </Section>
      <SignOutButton variant="secondary" />
      <PageLinks />
      {sheet === 'start' && <StartDateSheet journey={journey} onClose={close} />}
      {sheet === 'download' && <DownloadSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}
