import { useLingui } from '@lingui/react/macro';
import { localDay } from '@tidy/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJourney } from '@/data/journeys';
import { useRemote } from '@/data/remote';
import { useToday } from '@/data/today';
import { useFreshUser } from '@/data/use-fresh-user';
import { goalsAudience } from '@/features/accounts';
import { Skeleton } from '@/features/community';
import { AlbumRow } from '@/features/farewells';
import { LookingBack } from '@/features/looking-back';
import { briefDay, calendarDay } from '@/formats/days';
import { Button, Inline, SectionTitle, Stack, Text } from '@/ui';
import { Achievements } from './achievements';
import { IdealLife } from './ideal-life';
import { Identity } from './identity';
import { MemberPosts } from './member-posts';
import { OwnGoals } from './own-goals';

/** Only the counts, the goals and the posts need the server. */
export function OwnProfile({ heading }: { heading: ReactNode }): ReactElement {
  const { t } = useLingui();
  const user = useFreshUser();
  const { startDate, overallPercent, categories } = useJourney();
  const today = useToday();
  const { data: profile, error } = useRemote('GET /api/users/:id', { params: { id: user.id } });
  // The link that came with the session may have expired.
  const { avatarUrl } = profile?.avatarPhotoId === user.avatarPhotoId ? profile : user;
  const start = calendarDay(startDate, today);
  const badges = categories
    .filter(({ status }) => status === 'completed')
    .map(({ kind, completedAt }) => ({
      kind,
      day: completedAt ? briefDay(localDay(new Date(completedAt)), today) : undefined,
    }));

  return (
    <MemberPosts
      id={user.id}
      none={t`Nothing posted yet. Share a before and after when you feel like it.`}
    >
      {heading}
      <Stack gap="xs">
        <Identity
          person={{ ...user, displayName: user.displayName ?? '', avatarUrl }}
          level={2}
          detail={startDate > today ? t`Starts on ${start}` : t`Tidying since ${start}`}
          counts={profile}
        />
        <Button
          variant="secondary"
          icon="pencil"
          label={t`Edit profile`}
          onPress={() => router.navigate('/profile/edit')}
        />
      </Stack>
      <Achievements percent={overallPercent} badges={badges} />
      <LookingBack />
      <AlbumRow />
      <Stack gap="sm">
        <Inline gap="xs" style={styles.heading}>
          <SectionTitle>{t`Goals`}</SectionTitle>
          <Text variant="small" color="soft">
            {goalsAudience(user.goalsPrivate)}
          </Text>
        </Inline>
        <IdealLife text={user.idealLifeGoal} />
        {profile ? <OwnGoals goals={profile.goals} /> : !error && <Skeleton rows={1} />}
      </Stack>
    </MemberPosts>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
