import type { User } from '@tidy/api';
import { publicApi } from './clients';
import { wipeDeletedAccount } from './wipe-account';

/**
 * Asks the server what became of accounts that this device holds. It wipes the deleted ones, and
 * gives those that a restore lost.
 */
export async function checkAccounts(users: readonly User[]): Promise<User[]> {
  const lost: User[] = [];
  for (const user of users) {
    const { state } = await publicApi('GET /api/accounts/:id/state', { params: { id: user.id } });
    if (state === 'deleted') await wipeDeletedAccount(user.id);
    if (state === 'missing') lost.push(user);
  }
  return lost;
}
