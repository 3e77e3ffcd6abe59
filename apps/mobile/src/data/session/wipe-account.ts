import { eraseReplicaStorage } from '@/platform/replica-storage';
import { accountStore } from '../account-store';

/** Removes all that the device holds of an account. */
export async function wipeAccount(userId: string): Promise<void> {
  accountStore(userId).clear();
  await eraseReplicaStorage(userId);
}
