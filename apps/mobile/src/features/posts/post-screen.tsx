import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { hasErrorCode, type Comment } from '@tidy/api';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePaged, useRemote, useRemoteClient } from '@/data/remote';
import { useUser } from '@/data/session';
import { PagedList, RefreshButton, Unloaded } from '@/features/community';
import { openTab } from '@/features/journey';
import { Button, goBack, Screen, SectionTitle, space, Text, TopBar } from '@/ui';
import { CommentForm } from './comment-form';
import { PostCard } from './post-card';
import { SuspendedNotice } from './suspended-notice';
import { WritingCard } from './writing-card';

const leave = (): void => goBack('/community');

const renderComment = (comment: Comment): ReactElement => (
  <WritingCard writing={comment}>
    <Text selectable style={styles.comment}>
      {comment.text}
    </Text>
  </WritingCard>
);

export function PostScreen(): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { suspended } = useUser();
  const { patch } = useRemoteClient();
  const {
    data: post,
    error,
    refetch,
    isFetchedAfterMount,
  } = useRemote('GET /api/posts/:id', { params: { id } });
  const comments = usePaged('GET /api/posts/:id/comments', { params: { id }, query: {} });
  const list = useRef<FlashListRef<Comment>>(null);
  const refresh = (): Promise<unknown> => Promise.all([refetch(), comments.refresh()]);

  // The lists behind this screen have the same post, with the counts of an earlier moment.
  useEffect(() => {
    if (post && isFetchedAfterMount) patch(post.id, post);
  }, [patch, post, isFetchedAfterMount]);

  if (!post) {
    return (
      <Screen title={t`Post`} topBar={<TopBar onBack={leave} />}>
        <Unloaded error={error} onRetry={() => void refresh()} />
        {hasErrorCode(error, 'not_found', 'invalid_input') && (
          <Button label={t`Go to the community`} onPress={() => openTab('/community')} />
        )}
      </Screen>
    );
  }

  async function show(comment: Comment): Promise<void> {
    // Pages that came later would push the comment out of view.
    await comments.loadRest();
    comments.append(comment);
    await refetch();
    list.current?.scrollToEnd();
  }

  return (
    <Screen
      title={t`Post`}
      scrolls={false}
      topBar={
        <TopBar onBack={leave} trailing={<RefreshButton onRefresh={refresh} />}>
          <Text variant="heading" level={1}>{t`Post`}</Text>
        </TopBar>
      }
      footer={
        !suspended &&
        !post.held && <CommentForm postId={id} onSent={(comment) => void show(comment)} />
      }
    >
      <PagedList
        ref={list}
        list={comments}
        renderItem={renderComment}
        onRefresh={refresh}
        header={
          <>
            <SuspendedNotice />
            <PostCard post={post} whole />
          </>
        }
        caption={
          post.commentCount > 0 && (
            <SectionTitle>
              {plural(post.commentCount, { one: '# comment', other: '# comments' })}
            </SectionTitle>
          )
        }
        empty={
          <Text color="soft" centered>{t`No comments yet. A kind word goes a long way.`}</Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ comment: { paddingBottom: space.md } });
