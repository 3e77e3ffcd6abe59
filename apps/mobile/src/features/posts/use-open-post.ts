import type { Post } from '@tidy/api';
import { useRemoteClient } from '@/data/remote';
import { openPost } from '@/features/community';

/** Hands the list's copy to Post Detail, which then shows at once, offline too. */
export function useOpenPost(post: Post): () => void {
  const { queries, refresh } = useRemoteClient();
  return () => {
    const queryKey = ['GET /api/posts/:id', { params: { id: post.id } }];
    queries.setQueryData<Post>(queryKey, post);
    void queries.invalidateQueries({ queryKey, refetchType: 'none' });
    // The list's copy may count a comment that the cached conversation lacks.
    void refresh('GET /api/posts/:id/comments');
    openPost(post.id);
  };
}
