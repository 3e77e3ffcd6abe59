import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { LANGUAGE_NAMES } from '@tidy/domain/languages';
import { readableEmail } from '@tidy/domain/email';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useJourney, useMay } from '@/data/journeys';
import { useUser } from '@/data/session';
import { useUnsentWork } from '@/data/unsent-work';
import { DeleteAccountSheet, DownloadSheet } from '@/features/accounts';
import { CheckUpsSwitch } from '@/features/check-ups';
import { JourneySwitch, openPlan, SyncPill } from '@/features/journeys';
import { LanguageSheet } from '@/features/language';
import { PageLinks, SignOutButton, unfinishedWork } from '@/features/sign-in';
import { formatDay } from '@/formats/days';
import { goBack } from '@/go-back';
import { currentLanguage } from '@/i18n';
import { Header, OpeningRow, Row, RowGroup, Screen, Section, TopBar } from '@/ui';
import { NotificationSettings } from './notification-settings';
import { StartDateSheet } from './start-date-sheet';

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  const email = readableEmail(useUser().email);
  const journey = useJourney();
  const may = useMay();
  const unsent = useUnsentWork();
  const waiting = unsent.total;
  const [sheet, setSheet] = useState<'start' | 'language' | 'download' | 'delete'>();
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
        <JourneySwitch />
        <RowGroup>
          {may.plan && (
            <OpeningRow
              icon="calendar"
              label={t`Start date`}
              value={formatDay(journey.startDate, 'full')}
              onPress={() => setSheet('start')}
            />
          )}
          {may.plan && <OpeningRow icon="clock" label={t`Your plan`} onPress={openPlan} />}
          <OpeningRow
            icon="users"
            label={t`Tidy together`}
            onPress={() => router.navigate('/together')}
          />
          <OpeningRow
            icon="house"
            label={t`Your journeys`}
            onPress={() => router.navigate('/journeys')}
          />
          <OpeningRow
            icon="link"
            label={t`Calendar`}
            onPress={() => router.navigate('/calendar')}
          />
          {may.arrange && (
            <OpeningRow
              icon="rotate-ccw"
              label={t`Recently deleted`}
              onPress={() => router.navigate('/recently-deleted')}
            />
          )}
          {may.checkUp && <CheckUpsSwitch journey={journey} />}
          <Row
            icon="refresh-cw"
            label={t`Your changes`}
            detail={unfinishedWork(unsent) || undefined}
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
            icon="globe"
            label={t`Language`}
            value={LANGUAGE_NAMES[currentLanguage()]}
            onPress={() => setSheet('language')}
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
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'download' && <DownloadSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}
