import type { PostType } from '@tidy/domain';
import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../../db/columns.ts';

/** Each member's Following feed, written ahead so that reading it is one walk along an index. */
export const Timelines = new EntitySchema<{
  postId: string;
  readerId: string;
  type: PostType;
  createdAt: Date;
}>({
  name: 'timelines',
  columns: {
    postId: { ...belongsTo('posts', 'post_id', 'timelines_post'), primary: true },
    readerId: { ...belongsTo('users', 'reader_id', 'timelines_reader'), primary: true },
    type: { type: 'text' },
    createdAt,
  },
  indices: [
    { name: 'timelines_by_time', columns: ['readerId', 'createdAt', 'postId'] },
    { name: 'timelines_by_type', columns: ['readerId', 'type', 'createdAt', 'postId'] },
  ],
});
