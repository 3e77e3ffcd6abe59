import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { hasErrorCode, type Comment } from '@tidy/api';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePaged, useRemote, useRemoteClient } from '@/data/remote';
import { useUser } from '@/data/session';
import { PagedList, RefreshButton, Skeleton, Unloaded } from '@/features/community';
import { openTab } from '@/features/journeys';
import { goBack } from '@/go-back';
import { Button, Notice, Screen, SectionTitle, space, Text, TopBar } from '@/ui';
import { CommentForm } from './comment-form';
import { PostCard } from './post-card';
import { SuspendedNotice } from './suspended-notice';
import { useLinkedComment } from './use-linked-comment';
import { WritingCard } from './writing-card';

const leave = (): void => goBack('/community');

/** Whoever has just deleted the linked comment need not be told that it is gone. */
const unlink = (): void => router.setParams({ comment: undefined });

export function PostScreen(): ReactElement {
  const { t } = useLingui();
  const { id, comment: linkedId } = useLocalSearchParams<{ id: string; comment?: string }>();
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
  const [drawn, setDrawn] = useState(false);
  const linkedIsGone = useLinkedComment(linkedId, comments, list, drawn);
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
        renderItem={(comment) => (
          <WritingCard writing={comment} highlighted={comment.id === linkedId} onDeleted={unlink}>
            <Text selectable style={styles.comment}>
              {comment.text}
            </Text>
          </WritingCard>
        )}
        onDrawn={() => setDrawn(true)}
        onRefresh={refresh}
        header={
          <>
            <SuspendedNotice />
            <PostCard post={post} whole onDeleted={leave} />
            {linkedIsGone && <Notice title={t`That comment is no longer available`} />}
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
          comments.fetching && (post.commentCount > 0 || linkedId) ? (
            <Skeleton rows={1} />
          ) : (
            <Text color="soft" centered>{t`No comments yet. A kind word goes a long way.`}</Text>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ comment: { paddingBottom: space.md } });
