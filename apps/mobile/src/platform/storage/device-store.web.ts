import type { SecretStore, TextStore } from './text-store';

export const deviceStore: TextStore = {
  get: (key) => localStorage.getItem(key),
  set: (key, text) => localStorage.setItem(key, text),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};

// Browsers have no keychain. The content security policy keeps foreign script away from the token.
export const secretStore: SecretStore = deviceStore;

/** Calls the listener when another tab writes to either store. */
export function onStoreChangedElsewhere(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
