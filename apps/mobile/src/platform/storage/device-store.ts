import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import type { SecretStore, TextStore } from './text-store';

export const deviceStore: TextStore = {
  get: (key) => Storage.getItemSync(key),
  set: (key, text) => Storage.setItemSync(key, text),
  remove: (key) => void Storage.removeItemSync(key),
  keys: () => Storage.getAllKeysSync(),
};

// Readable while the phone is locked, and left out of backups.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const lastKnown = new Map<string, string | null>();
const unsaved = new Set<string>();

/**
 * Android's Keystore fails now and then, on some phones for good. A secret then lasts in memory
 * until the app closes, and counts as missing at the next start, which costs only a sign-in.
 */
export const secretStore: SecretStore = {
  get(key) {
    try {
      if (!unsaved.has(key)) lastKnown.set(key, SecureStore.getItem(key, KEYCHAIN));
    } catch (error) {
      console.warn(error);
    }
    return lastKnown.get(key) ?? null;
  },
  set(key, text) {
    lastKnown.set(key, text);
    try {
      SecureStore.setItem(key, text, KEYCHAIN);
      unsaved.delete(key);
    } catch (error) {
      console.warn(error);
      unsaved.add(key);
      // The secret before it must not come back. Deleting needs no key, so it still works.
      SecureStore.deleteItemAsync(key, KEYCHAIN).catch(console.warn);
    }
  },
};

/** A phone runs one copy of the app, so nobody else writes to its stores. */
export function onStoreChangedElsewhere(_listener: () => void): () => void {
  return () => {};
}
