import type { User } from '@tidy/api';
import type { Journey } from '@tidy/domain';
import { accountStore } from '../storage/account-store';
import { storedJson, type StoredJson } from '../storage/stored-json';

/** What someone need not answer again, when a restored server sends them back to onboarding. */
export interface OnboardingAnswers {
  readonly user: User;
  readonly startDate: string;
  readonly hasPlan: boolean;
}

export const storedOnboardingAnswers = (userId: string): StoredJson<OnboardingAnswers> =>
  storedJson(accountStore(userId), 'onboarding-answers');

export function answersFrom(user: User, journey: Journey): OnboardingAnswers {
  return { user, startDate: journey.startDate, hasPlan: Boolean(journey.schedule) };
}
