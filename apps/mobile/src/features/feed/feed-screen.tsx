import { useLingui } from '@lingui/react/macro';
import type { Post } from '@tidy/api';
import type { PostType } from '@tidy/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFlags, useOffline, usePaged, useRemoteClient } from '@/data/remote';
import { useUser } from '@/data/session';
import { PagedList, RefreshButton } from '@/features/community';
import { PostCard, SuspendedNotice } from '@/features/posts';
import { Button, Column, EmptyState, Header, IconButton, Screen, space } from '@/ui';
import { Chips, Segmented } from '@/ui/forms/choices';
import { Highlights } from './highlights';
import { Suggestions } from './suggestions';

type Scope = 'following' | 'everyone';

const renderPost = (post: Post): ReactElement => <PostCard post={post} />;

export function FeedScreen(): ReactElement {
  const { t } = useLingui();
  const { everyoneFeed } = useFlags();
  const { refresh: refreshRoutes } = useRemoteClient();
  const { suspended } = useUser();
  const cannotPost = useOffline() || suspended;
  const [wantedScope, setScope] = useState<Scope>('following');
  const [type, setType] = useState<PostType | ''>('');
  const scope = everyoneFeed ? wantedScope : 'following';
  const posts = usePaged('GET /api/feed', { query: { scope, type } });
  const writePost = (): void =>
    router.navigate(type === 'question' ? '/posts/new?type=question' : '/posts/new');

  const refresh = (): Promise<unknown> =>
    Promise.all([
      posts.refresh(),
      refreshRoutes('GET /api/notifications/highlights', 'GET /api/suggestions', 'GET /config'),
    ]);

  const noneOfKind = {
    progress: t`Nobody you follow has posted progress yet.`,
    question: t`Nobody you follow has asked a question yet.`,
  };
  const empty =
    scope === 'following' ? (
      <EmptyState
        icon="users"
        title={
          everyoneFeed
            ? t`Follow people or switch to Everyone`
            : t`Follow people to see their posts`
        }
        body={type === '' ? t`Your own posts appear here too.` : noneOfKind[type]}
      >
        {everyoneFeed && (
          <Button
            variant="secondary"
            label={t`Switch to Everyone`}
            onPress={() => setScope('everyone')}
          />
        )}
      </EmptyState>
    ) : (
      <EmptyState
        icon="message-circle"
        title={type === 'question' ? t`No questions yet` : t`No posts yet`}
        body={t`Yours could be the first.`}
      >
        <Button label={t`Write a post`} disabled={cannotPost} onPress={writePost} />
      </EmptyState>
    );

  return (
    <Screen title={t`Community`} scrolls={false}>
      <Column style={styles.top}>
        <Header
          title={t`Community`}
          trailing={
            <View style={styles.actions}>
              <RefreshButton onRefresh={refresh} />
              <IconButton
                label={t`New post`}
                icon="plus"
                disabled={cannotPost}
                onPress={writePost}
              />
            </View>
          }
        />
      </Column>
      <PagedList
        list={posts}
        renderItem={renderPost}
        onRefresh={refresh}
        empty={empty}
        footer={scope === 'following' && <Suggestions />}
        header={
          <>
            <Highlights />
            <SuspendedNotice />
            {everyoneFeed && (
              <Segmented<Scope>
                label={t`Whose posts`}
                options={[
                  { value: 'following', label: t`Following` },
                  { value: 'everyone', label: t`Everyone` },
                ]}
                value={scope}
                onChange={setScope}
              />
            )}
            <View style={styles.chips}>
              <Chips<PostType | ''>
                label={t`Kind of post`}
                options={[
                  { value: '', label: t`All` },
                  { value: 'progress', label: t`Progress` },
                  { value: 'question', label: t`Questions` },
                ]}
                value={type}
                onChange={setType}
              />
            </View>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.xl, paddingBottom: space.md },
  actions: { flexDirection: 'row', marginEnd: -space.sm },
  chips: { marginVertical: -space.xs },
});
