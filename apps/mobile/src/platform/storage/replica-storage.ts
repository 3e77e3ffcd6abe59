import type { ReplicaStorage, Write } from '@tidy/sync/device';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { parseOwnJson } from './own-json';

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
  CREATE TABLE IF NOT EXISTS replicas (account TEXT PRIMARY KEY, revision INTEGER NOT NULL);
  CREATE TABLE IF NOT EXISTS replica_rows (
    account TEXT NOT NULL REFERENCES replicas ON DELETE CASCADE,
    name TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (account, name)
  );`;

// Each takes all the rows as one JSON object, so a page of records crosses to native code once.
const PUT_ROWS = `
  INSERT OR REPLACE INTO replica_rows
  SELECT ?, key, value FROM json_each(?) WHERE value IS NOT NULL`;
const DELETE_ROWS = `
  DELETE FROM replica_rows
  WHERE account = ? AND name IN (SELECT key FROM json_each(?) WHERE value IS NULL)`;

let database: SQLiteDatabase | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

async function connect(): Promise<SQLiteDatabase> {
  const opened = await openDatabaseAsync('replicas.db');
  await opened.execAsync(SCHEMA);
  return opened;
}

/** One piece of work at a time: on a shared connection, a stray query would join a transaction. */
function inTurn<Result>(work: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(async () => work((database ??= await connect())));
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function revisionOf(db: SQLiteDatabase, account: string): Promise<number> {
  const replica = await db.getFirstAsync<{ revision: number }>(
    'SELECT revision FROM replicas WHERE account = ?',
    account,
  );
  if (!replica) throw new Error('This account was erased from the device.');
  return replica.revision;
}

function asJsonObject(writes: readonly Write[]): string {
  const rows = writes.map((write) => [
    `${write.table} ${write.key}`,
    write.value === null ? null : JSON.stringify(write),
  ]);
  return JSON.stringify(Object.fromEntries(rows));
}

export async function openReplicaStorage(account: string): Promise<ReplicaStorage> {
  await inTurn((db) => db.runAsync('INSERT OR IGNORE INTO replicas VALUES (?, 0)', account));
  return {
    load: () =>
      inTurn(async (db) => {
        const revision = await revisionOf(db, account);
        const rows = await db.getAllAsync<{ json: string }>(
          'SELECT json FROM replica_rows WHERE account = ?',
          account,
        );
        return { revision, rows: rows.map(({ json }) => parseOwnJson<Write>(json)) };
      }),
    commit: (expected, writes) =>
      inTurn(async (db) => {
        if ((await revisionOf(db, account)) !== expected) return false;
        const rows = asJsonObject(writes);
        await db.withTransactionAsync(async () => {
          await db.runAsync(PUT_ROWS, account, rows);
          await db.runAsync(DELETE_ROWS, account, rows);
          await db.runAsync(
            'UPDATE replicas SET revision = revision + 1 WHERE account = ?',
            account,
          );
        });
        return true;
      }),
  };
}

/** Storage that is still open refuses to write afterwards, so a late sync brings nothing back. */
export function eraseReplicaStorage(account: string): Promise<void> {
  return inTurn(async (db) => {
    await db.runAsync('DELETE FROM replicas WHERE account = ?', account);
    await db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  });
}

/** A phone runs one copy of the app, so nobody else commits. */
export function onReplicaChangedElsewhere(_listener: () => void): () => void {
  return () => {};
}
