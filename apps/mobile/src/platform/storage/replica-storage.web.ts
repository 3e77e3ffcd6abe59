import type { ReplicaStorage, Write } from '@tidy/sync/device';
import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { inTransaction } from './transactions.web';
import { isWiped } from './wiped-accounts';

interface Schema extends DBSchema {
  rows: { key: [table: string, key: string]; value: Write };
  counters: { key: 'revision'; value: number };
}

const STORES = ['rows', 'counters'] as const;

const databaseName = (account: string): string => `replica.${account}`;

// A channel delivers to every tab but the one that posts.
const commits = new BroadcastChannel('replica-commits');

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
      const db = await connect();
      const [revision = 0, rows] = await inTransaction(
        () => db.transaction(STORES),
        (transaction) =>
          Promise.all([
            transaction.objectStore('counters').get('revision'),
            transaction.objectStore('rows').getAll(),
          ]),
      );
      return { revision, rows };
    },

    async commit(expected, writes) {
      // After a dropped connection, this tab misses that the account was erased, and would store
      // the whole replica again.
      if (expected === 0 && isWiped(account))
        throw new Error('This account was erased from the device.');
      const db = await connect();
      const written = await inTransaction(
        () => db.transaction(STORES, 'readwrite', { durability: 'strict' }),
        async (transaction) => {
          const rows = transaction.objectStore('rows');
          const counters = transaction.objectStore('counters');
          if (((await counters.get('revision')) ?? 0) !== expected) return false;
          await Promise.all([
            counters.put(expected + 1, 'revision'),
            ...writes.map((write) =>
              write.value === null
                ? rows.delete([write.table, write.key])
                : rows.put(write, [write.table, write.key]),
            ),
          ]);
          return true;
        },
      );
      if (written) commits.postMessage(null);
      return written;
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
