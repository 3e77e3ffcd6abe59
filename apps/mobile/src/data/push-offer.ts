import { accountStore } from './storage/account-store';
import { storedJson, type StoredJson } from './storage/stored-json';

/** Set while Onboarding's last step, the offer of notifications, has not been answered. */
export function pushOffer(userId: string): StoredJson<true> {
  return storedJson(accountStore(userId), 'push-offer');
}
