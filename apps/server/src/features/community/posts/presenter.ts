import type { Post } from '@tidy/api';
import { presentPostedPhoto } from '../../photos/index.ts';
import { presentMember, type Presenting } from '../members/index.ts';
import type { SeenPost } from './queries.ts';

export function presentPost(post: SeenPost, presenting: Presenting): Post {
  return {
    id: post.id,
    author: presentMember(post.author, presenting),
    type: post.type,
    text: post.text,
    categoryKind: post.categoryKind,
    photos: post.photos.map((photo) => presentPostedPhoto(post.author, photo, presenting.link)),
    encourageCount: post.encourageCount,
    commentCount: post.commentCount,
    encouraged: post.encouraged,
    held: post.state === 'held',
    canDelete: post.own,
    createdAt: post.createdAt.toISOString(),
  };
}
