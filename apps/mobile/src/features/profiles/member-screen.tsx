import { useLingui } from '@lingui/react/macro';
import type { Profile } from '@tidy/api';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRemote } from '@/data/remote';
import { useUser } from '@/data/session';
import { FollowButton, ReportSheet, Unloaded } from '@/features/community';
import { SyncPill } from '@/features/journeys';
import { goBack } from '@/go-back';
import { Header, IconButton, Menu, Row, RowGroup, Screen, Section, Stack, TopBar } from '@/ui';
import { Achievements } from './achievements';
import { IdealLife } from './ideal-life';
import { Identity } from './identity';
import { MemberPosts } from './member-posts';
import { OwnProfile } from './own-profile';

const leave = (): void => goBack('/community');

export function MemberScreen(): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (id !== useUser().id) return <OtherMember key={id} id={id} />;
  return (
    <Screen title={t`Profile`} scrolls={false} topBar={<TopBar onBack={leave} />}>
      <OwnProfile heading={<Header title={t`Profile`} />} />
    </Screen>
  );
}

function OtherMember({ id }: { id: string }) {
  const { t } = useLingui();
  const { data: profile, error, refetch } = useRemote('GET /api/users/:id', { params: { id } });
  const [sheet, setSheet] = useState<'menu' | 'report'>();
  const close = (): void => setSheet(undefined);
  if (!profile) {
    return (
      <Screen title={t`Profile`} topBar={<TopBar onBack={leave} />}>
        <Unloaded error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  }

  const title = profile.displayName;
  const options = (
    <IconButton label={t`Options for ${title}`} icon="ellipsis" onPress={() => setSheet('menu')} />
  );
  return (
    <Screen
      title={title}
      scrolls={false}
      topBar={
        <TopBar onBack={leave} trailing={options}>
          <SyncPill />
        </TopBar>
      }
    >
      <MemberPosts id={id} none={t`Nothing posted yet.`}>
        <Stack gap="xs">
          <Identity person={profile} level={1} counts={profile} />
          <FollowButton person={profile} />
        </Stack>
        <Achievements
          percent={profile.overallPercent}
          badges={profile.badges.map((kind) => ({ kind }))}
        />
        <SharedGoals profile={profile} />
      </MemberPosts>
      {sheet === 'menu' && (
        <Menu
          title={title}
          onClose={close}
          actions={[{ label: t`Report`, icon: 'flag', onPress: () => setSheet('report') }]}
        />
      )}
      {sheet === 'report' && <ReportSheet targetType="profile" targetId={id} onClose={close} />}
    </Screen>
  );
}

function SharedGoals({ profile: { idealLifeGoal, goals } }: { profile: Profile }) {
  const { t } = useLingui();
  if (!idealLifeGoal && goals.length === 0) return null;
  return (
    <Section title={t`Goals`}>
      <IdealLife text={idealLifeGoal} />
      {goals.length > 0 && (
        <RowGroup>
          {goals.map(({ id, text, achieved }) => (
            <Row
              key={id}
              label={text}
              value={achieved ? t`Achieved` : undefined}
              valueColor="accent"
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
