import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { Api } from '@tidy/api';
import { findItem } from '@tidy/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useJourneyPart } from '@/data/journeys';
import { useDeletedPhotos } from '@/data/photos';
import { useOffline, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { communityFailure, deleteWriting } from '@/features/community';
import { Button, Column, Notice, showToast, space } from '@/ui';

interface OfferProps {
  /** Stands above a list that scrolls, whose own top is out of view when a far row is deleted. */
  pinned?: boolean;
}

async function postsShowing(api: Api, photoIds: readonly string[]): Promise<string[]> {
  const postIds = new Set<string>();
  for (const id of photoIds) {
    const { items } = await api('GET /api/photos/:id/posts', { params: { id }, query: {} });
    for (const post of items) postIds.add(post.id);
  }
  return [...postIds];
}

/**
 * Offers to delete the posts of photos whose item was deleted, since that item has no screen left
 * to ask on.
 */
export function DeletedItemsOffer({ pinned }: OfferProps): ReactElement | null {
  const { photos } = useDeletedPhotos();
  const gone = useJourneyPart(
    (journey) => photos.filter(({ itemId }) => !findItem(journey, itemId)).map(({ id }) => id),
    shallow,
  );
  return gone.length > 0 ? <PostedPhotoOffer photoIds={gone} pinned={pinned} /> : null;
}

/** A post has its own copy of a photo, so deleting the original leaves it up unless asked. */
export function PostedPhotoOffer({
  photoIds,
  pinned,
}: OfferProps & { photoIds: string[] }): ReactElement | null {
  const { t } = useLingui();
  const client = useRemoteClient();
  const offline = useOffline();
  const request = useRequest(communityFailure);
  const { settle } = useDeletedPhotos();
  const known = useQuery(
    {
      queryKey: ['posts-showing', photoIds],
      queryFn: () => postsShowing(client.api, photoIds),
      enabled: useIsFocused(),
      staleTime: 0,
      gcTime: 0,
    },
    client.queries,
  );
  const ids = known.data ?? [];
  const count = ids.length;
  const neverPosted = known.isSuccess && known.isFetchedAfterMount && count === 0;
  const onSettled = (): void => settle(photoIds);
  const settleUnasked = useEffectEvent(onSettled);

  useEffect(() => {
    if (neverPosted) settleUnasked();
  }, [neverPosted]);

  async function deletePosts(): Promise<void> {
    for (const id of ids) await deleteWriting(client, 'post', id);
    onSettled();
    showToast(plural(count, { one: 'Post deleted', other: 'Posts deleted' }));
  }

  if (count === 0) return null;
  const notice = (
    <Notice
      tone="late"
      title={plural(count, {
        one: 'A photo you deleted is still in a post',
        other: 'What you deleted is still in # posts',
      })}
      body={request.failure ?? t`The community can see it there. Deleting a post can’t be undone.`}
    >
      <Button
        variant="danger"
        label={plural(count, { one: 'Delete the post too', other: 'Delete the posts too' })}
        disabled={offline}
        busy={request.busy}
        onPress={() => request.run(deletePosts)}
      />
      <Button variant="secondary" label={t`Leave it up`} onPress={onSettled} />
    </Notice>
  );
  if (!pinned) return notice;
  return (
    <ScrollView style={styles.pinned}>
      <Column>{notice}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, maxHeight: '50%', marginBottom: space.lg },
});
