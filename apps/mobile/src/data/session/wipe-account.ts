import { erasePhotoFiles } from '@/platform/photo-files';
import { eraseReplicaStorage } from '@/platform/replica-storage';
import { markWiped } from '@/platform/wiped-accounts';
import { accountStore } from '../account-store';

/** Removes all that the device holds of an account. Its stores stay shut until it signs in again. */
export async function wipeAccount(userId: string): Promise<void> {
  markWiped(userId);
  accountStore(userId).clear();
  await Promise.all([eraseReplicaStorage(userId), erasePhotoFiles(userId)]);
}
