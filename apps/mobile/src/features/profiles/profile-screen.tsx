import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJourneySummary } from '@/data/journeys';
import { JourneySwitch, SyncPill } from '@/features/journeys';
import { Header, IconButton, Screen, space, Stack } from '@/ui';
import { OwnProfile } from './own-profile';

export function ProfileScreen(): ReactElement {
  const { t } = useLingui();
  const earlier = Boolean(useJourneySummary()?.endedAt);
  const settings = (
    <IconButton label={t`Settings`} icon="settings" onPress={() => router.navigate('/settings')} />
  );
  return (
    <Screen title={t`Profile`} scrolls={false}>
      <OwnProfile
        heading={
          <Stack style={styles.headroom}>
            <Header title={t`Profile`} trailing={settings} />
            {earlier && <JourneySwitch />}
            <SyncPill />
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ headroom: { paddingTop: space.xl } });
