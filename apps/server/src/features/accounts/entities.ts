import type { User } from '@tidy/api';
import { EntitySchema } from 'typeorm';
import { counter } from '../../db/columns.ts';

/** The role comes from the settings, and the start date from the journey. */
export interface UserRow extends Omit<
  User,
  'role' | 'startDate' | 'journeyId' | 'avatarUrl' | 'createdAt'
> {
  onboarded: boolean;
  deletedAt: Date | null;
  postCount: number;
  followerCount: number;
  followingCount: number;
  createdAt: Date;
}

export const Users = new EntitySchema<UserRow>({
  name: 'users',
  columns: {
    id: { type: 'uuid', primary: true },
    email: { type: 'text' },
    displayName: { name: 'display_name', type: 'text', nullable: true },
    bio: { type: 'text', nullable: true },
    idealLifeGoal: { name: 'ideal_life_goal', type: 'text', nullable: true },
    goalsPrivate: { name: 'goals_private', type: 'boolean' },
    timeZone: { name: 'time_zone', type: 'text' },
    reminderHour: { name: 'reminder_hour', type: 'smallint' },
    notifyPrefs: { name: 'notify_prefs', type: 'jsonb' },
    rulesAccepted: { name: 'rules_accepted', type: 'boolean' },
    onboarded: { type: 'boolean', default: false },
    suspended: { type: 'boolean', default: false },
    deletedAt: { name: 'deleted_at', type: 'timestamptz', nullable: true },
    avatarPhotoId: { name: 'avatar_photo_id', type: 'uuid', nullable: true },
    postCount: counter('post_count'),
    followerCount: counter('follower_count'),
    followingCount: counter('following_count'),
    createdAt: { name: 'created_at', type: 'timestamptz' },
  },
  uniques: [{ name: 'users_email', columns: ['email'] }],
});
