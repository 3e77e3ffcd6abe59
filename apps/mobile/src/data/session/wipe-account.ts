import { clearImageCache } from '@/platform/images/image-cache';
import { deviceStore } from '@/platform/storage/device-store';
import { markWiped } from '@/platform/storage/wiped-accounts';
import { accountStore } from '../storage/account-store';
import { eraseStorage, storageNames } from '../storage/journey-storage';
import {
  currentSession,
  forgetSession,
  noteAccountDeleted,
  reloadKeptUsers,
} from './session-state';

/** Under this prefix, a key names each storage that has yet to be erased. */
const TO_ERASE = 'to-erase.';

/** Erases what a wipe has left, because it failed or the app was closed in the middle of it. */
export async function finishWipes(): Promise<void> {
  const keys = deviceStore.keys().filter((key) => key.startsWith(TO_ERASE));
  await Promise.all(
    keys.map(async (key) => {
      await eraseStorage(key.slice(TO_ERASE.length));
      if (await clearImageCache()) deviceStore.remove(key);
    }),
  );
}

/** Removes all that the device holds of an account. Its stores stay shut until it signs in again. */
export async function wipeAccount(userId: string): Promise<void> {
  const names = storageNames(userId);
  markWiped(userId);
  accountStore(userId).clear();
  reloadKeptUsers();
  for (const name of names) deviceStore.set(TO_ERASE + name, '');
  await finishWipes();
}

export function wipeDeletedAccount(userId: string): Promise<void> {
  if (currentSession()?.user.id === userId) forgetSession();
  noteAccountDeleted();
  return wipeAccount(userId);
}
