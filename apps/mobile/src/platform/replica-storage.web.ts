import type { ReplicaStorage, Write } from '@tidy/sync/device';
import { deleteDB, openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';

interface Schema extends DBSchema {
  rows: { key: [table: string, key: string]; value: Write };
  counters: { key: 'revision' | number | `block ${number}`; value: number };
}

const STORES = ['rows', 'counters'] as const;

const databaseName = (account: string): string => `replica.${account}`;

// A channel delivers to every tab but the one that posts.
const commits = new BroadcastChannel('replica-commits');

type Counters = IDBPObjectStore<Schema, typeof STORES, 'counters', 'readwrite'>;

const REVISIONS_PER_BLOCK = 100;

/**
 * Aborts the transaction if another tab has made this revision. Reading the counter would hold the
 * write up until the screen is drawn, so each revision adds a mark, which fails where one exists.
 * The marks of a full block give way to one.
 */
function claim(counters: Counters, revision: number): Promise<unknown>[] {
  const block = `block ${Math.ceil(revision / REVISIONS_PER_BLOCK)}` as const;
  const fillsBlock = revision % REVISIONS_PER_BLOCK === 0;
  return [
    counters.add(revision, revision),
    counters.add(revision, block),
    counters.delete(fillsBlock ? IDBKeyRange.upperBound(revision) : block),
    counters.put(revision, 'revision'),
  ];
}

export async function openReplicaStorage(account: string): Promise<ReplicaStorage> {
  // Without this a browser may clear the store when the disk is short. It is free to refuse.
  void navigator.storage?.persist();

  let database: IDBPDatabase<Schema> | undefined;
  const connect = async (): Promise<IDBPDatabase<Schema>> =>
    (database ??= await openDB<Schema>(databaseName(account), 1, {
      upgrade: (db) => STORES.forEach((name) => db.createObjectStore(name)),
      // The account is being erased. Staying closed keeps a late sync from bringing it back.
      blocking: () => database?.close(),
      // Safari drops the connections of tabs in the background.
      terminated: () => (database = undefined),
    }));
  await connect();

  return {
    async load() {
      const transaction = (await connect()).transaction(STORES);
      const [revision = 0, rows] = await Promise.all([
        transaction.objectStore('counters').get('revision'),
        transaction.objectStore('rows').getAll(),
        transaction.done,
      ]);
      return { revision, rows };
    },

    async commit(expected, writes) {
      const transaction = (await connect()).transaction(STORES, 'readwrite', {
        durability: 'strict',
      });
      const rows = transaction.objectStore('rows');
      const written = Promise.all([
        ...claim(transaction.objectStore('counters'), expected + 1),
        ...writes.map((write) =>
          write.value === null
            ? rows.delete([write.table, write.key])
            : rows.put(write, [write.table, write.key]),
        ),
        transaction.done,
      ]);
      transaction.commit();
      try {
        await written;
      } catch (error) {
        if (error instanceof DOMException && error.name === 'ConstraintError') return false;
        throw error;
      }
      commits.postMessage(null);
      return true;
    },
  };
}

export function eraseReplicaStorage(account: string): Promise<void> {
  return deleteDB(databaseName(account));
}

/** Calls the listener when another tab has committed. */
export function onReplicaChangedElsewhere(listener: () => void): () => void {
  commits.addEventListener('message', listener);
  return () => commits.removeEventListener('message', listener);
}
