import type { User } from '@tidy/api';
import type { Context } from '../../context.ts';
import type { BaseRequest } from '../../http/handlers.ts';
import { avatarUrl, mediaLinks } from '../photos/index.ts';
import type { Account } from './queries.ts';

/** For the account's own user only, since it holds the address. */
export function presentAccount(
  account: Account,
  { settings, urlSigningKey }: Context,
  request: BaseRequest,
): User {
  return {
    id: account.id,
    email: account.email,
    displayName: account.displayName,
    bio: account.bio,
    avatarPhotoId: account.avatarPhotoId,
    avatarUrl: avatarUrl(account, mediaLinks(urlSigningKey, request)),
    idealLifeGoal: account.idealLifeGoal,
    goalsPrivate: account.goalsPrivate,
    startDate: account.journey?.startDate ?? null,
    journeyId: account.journey?.id ?? null,
    timeZone: account.timeZone,
    reminderHour: account.reminderHour,
    notifyPrefs: account.notifyPrefs,
    role: settings.editorEmails.includes(account.email) ? 'editor' : 'user',
    rulesAccepted: account.rulesAccepted,
    suspended: account.suspended,
    createdAt: account.createdAt.toISOString(),
  };
}
