import type { User } from '@tidy/api';
import type { TextStore } from '@/platform/storage/text-store';
import { wipeAccount } from '../session/wipe-account';
import { accountStore } from '../storage/account-store';
import { NO_LIST, storedJourneyList, summaryIn } from '../storage/journey-list';
import {
  copyReplica,
  heldJourneyIds,
  isPersonalDraft,
  journeyStorage,
  noteHeld,
} from '../storage/journey-storage';
import { copyPhotoFiles } from './copy-photo-files';

function copyKeys(keys: readonly string[], from: TextStore, to: TextStore): void {
  for (const key of keys) {
    const text = from.get(key);
    if (text !== null) to.set(key, text);
  }
}

async function copyJourney(former: User, user: User, journeyId: string): Promise<void> {
  noteHeld(user, journeyId);
  const [from, to] = [journeyStorage(former, journeyId), journeyStorage(user, journeyId)];
  await copyReplica(from.name, to.name);
  await copyPhotoFiles(from.name, to.name);
  copyKeys(from.store.keys(), from.store, to.store);
}

/**
 * Moves everything stored for an account that a restore lost to the new account with its address,
 * including journeys in which it was a guest. Nothing is erased until all has been copied.
 */
export async function moveAccount(former: User, user: User): Promise<void> {
  for (const journeyId of heldJourneyIds(former)) await copyJourney(former, user, journeyId);
  const store = accountStore(former.id);
  copyKeys(store.keys().filter(isPersonalDraft), store, accountStore(user.id));

  const moved = storedJourneyList(former.id).read() ?? NO_LIST;
  const own = storedJourneyList(user.id).read()?.items ?? [];
  const items = [...moved.items, ...own.filter(({ id }) => !summaryIn(moved, id))];
  storedJourneyList(user.id).write({ ...moved, items, shownId: null });
  await wipeAccount(former.id);
}
