import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { usePaged, useRemote } from '@/data/remote';
import { PagedList, PersonRow, RefreshButton } from '@/features/community';
import { goBack } from '@/go-back';
import { EmptyState, Header, Screen, TopBar } from '@/ui';

export function FollowersScreen(): ReactElement {
  const { t } = useLingui();
  return <People relation="followers" title={t`Followers`} none={t`No followers yet`} />;
}

export function FollowingScreen(): ReactElement {
  const { t } = useLingui();
  return <People relation="following" title={t`Following`} none={t`Not following anyone yet`} />;
}

interface PeopleProps {
  relation: 'followers' | 'following';
  title: string;
  none: string;
}

function People({ relation, title, none }: PeopleProps) {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: profile } = useRemote('GET /api/users/:id', { params: { id } });
  const list = usePaged(`GET /api/users/:id/${relation}`, { params: { id }, query: {} });
  return (
    <Screen
      title={title}
      scrolls={false}
      topBar={
        <TopBar
          onBack={() => goBack(`/users/${id}`)}
          trailing={<RefreshButton onRefresh={list.refresh} />}
        />
      }
    >
      <PagedList
        list={list}
        renderItem={(person) => <PersonRow person={person} />}
        header={<Header above={profile?.displayName} title={title} />}
        empty={
          <EmptyState
            icon="circle-user"
            title={none}
            body={t`Members find each other through their posts in the community.`}
          />
        }
      />
    </Screen>
  );
}
