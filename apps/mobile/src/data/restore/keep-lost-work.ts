import type { User } from '@tidy/api';
import { journeyStorage } from '../journey-storage';
import { readHeldJourney } from '../offline-replica';
import { moveAccount } from './move-account';
import { answersFrom, storedOnboardingAnswers, type OnboardingAnswers } from './onboarding-answers';

async function heldAnswers(former: User): Promise<OnboardingAnswers | null> {
  if (former.journeyId === null) return storedOnboardingAnswers(former.id).read();
  const { journey } = await readHeldJourney(journeyStorage(former, former.journeyId));
  return journey && answersFrom(former, journey);
}

/**
 * Readies for `user` the work that a restore may have lost: their own account's, and that of lost
 * accounts which they have said are theirs. Call it before the session begins.
 */
export async function keepLostWork(user: User, formers: readonly User[]): Promise<void> {
  for (const former of formers) {
    if (user.journeyId === null) storedOnboardingAnswers(user.id).write(await heldAnswers(former));
    if (former.id !== user.id) await moveAccount(former, user);
  }
}
