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

export const secretStore: SecretStore = {
  get: (key) => SecureStore.getItem(key, KEYCHAIN),
  set: (key, text) => SecureStore.setItem(key, text, KEYCHAIN),
};

/** A phone runs one copy of the app, so nobody else writes to its stores. */
export function onStoreChangedElsewhere(_listener: () => void): () => void {
  return () => {};
}
