import type { Comment } from '@tidy/api';
import { presentMember } from '../members/index.ts';
import type { MediaLink } from '../photos/index.ts';
import type { SeenComment } from './queries.ts';

export function presentComment(comment: SeenComment, link: MediaLink): Comment {
  return {
    id: comment.id,
    postId: comment.postId,
    author: presentMember(comment.author, link),
    text: comment.text,
    held: comment.state === 'held',
    canDelete: comment.canDelete,
    createdAt: comment.createdAt.toISOString(),
  };
}
