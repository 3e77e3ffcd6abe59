import { accountStore } from './account-store';
import { storedJson, type StoredJson } from './stored-json';

/** The ids of the posts for which this device drew a copy of an item's photo. */
export function postedCopies(userId: string, photoId: string): StoredJson<string[]> {
  return storedJson(accountStore(userId), `posted-copies.${photoId}`);
}
