import type { Comment } from '@tidy/api';
import { presentMember, type Presenting } from '../members/index.ts';
import type { SeenComment } from './queries.ts';

export function presentComment(comment: SeenComment, presenting: Presenting): Comment {
  return {
    id: comment.id,
    postId: comment.postId,
    author: presentMember(comment.author, presenting),
    text: comment.text,
    held: comment.state === 'held',
    canDelete: comment.canDelete,
    createdAt: comment.createdAt.toISOString(),
  };
}
