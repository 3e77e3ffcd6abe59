import type { User } from '@tidy/api';
import { openReplica } from '@tidy/sync/device';
import { newId } from '@/platform/ids';
import { openReplicaStorage } from '@/platform/replica-storage';
import { NO_LIST, storedJourneyList, summaryIn } from '../journey-list';
import { journeyStorage } from '../journey-storage';
import { outsetOf, storedOutset, type EarlierOutset } from './earlier-journey';
import { moveAccount } from './move-account';

/** The list tells later whose a lost journey was. The first release kept none. */
function listAsOwn(former: User, id: string): void {
  const stored = storedJourneyList(former.id);
  const list = stored.read() ?? NO_LIST;
  if (summaryIn(list, id)) return;
  const { avatarPhotoId, avatarUrl } = former;
  const owner = { id: former.id, displayName: former.displayName ?? '', avatarPhotoId, avatarUrl };
  // It was the current one, and so is no older than the user's others.
  const createdAt = list.items.find(({ role }) => role === 'owner')?.createdAt ?? former.createdAt;
  const summary = { id, name: null, owner, guests: [], overallPercent: 0, createdAt };
  stored.write({ ...list, items: [{ ...summary, role: 'owner', endedAt: null }, ...list.items] });
}

async function heldOutset(former: User): Promise<EarlierOutset | null> {
  if (former.journeyId === null) return storedOutset(former.id).read();
  const storage = await openReplicaStorage(journeyStorage(former, former.journeyId).name);
  const send = (): Promise<never> => Promise.reject(new Error('This replica is only read.'));
  const { journey } = (await openReplica({ storage, send, now: Date.now, newId })).snapshot();
  return journey && outsetOf({ user: former, journey });
}

/**
 * After a restore, an address may lead to another account than before, or to one without its
 * journeys. Call it before the session begins, with the users whom this device remembers.
 */
export async function keepLostWork(user: User, remembered: readonly User[]): Promise<void> {
  for (const former of remembered) {
    if (former.id !== user.id && former.email !== user.email) continue;
    if (former.journeyId !== null) listAsOwn(former, former.journeyId);
    if (user.journeyId === null) storedOutset(user.id).write(await heldOutset(former));
    if (former.id !== user.id) await moveAccount(former, user);
  }
}
