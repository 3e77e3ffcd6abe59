import { t } from '@lingui/core/macro';
import { currentSession, refreshUser } from '@/data/session';
import { communityFailure } from '@/features/community';

class GoalsBecamePublic extends Error {
  override readonly name = 'GoalsBecamePublic';
}

/**
 * Stops words that were typed under "Only you can see this" from being sent after the goals have
 * become public.
 */
export async function requireSameAudience(): Promise<void> {
  const session = currentSession();
  if (!session?.user.goalsPrivate) return;
  await refreshUser(session);
  if (!currentSession()?.user.goalsPrivate) throw new GoalsBecamePublic();
}

export const profileFailure = (error: unknown): string =>
  error instanceof GoalsBecamePublic
    ? t`Your goals are no longer private, so this was not saved. Save again to let members see it.`
    : communityFailure(error);
