import type { FileStore } from './file-store';

// Kept in memory only: it guards against work that began before the wipe, and a restart ends all
// such work.
const wiped = new Set<string>();

/** Takes an account's id or `<account>.<journey>`, which is wiped alone or with its account. */
export const isWiped = (name: string): boolean =>
  wiped.has(name) || wiped.has(name.replace(/\..*/, ''));

/** From now on the device's stores take nothing for this account. */
export function markWiped(userId: string): void {
  wiped.add(userId);
}

export function readmit(userId: string): void {
  wiped.delete(userId);
}

/**
 * Blocks reads too once the account is wiped, since a browser creates a database when it is opened.
 */
export function unlessWiped(userId: string, files: FileStore): FileStore {
  return {
    async write(name, bytes) {
      if (isWiped(userId)) throw new Error('The account has been wiped from this device.');
      await files.write(name, bytes);
    },
    read: async (name) => (isWiped(userId) ? null : files.read(name)),
    uri: async (name) => (isWiped(userId) ? null : files.uri(name)),
    knownUri: (name) => (isWiped(userId) ? undefined : files.knownUri(name)),
    remove: async (name) => (isWiped(userId) ? undefined : files.remove(name)),
    names: async () => (isWiped(userId) ? [] : files.names()),
  };
}
