import { buffer } from 'node:stream/consumers';
import { appliedMigrations } from '../db/data-source.ts';
import type { Database, Sql } from '../db/database.ts';
import { fileKeysOf } from '../features/photos/index.ts';
import { SharedSecrets } from '../keys/keys.ts';
import type { MediaStore } from '../services/media/media-store.ts';
import { packEntries, type Bytes, type Entry } from './archive.ts';
import { dataTables, quoted, rowsOf } from './catalog.ts';
import { entryOf } from './format.ts';
import { freeze, slicesOf, type FrozenTable } from './frozen-table.ts';

export interface Holdings {
  /** It must have a single connection, since that is where temporary tables live. */
  db: Database;
  media: MediaStore;
}

interface Snapshot {
  migrations: string[];
  tables: Map<string, FrozenTable>;
  fileKeys: string[];
}

const STORED_PHOTOS = `SELECT key FROM photos WHERE state = 'stored'`;

/**
 * Copies the data into temporary tables. That is far quicker than reading it out, so the embedded
 * database is held only for a moment, and Postgres keeps no transaction open while photos are read.
 */
async function takeSnapshot(tx: Sql): Promise<Snapshot> {
  await rowsOf(tx, 'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
  const migrations = await appliedMigrations(tx.manager);
  const tables = new Map<string, FrozenTable>();
  for (const table of await dataTables(tx)) {
    // The shared secret is left out. With it, whoever got hold of an archive could sign URLs for
    // the running server.
    const limit = table === SharedSecrets.options.name ? 0 : 'ALL';
    tables.set(table, await freeze(tx, `TABLE ${quoted(table)} LIMIT ${limit}`));
  }
  const photos = tables.has('photos') ? await rowsOf<{ key: string }>(tx, STORED_PHOTOS) : [];
  return { migrations, tables, fileKeys: photos.flatMap(({ key }) => fileKeysOf(key)) };
}

/** Yields the manifest and the tables, and returns the keys of the files that must follow. */
async function* databaseEntries(db: Database, now: number): AsyncGenerator<Entry, string[]> {
  // The embedded database ends its transaction before the tables are read, so that requests can go
  // on. Postgres keeps it open, since a pooler would then hand the connection, and with it the
  // temporary tables, to another client.
  const staysOpen = db.kind === 'postgres';
  if (staysOpen) await rowsOf(db, 'BEGIN');
  const { migrations, tables, fileKeys } = await (staysOpen
    ? takeSnapshot(db)
    : db.transaction(takeSnapshot));
  try {
    const slices = [...tables.values()].reduce((sum, table) => sum + table.slices, 0);
    const parts = slices + fileKeys.length;
    const createdAt = new Date(now).toISOString();
    yield entryOf({ kind: 'manifest', manifest: { createdAt, migrations, parts } });

    for (const [table, frozen] of tables) {
      let nth = 0;
      for await (const json of slicesOf(db, frozen)) {
        yield entryOf({ kind: 'rows', table, nth: nth++, json });
      }
    }
    return fileKeys;
  } finally {
    const names = [...tables.values()].map(({ name }) => name);
    await rowsOf(db, staysOpen ? 'ROLLBACK' : `DROP TABLE IF EXISTS ${names.join()}`);
  }
}

/**
 * The archive of a database at any migration, and of its photos. With `keepApart`, each file is
 * left to that function, and the archive lists it as missing.
 */
export function dump(
  { db, media }: Holdings,
  now: number,
  keepApart?: (key: string) => Promise<void>,
): Bytes {
  async function* entries(): AsyncIterable<Entry> {
    for (const key of yield* databaseEntries(db, now)) {
      await keepApart?.(key);
      const file = keepApart ? null : await media.open(key);
      const content = file && (await buffer(file.stream));
      yield entryOf(content ? { kind: 'file', key, content } : { kind: 'missing', key });
    }
  }
  return packEntries(entries());
}
