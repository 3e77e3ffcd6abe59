import type { CategoryKind, PostType } from '@tidy/domain';
import { EntitySchema } from 'typeorm';
import { belongsTo, counter, createdAt } from '../../../db/columns.ts';
import type { PostedPhoto } from '../../photos/index.ts';
import type { ModerationState } from '../visibility/index.ts';

export interface PostRow {
  id: string;
  authorId: string;
  type: PostType;
  text: string;
  categoryKind: CategoryKind | null;
  /** A photo never changes, so its facts are kept here and a feed needs no join for them. */
  photos: PostedPhoto[];
  state: ModerationState;
  encourageCount: number;
  commentCount: number;
  createdAt: Date;
}

export const Posts = new EntitySchema<PostRow>({
  name: 'posts',
  columns: {
    id: { type: 'uuid', primary: true },
    authorId: belongsTo('users', 'author_id', 'posts_author'),
    type: { type: 'text' },
    text: { type: 'text' },
    categoryKind: { name: 'category_kind', type: 'text', nullable: true },
    photos: { type: 'jsonb' },
    state: { type: 'text' },
    encourageCount: counter('encourage_count'),
    commentCount: counter('comment_count'),
    createdAt,
  },
  indices: [
    { name: 'posts_by_time', columns: ['createdAt', 'id'] },
    { name: 'posts_by_type', columns: ['type', 'createdAt', 'id'] },
    { name: 'posts_by_author', columns: ['authorId', 'createdAt', 'id'] },
    { name: 'posts_held', columns: ['authorId'], where: `state = 'held'` },
    { name: 'posts_hidden', columns: ['authorId'], where: `state = 'hidden'` },
    // This index is on an expression, which typeorm cannot describe, so a migration makes it.
    { name: 'posts_by_copy', columns: ['photos'], synchronize: false },
  ],
});
