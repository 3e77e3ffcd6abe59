import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../../db/columns.ts';

export const Encouragements = new EntitySchema<{ postId: string; userId: string; createdAt: Date }>(
  {
    name: 'encouragements',
    columns: {
      postId: { ...belongsTo('posts', 'post_id', 'encouragements_post'), primary: true },
      userId: { ...belongsTo('users', 'user_id', 'encouragements_user'), primary: true },
      createdAt,
    },
    indices: [{ name: 'encouragements_by_user', columns: ['userId', 'postId'] }],
  },
);
