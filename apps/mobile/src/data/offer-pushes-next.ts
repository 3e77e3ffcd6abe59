import { pushPermission } from '@/platform/notifications/push';
import { pushOffer } from './push-offer';

/** Call it before a newcomer's journey begins, since their first screen follows at once. */
export async function offerPushesNext(userId: string): Promise<void> {
  const permission = await pushPermission();
  if (permission === 'undecided' || permission === 'needs-install') pushOffer(userId).write(true);
}
