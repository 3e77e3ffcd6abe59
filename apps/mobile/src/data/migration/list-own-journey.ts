import type { User } from '@tidy/api';
import { NO_LIST, storedJourneyList, summaryIn } from '../storage/journey-list';

/**
 * Release 0.1.0 kept no list of journeys. Should the server have lost this one in a restore, only
 * its entry in the list tells the app that it is the user's own, and may be begun again.
 */
export function listOwnJourney(user: User, id: string, createdAt: string): void {
  const stored = storedJourneyList(user.id);
  const list = stored.read() ?? NO_LIST;
  if (summaryIn(list, id)) return;
  const { avatarPhotoId, avatarUrl } = user;
  const owner = { id: user.id, displayName: user.displayName ?? '', avatarPhotoId, avatarUrl };
  const summary = { id, name: null, owner, guests: [], overallPercent: 0, createdAt };
  stored.write({ ...list, items: [{ ...summary, role: 'owner', endedAt: null }, ...list.items] });
}
