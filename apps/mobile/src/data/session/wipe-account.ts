import { erasePhotoFiles } from '@/platform/photo-files';
import { eraseReplicaStorage } from '@/platform/replica-storage';
import { accountStore } from '../account-store';

/** Other people's pictures are kept apart from the user's own, since they may be let go. */
export const seenPicturesFolder = (userId: string): string => `${userId}.seen`;

/** Removes all that the device holds of an account. */
export async function wipeAccount(userId: string): Promise<void> {
  accountStore(userId).clear();
  await Promise.all([
    eraseReplicaStorage(userId),
    erasePhotoFiles(userId),
    erasePhotoFiles(seenPicturesFolder(userId)),
  ]);
}
