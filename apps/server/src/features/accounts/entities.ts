import type { User } from '@tidy/api';
import { SOURCE_LANGUAGE, type Language } from '@tidy/domain/languages';
import { EntitySchema } from 'typeorm';
import { counter } from '../../db/columns.ts';

/**
 * The role is not stored, since it comes from the settings. The start date comes from the journey.
 */
export interface UserRow extends Omit<
  User,
  'role' | 'startDate' | 'journeyId' | 'avatarUrl' | 'createdAt'
> {
  /** The language of their pushes, mails and calendar. */
  language: Language;
  onboarded: boolean;
  /** When their reminder hour next strikes. */
  remindAt: Date | null;
  deletedAt: Date | null;
  /** The address that a deleted account had, kept for the mail that confirms its purge. */
  formerEmail: string | null;
  weeklyMailAt: Date | null;
  postCount: number;
  followerCount: number;
  followingCount: number;
  createdAt: Date;
}

/** The condition of a partial index. A query must repeat it word for word to use that index. */
export const WANTS_WEEKLY_MAIL = `notify_prefs ->> 'weeklyMail' = 'true'`;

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
    language: { type: 'text', default: SOURCE_LANGUAGE },
    reminderHour: { name: 'reminder_hour', type: 'smallint' },
    remindAt: { name: 'remind_at', type: 'timestamptz', nullable: true },
    notifyPrefs: { name: 'notify_prefs', type: 'jsonb' },
    rulesAccepted: { name: 'rules_accepted', type: 'boolean' },
    onboarded: { type: 'boolean', default: false },
    suspended: { type: 'boolean', default: false },
    deletedAt: { name: 'deleted_at', type: 'timestamptz', nullable: true },
    formerEmail: { name: 'former_email', type: 'text', nullable: true },
    weeklyMailAt: { name: 'weekly_mail_at', type: 'timestamptz', nullable: true },
    avatarPhotoId: { name: 'avatar_photo_id', type: 'uuid', nullable: true },
    postCount: counter('post_count'),
    followerCount: counter('follower_count'),
    followingCount: counter('following_count'),
    createdAt: { name: 'created_at', type: 'timestamptz' },
  },
  indices: [
    { name: 'users_deleted', columns: ['deletedAt'], where: 'deleted_at IS NOT NULL' },
    { name: 'users_suspended', columns: ['id'], where: 'suspended' },
    { name: 'users_weekly_mail', columns: ['timeZone', 'id'], where: WANTS_WEEKLY_MAIL },
    { name: 'users_by_reminder', columns: ['remindAt'] },
  ],
  uniques: [{ name: 'users_email', columns: ['email'] }],
});
