import type { User } from '@tidy/api';
import { journeyStorage } from '../storage/journey-storage';
import { readHeldJourney } from '../storage/offline-replica';
import { moveAccount } from './move-account';
import { answersFrom, storedOnboardingAnswers, type OnboardingAnswers } from './onboarding-answers';

async function heldAnswers(former: User): Promise<OnboardingAnswers | null> {
  if (former.journeyId === null) return storedOnboardingAnswers(former.id).read();
  const { journey } = await readHeldJourney(journeyStorage(former, former.journeyId));
  return journey && answersFrom(former, journey);
}

/**
 * Prepares the recovery of work that a server's restore may have lost. `formers` are the user's own
 * account as this device knew it, and lost accounts that they have claimed. Call it before the
 * session begins.
 */
export async function keepLostWork(user: User, formers: readonly User[]): Promise<void> {
  for (const former of formers) {
    if (user.journeyId === null) storedOnboardingAnswers(user.id).write(await heldAnswers(former));
    if (former.id !== user.id) await moveAccount(former, user);
  }
}
