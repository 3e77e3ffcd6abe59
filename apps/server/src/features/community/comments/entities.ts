import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../../db/columns.ts';
import type { ModerationState } from '../visibility/index.ts';

export interface CommentRow {
  id: string;
  postId: string;
  authorId: string;
  text: string;
  state: ModerationState;
  createdAt: Date;
}

export const Comments = new EntitySchema<CommentRow>({
  name: 'comments',
  columns: {
    id: { type: 'uuid', primary: true },
    postId: belongsTo('posts', 'post_id', 'comments_post'),
    authorId: belongsTo('users', 'author_id', 'comments_author'),
    text: { type: 'text' },
    state: { type: 'text' },
    createdAt,
  },
  indices: [
    { name: 'comments_by_post', columns: ['postId', 'createdAt', 'id'] },
    { name: 'comments_by_author', columns: ['authorId'] },
    { name: 'comments_held', columns: ['authorId', 'postId'], where: `state = 'held'` },
    { name: 'comments_hidden', columns: ['authorId'], where: `state = 'hidden'` },
  ],
});
