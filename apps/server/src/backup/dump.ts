import { buffer } from 'node:stream/consumers';
import { appliedMigrations } from '../db/data-source.ts';
import type { Database, Sql } from '../db/database.ts';
import { fileKeysOf } from '../features/photos/index.ts';
import { SharedSecrets } from '../keys.ts';
import type { MediaStore } from '../services/media-store.ts';
import { packEntries, type Bytes, type Entry } from './archive.ts';
import { dataTables, quoted, rowsOf } from './catalog.ts';
import { entryOf } from './format.ts';
import { freeze, keysOf, slicesOf, type FrozenTable } from './frozen-table.ts';

export interface Holdings {
  /** It must have a single connection, since that is where temporary tables live. */
  db: Database;
  media: MediaStore;
}

interface Snapshot {
  migrations: string[];
  tables: Map<string, FrozenTable>;
  photos: FrozenTable;
}

const STORED_PHOTOS = `SELECT key FROM photos WHERE state = 'stored'`;
const NO_PHOTOS = `SELECT '' AS key WHERE false`;

/**
 * Copying within the database is far quicker than reading it out. So the embedded database is
 * held only for a moment, and Postgres keeps no transaction open while photos are read.
 */
async function takeSnapshot(tx: Sql): Promise<Snapshot> {
  await rowsOf(tx, 'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
  const migrations = await appliedMigrations(tx.manager);
  const tables = new Map<string, FrozenTable>();
  for (const table of await dataTables(tx)) {
    // With the secret, whoever got hold of an archive could sign URLs for the running server.
    const limit = table === SharedSecrets.options.name ? 0 : 'ALL';
    tables.set(table, await freeze(tx, `TABLE ${quoted(table)} LIMIT ${limit}`));
  }
  const photos = await freeze(tx, tables.has('photos') ? STORED_PHOTOS : NO_PHOTOS);
  return { migrations, tables, photos };
}

async function* entriesOf({ db, media }: Holdings, now: number): AsyncIterable<Entry> {
  const { migrations, tables, photos } = await db.transaction(takeSnapshot);
  try {
    const slices = [...tables.values()].reduce((sum, table) => sum + table.slices, 0);
    const parts = slices + photos.rows * fileKeysOf('').length;
    const createdAt = new Date(now).toISOString();
    yield entryOf({ kind: 'manifest', manifest: { createdAt, migrations, parts } });

    for (const [table, frozen] of tables) {
      let nth = 0;
      for await (const json of slicesOf<string>(
        db,
        frozen,
        `coalesce(json_agg(slice), '[]')::text`,
      )) {
        yield entryOf({ kind: 'rows', table, nth: nth++, json });
      }
    }
    for await (const photoKey of keysOf(db, photos)) {
      for (const key of fileKeysOf(photoKey)) {
        const file = await media.open(key);
        const content = file && (await buffer(file.stream));
        yield entryOf(content ? { kind: 'file', key, content } : { kind: 'missing', key });
      }
    }
  } finally {
    const names = [...tables.values(), photos].map(({ name }) => name);
    await rowsOf(db, `DROP TABLE IF EXISTS ${names.join()}`);
  }
}

/** The archive of a database at any migration, and of its photos. */
export function dump(holdings: Holdings, now: number): Bytes {
  return packEntries(entriesOf(holdings, now));
}
