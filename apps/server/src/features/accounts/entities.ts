import type { User } from '@tidy/api';
import { EntitySchema } from 'typeorm';

/** The role comes from the settings, and the start date from the journey. */
export interface UserRow extends Omit<User, 'role' | 'startDate' | 'journeyId' | 'createdAt'> {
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
    createdAt: { name: 'created_at', type: 'timestamptz' },
  },
  uniques: [{ name: 'users_email', columns: ['email'] }],
});
