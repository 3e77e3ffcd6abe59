import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { useJourney, useSyncStatus } from '@/data/journey';
import { useUser } from '@/data/session';
import { SyncPill } from '@/features/journey';
import { SignOutButton } from '@/features/sign-in';
import {
  formatDay,
  goBack,
  Header,
  Icon,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  Stack,
  TopBar,
} from '@/ui';
import { StartDateSheet } from './start-date-sheet';

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  const { email } = useUser();
  const journey = useJourney();
  const { waiting } = useSyncStatus();
  const [changingStart, setChangingStart] = useState(false);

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
      <Stack gap="sm">
        <SectionTitle>{t`Journey`}</SectionTitle>
        <RowGroup>
          <Row
            icon="calendar"
            label={t`Start date`}
            value={formatDay(journey.startDate, 'full')}
            trailing={<Icon name="chevron-right" color="soft" />}
            onPress={() => setChangingStart(true)}
          />
        </RowGroup>
      </Stack>
      <Stack gap="sm">
        <SectionTitle>{t`Account`}</SectionTitle>
        <RowGroup>
          <Row icon="mail" label={t`E-mail`} value={email} />
          <Row
            icon="refresh-cw"
            label={t`Your changes`}
            value={plural(waiting, { 0: 'All sent', one: '# waiting', other: '# waiting' })}
          />
        </RowGroup>
      </Stack>
      <SignOutButton variant="secondary" />
      {changingStart && (
        <StartDateSheet journey={journey} onClose={() => setChangingStart(false)} />
      )}
    </Screen>
  );
}
