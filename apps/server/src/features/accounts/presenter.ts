import type { User } from '@tidy/api';
import type { Settings } from '../../settings.ts';
import type { Account } from './queries.ts';

/** For the account's own user only, since it holds the address. */
export function presentAccount(account: Account, { editorEmails }: Settings): User {
  return {
    id: account.id,
    email: account.email,
    displayName: account.displayName,
    bio: account.bio,
    idealLifeGoal: account.idealLifeGoal,
    goalsPrivate: account.goalsPrivate,
    startDate: account.journey?.startDate ?? null,
    journeyId: account.journey?.id ?? null,
    timeZone: account.timeZone,
    reminderHour: account.reminderHour,
    notifyPrefs: account.notifyPrefs,
    role: editorEmails.includes(account.email) ? 'editor' : 'user',
    rulesAccepted: account.rulesAccepted,
    createdAt: account.createdAt.toISOString(),
  };
}
