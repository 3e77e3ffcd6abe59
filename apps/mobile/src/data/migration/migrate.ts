import { migrateReplica } from '@tidy/sync/device';
import { deviceStore } from '@/platform/storage/device-store';
import { openReplicaStorage } from '@/platform/storage/replica-storage';
import { rememberedUsers } from '../session/session-state';
import { accountStore, SIGNED_OUT } from '../storage/account-store';
import { heldJourneyIds, journeyStorage } from '../storage/journey-storage';
import { convertDrafts } from './drafts';
import { moveFirstJourney } from './first-journey';
import { moveKey } from './move-key';

/** Releases 0.1.0 and 0.2.0 wrote format 1, and did not write this key. */
const FORMAT_KEY = 'storage-format';
const FORMAT = '2';

export const isMigrated = (): boolean => deviceStore.get(FORMAT_KEY) === FORMAT;

async function convertFormat1(): Promise<void> {
  if (isMigrated()) return;
  convertDrafts();
  const signedOut = accountStore('guest');
  for (const key of signedOut.keys()) moveKey(signedOut, key, accountStore(SIGNED_OUT));

  for (const user of rememberedUsers()) {
    const account = accountStore(user.id);
    moveKey(account, 'earlier-outset', account, 'onboarding-answers');
    const setAside = account.get('earlier-journey');
    if (setAside !== null && setAside !== 'null') {
      // Few devices have one, and converting it takes the whole default checklist.
      const { holdSetAsideJourney } = await import('./set-aside-journey');
      await holdSetAsideJourney(user, setAside);
    }
    account.remove('earlier-journey');
    await moveFirstJourney(user);
    for (const id of heldJourneyIds(user)) {
      await migrateReplica(await openReplicaStorage(journeyStorage(user, id).name));
    }
  }
  deviceStore.set(FORMAT_KEY, FORMAT);
}

/**
 * Converts what an earlier release stored. Each step stores the new before it removes the old and
 * can be repeated, so the app may be closed at any point, and two tabs may run it together.
 */
export function migrate(): Promise<void> {
  // A quicker tab may erase a database that this one is reading. The second run finds that done.
  return convertFormat1().catch(convertFormat1);
}
