import type { User } from '@tidy/api';
import type { Journey } from '@tidy/domain';
import { accountStore } from '../account-store';
import type { QueuedPhoto } from '../photos/queue';
import { storedJson, type StoredJson } from '../stored-json';

/** A lost journey as earlier releases set it aside. */
export interface EarlierJourney {
  readonly user: User;
  readonly journey: Journey;
  readonly queuedPhotos: readonly QueuedPhoto[];
  /** The storage that has its photo files. Without it, the account's own. */
  readonly filesIn?: string;
}

/** It waits in the account's store until that account has a journey again. */
export const earlierJourney = (userId: string): StoredJson<EarlierJourney> =>
  storedJson(accountStore(userId), 'earlier-journey');

/** What someone need not answer again, when a restored server sends them back to onboarding. */
export interface EarlierOutset {
  readonly user: User;
  readonly startDate: string;
  readonly hasPlan: boolean;
}

export const storedOutset = (userId: string): StoredJson<EarlierOutset> =>
  storedJson(accountStore(userId), 'earlier-outset');

export function outsetOf({
  user,
  journey,
}: Pick<EarlierJourney, 'user' | 'journey'>): EarlierOutset {
  return { user, startDate: journey.startDate, hasPlan: Boolean(journey.schedule) };
}

export function earlierOutset(userId: string): EarlierOutset | null {
  const earlier = earlierJourney(userId).read();
  return earlier ? outsetOf(earlier) : storedOutset(userId).read();
}
