import type { User } from '@tidy/api';
import { erasePhotoFiles, movePhotoFiles } from '@/platform/storage/photo-files';
import { eraseReplicaStorage } from '@/platform/storage/replica-storage';
import { accountStore } from '../storage/account-store';
import { copyReplica, isPersonalDraft, journeyStorage, noteHeld } from '../storage/journey-storage';
import { listOwnJourney } from './list-own-journey';
import { moveKey } from './move-key';

/** Holds the journey's id, or `gone`. Release 0.1.0 had only one journey, and did not write it. */
const FIRST_JOURNEY = 'first-journey';

const JOURNEYS_KEY = /^(photo\.|draft\.(?!onboarding\.)|(sitting|deleted-photos|unclaimed-files)$)/;

/** Format 1 kept an account's first journey under the account's name. This gives it its own. */
export async function moveFirstJourney(user: User): Promise<void> {
  const account = accountStore(user.id);
  const id = account.get(FIRST_JOURNEY) ?? user.journeyId;
  if (id !== null && id !== 'gone') {
    const { name, store } = journeyStorage(user, id);
    noteHeld(user, id);
    if (id === user.journeyId) listOwnJourney(user, id, user.createdAt);
    for (const key of account.keys()) {
      if (JOURNEYS_KEY.test(key) && !isPersonalDraft(key)) moveKey(account, key, store);
    }
    await copyReplica(user.id, name);
    await eraseReplicaStorage(user.id);
    await movePhotoFiles(user.id, name);
    await erasePhotoFiles(user.id, ['own']);
  }
  account.remove(FIRST_JOURNEY);
}
