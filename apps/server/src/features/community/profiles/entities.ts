import type { Goal } from '@tidy/api';
import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../../db/columns.ts';

export const Goals = new EntitySchema<Goal & { userId: string; createdAt: Date }>({
  name: 'goals',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: belongsTo('users', 'user_id', 'goals_user'),
    text: { type: 'text' },
    achieved: { type: 'boolean' },
    createdAt,
  },
  indices: [{ name: 'goals_by_user', columns: ['userId'] }],
});
