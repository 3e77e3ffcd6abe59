import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJourney } from '@/data/journey';
import { useUser } from '@/data/session';
import { useToday } from '@/data/today';
import { overallLabel, percentText } from '@/features/journey';
import {
  Avatar,
  calendarDay,
  Card,
  Header,
  IconButton,
  Inline,
  Ring,
  Screen,
  SectionTitle,
  Stack,
  Text,
} from '@/ui';
import { Badges } from './badges';

export function ProfileScreen(): ReactElement {
  const { t } = useLingui();
  const { displayName, idealLifeGoal, goalsPrivate } = useUser();
  const journey = useJourney();
  const today = useToday();
  const name = displayName ?? '';
  const start = calendarDay(journey.startDate, today);
  const percent = journey.overallPercent;

  return (
    <Screen title={t`Profile`}>
      <Header
        title={t`Profile`}
        trailing={
          <IconButton
            label={t`Settings`}
            icon="settings"
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <Inline gap="lg">
        <Avatar name={name} size="large" />
        <Stack gap="xs" style={styles.words}>
          <Text variant="heading" level={2}>
            {name}
          </Text>
          <Text color="soft">
            {journey.startDate > today ? t`Starts on ${start}` : t`Tidying since ${start}`}
          </Text>
        </Stack>
      </Inline>
      {idealLifeGoal ? (
        <Card>
          <SectionTitle>{t`My ideal life`}</SectionTitle>
          <Text variant="quote">{idealLifeGoal}</Text>
          <Text variant="small" color="soft">
            {goalsPrivate
              ? t`Only you can see this.`
              : t`Visible to other members on your profile.`}
          </Text>
        </Card>
      ) : null}
      <Card>
        <Inline gap="lg">
          <Ring percent={percent} size="large" label={t`${percent}% overall`}>
            <Text variant="strong" allowFontScaling={false}>
              {percentText(percent)}
            </Text>
          </Ring>
          <Stack gap="xs" style={styles.words}>
            <Text variant="heading" level={2}>{t`Overall progress`}</Text>
            <Text color="soft">{overallLabel(journey)}</Text>
          </Stack>
        </Inline>
      </Card>
      <Badges categories={journey.categories} today={today} />
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
