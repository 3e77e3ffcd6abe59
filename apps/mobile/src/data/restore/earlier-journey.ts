import type { User } from '@tidy/api';
import { withAddedFields, type Journey } from '@tidy/domain';
import { accountStore } from '../account-store';
import type { QueuedPhoto } from '../photos/queue';
import { storedJson, type StoredJson } from '../stored-json';

/** What this device held of a journey that began after the backup which the server went back to. */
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

/** An earlier release may have set it aside. */
export const journeyOf = ({ journey }: EarlierJourney): Journey => withAddedFields(journey);
