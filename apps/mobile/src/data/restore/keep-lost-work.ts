import type { User } from '@tidy/api';
import { NO_LIST, storedJourneyList, summaryIn } from '../journey-list';
import { journeyStorage } from '../journey-storage';
import { readHeldJourney } from '../read-held-journey';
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
  const { journey } = await readHeldJourney(journeyStorage(former, former.journeyId));
  return journey && outsetOf({ user: former, journey });
}

/**
 * Readies for `user` the work that a restore may have lost: their own account's, and that of lost
 * accounts which they have said are theirs. Call it before the session begins.
 */
export async function keepLostWork(user: User, formers: readonly User[]): Promise<void> {
  for (const former of formers) {
    if (former.journeyId !== null) listAsOwn(former, former.journeyId);
    if (user.journeyId === null) storedOutset(user.id).write(await heldOutset(former));
    if (former.id !== user.id) await moveAccount(former, user);
  }
}
