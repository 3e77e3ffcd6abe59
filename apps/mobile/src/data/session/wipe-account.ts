import { markWiped } from '@/platform/wiped-accounts';
import { accountStore } from '../account-store';
import { eraseStorage, storageNames } from '../journey-storage';

/** Removes all that the device holds of an account. Its stores stay shut until it signs in again. */
export async function wipeAccount(userId: string): Promise<void> {
  const names = storageNames(userId);
  markWiped(userId);
  accountStore(userId).clear();
  await Promise.all(names.map(eraseStorage));
}
