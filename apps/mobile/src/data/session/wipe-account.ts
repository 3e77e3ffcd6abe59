import { erasePhotoFiles } from '@/platform/photo-files';
import { eraseReplicaStorage } from '@/platform/replica-storage';
import { accountStore } from '../account-store';

/** Removes all that the device holds of an account. */
export async function wipeAccount(userId: string): Promise<void> {
  accountStore(userId).clear();
  await Promise.all([eraseReplicaStorage(userId), erasePhotoFiles(userId)]);
}
