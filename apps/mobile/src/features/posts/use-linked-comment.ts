import type { FlashListRef } from '@shopify/flash-list';
import type { Comment } from '@tidy/api';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { Paged } from '@/data/remote';

/**
 * Loads the conversation as far as the comment that a notification named, and scrolls to it once
 * the list is `drawn`. Returns whether the comment turned out to be gone.
 */
export function useLinkedComment(
  id: string | undefined,
  comments: Paged<Comment>,
  list: RefObject<FlashListRef<Comment> | null>,
  drawn: boolean,
): boolean {
  const { items, fetching, error, hasMore, hasEarlier } = comments;
  const index = items?.findIndex((comment) => comment.id === id) ?? -1;
  const found = index >= 0;
  const missing = id !== undefined && items !== undefined && !found && !fetching && !error;

  // After an earlier visit, it may be on one of the first pages, which a long list lets go.
  const startAtTop = useEffectEvent(() => void (!found && hasEarlier && comments.refresh()));
  useEffect(() => {
    if (id) startAtTop();
  }, [id]);

  useEffect(() => {
    if (missing) comments.loadMore();
  }, [missing, comments]);

  const scroll = useEffectEvent(
    () => void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
  );
  useEffect(() => {
    if (id && found && drawn) scroll();
  }, [id, found, drawn]);

  return missing && !hasMore;
}
