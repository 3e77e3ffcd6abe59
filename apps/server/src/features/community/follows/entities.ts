import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../../db/columns.ts';

export const Follows = new EntitySchema<{
  followerId: string;
  followeeId: string;
  createdAt: Date;
}>({
  name: 'follows',
  columns: {
    followerId: { ...belongsTo('users', 'follower_id', 'follows_follower'), primary: true },
    followeeId: { ...belongsTo('users', 'followee_id', 'follows_followee'), primary: true },
    createdAt,
  },
  checks: [{ name: 'follows_another', expression: 'follower_id <> followee_id' }],
  indices: [
    { name: 'follows_by_follower', columns: ['followerId', 'createdAt', 'followeeId'] },
    { name: 'follows_by_followee', columns: ['followeeId', 'createdAt', 'followerId'] },
  ],
});
