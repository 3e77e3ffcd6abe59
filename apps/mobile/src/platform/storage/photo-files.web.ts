import { deleteDB, openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import type { LRUCache } from 'lru-cache';
import { screenCode } from '../screens/screen-code.web';
import { shelfName, SHELVES, type Bytes, type FileStore, type Shelf } from './file-store';
import { inTransaction } from './transactions.web';
import { unlessWiped } from './wiped-accounts';

// Bytes and not blobs, which Safari's private windows refuse to store.
interface Schema extends DBSchema {
  files: { key: string; value: Bytes };
}

const databaseName = (userId: string, shelf: Shelf): string => `photos.${shelfName(userId, shelf)}`;

/** A blob URL keeps its bytes in memory until it is revoked. What is drawn already stays drawn. */
export const MAX_BLOB_BYTES = 40_000_000;

// Only screens with photos need it, so like them it stays out of the first load.
const lruCache = screenCode(() => import('lru-cache'));

export function openPhotoFiles(userId: string, shelf: Shelf = 'own'): FileStore {
  let uris: LRUCache<string, string> | undefined;
  let database: Promise<IDBPDatabase<Schema>> | undefined;

  const connect = (): Promise<IDBPDatabase<Schema>> =>
    (database ??= openDB<Schema>(databaseName(userId, shelf), 1, {
      upgrade: (db) => db.createObjectStore('files'),
      // The account is being erased. Staying closed keeps a late download from bringing it back.
      blocking() {
        uris?.clear();
        void database?.then((db) => db.close());
      },
      terminated: () => (database = undefined),
    }));

  async function withFiles<Mode extends 'readonly' | 'readwrite', Result>(
    mode: Mode,
    work: (files: IDBPObjectStore<Schema, ['files'], 'files', Mode>) => Promise<Result>,
  ): Promise<Result> {
    const db = await connect();
    return inTransaction(
      () => db.transaction('files', mode, { durability: 'strict' }),
      ({ store }) => work(store),
    );
  }

  const read = async (name: string): Promise<Bytes | null> =>
    (await withFiles('readonly', (files) => files.get(name))) ?? null;

  async function giveUri(name: string, bytes: Bytes): Promise<void> {
    const { LRUCache } = await lruCache.fetch();
    uris ??= new LRUCache<string, string>({
      maxSize: MAX_BLOB_BYTES,
      dispose: (uri) => URL.revokeObjectURL(uri),
    });
    if (uris.has(name)) return;
    const uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    uris.set(name, uri, { size: Math.max(1, bytes.length) });
  }

  return unlessWiped(userId, {
    read,
    async write(name, bytes) {
      await withFiles('readwrite', (files) => files.put(bytes, name));
      // It is about to be shown, which then need not wait for reading it back.
      await giveUri(name, bytes).catch(console.warn);
    },
    async uri(name) {
      const bytes = uris?.has(name) ? null : await read(name);
      if (bytes) await giveUri(name, bytes);
      return uris?.get(name) ?? null;
    },
    knownUri: (name) => uris?.get(name),
    async remove(name) {
      await withFiles('readwrite', (files) => files.delete(name));
      uris?.delete(name);
    },
    names: () => withFiles('readonly', (files) => files.getAllKeys()),
  });
}

export async function erasePhotoFiles(
  userId: string,
  shelves: readonly Shelf[] = SHELVES,
): Promise<void> {
  await Promise.all(shelves.map((shelf) => deleteDB(databaseName(userId, shelf))));
}

/** A database cannot be renamed, so this moves one file at a time, and needs room for only one. */
export async function movePhotoFiles(
  fromName: string,
  toName: string,
  isWanted: (fileName: string) => boolean = () => true,
): Promise<void> {
  const [from, to] = [openPhotoFiles(fromName), openPhotoFiles(toName)];
  for (const name of (await from.names()).filter(isWanted)) {
    const bytes = await from.read(name);
    if (bytes) await to.write(name, bytes);
    await from.remove(name);
  }
}
