import { deviceStore } from '@/platform/storage/device-store';
import type { TextStore } from '@/platform/storage/text-store';
import { isWiped } from '@/platform/storage/wiped-accounts';

/** Stands for the account while nobody is signed in. */
export const SIGNED_OUT = 'signed-out';

/** Whose things this device holds, signed in or not. */
export function storedAccountIds(): string[] {
  const ids = deviceStore.keys().flatMap((key) => /^account\.([^.]+)\./.exec(key)?.[1] ?? []);
  return [...new Set(ids)];
}

export type AccountStore = TextStore & { clear(): void };

/** The part of the device's store that belongs to one account. */
export const accountStore = (userId: string): AccountStore =>
  subStore(userId, `account.${userId}.`);

/** A store made of the keys under a prefix. It ignores writes once its `owner` has been wiped. */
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
