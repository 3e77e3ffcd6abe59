import type { Post } from '@tidy/api';
import { useRemoteClient } from '@/data/remote';
import { openPost } from '@/features/community';

/** Hands the list's copy to Post Detail, which then shows at once, offline too. */
export function useOpenPost(post: Post): () => void {
  const { queries } = useRemoteClient();
  return () => {
    const queryKey = ['GET /api/posts/:id', { params: { id: post.id } }];
    queries.setQueryData<Post>(queryKey, post);
    void queries.invalidateQueries({ queryKey, refetchType: 'none' });
    openPost(post.id);
  };
}
