import { deviceStore } from '@/platform/device-store';
import type { TextStore } from '@/platform/text-store';
import { isWiped } from '@/platform/wiped-accounts';

/** Stands for the account while nobody is signed in. */
export const SIGNED_OUT = 'signed-out';

/** Whose things this device holds, signed in or not. */
export function storedAccountIds(): string[] {
  const ids = deviceStore.keys().flatMap((key) => /^account\.([^.]+)\./.exec(key)?.[1] ?? []);
  return [...new Set(ids)];
}

export type AccountStore = TextStore & { clear(): void };

/** One account's own corner of the device's store, which `clear` empties. */
export const accountStore = (userId: string): AccountStore =>
  subStore(userId, `account.${userId}.`);

/** The keys under a prefix. Once its `owner` is wiped, it keeps nothing. */
export function subStore(owner: string, prefix: string): AccountStore {
  const keys = (): string[] =>
    deviceStore
      .keys()
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  const remove = (key: string): void => deviceStore.remove(prefix + key);

  return {
    get: (key) => deviceStore.get(prefix + key),
    set(key, text) {
      if (!isWiped(owner)) deviceStore.set(prefix + key, text);
    },
    remove,
    keys,
    clear: () => keys().forEach(remove),
  };
}
