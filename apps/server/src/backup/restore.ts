import { createReadStream } from 'node:fs';
import { areKnown, migrateWithin } from '../db/data-source.ts';
import type { Sql } from '../db/database.ts';
import { entities } from '../features/entities.ts';
import { fileKeysOf } from '../features/photos/index.ts';
import type { MediaStore } from '../services/media-store.ts';
import { errorReason } from '../error-facts.ts';
import { StartupError } from '../startup-error.ts';
import { catchUpSequences, dataTables, quoted, rowsOf, withoutForeignKeys } from './catalog.ts';
import { noteChoices, repeatChoices } from './choices.ts';
import type { Holdings } from './dump.ts';
import {
  fromNewerRelease,
  inspect,
  readParts,
  type Contents,
  type Part,
  type Progress,
} from './format.ts';
import { startAfresh } from './fresh-start.ts';
import { freeze, keysOf, type FrozenTable } from './frozen-table.ts';
import { noteRemovals, repeatRemovals } from './removals.ts';

export interface CheckedBackup extends Contents {
  path: string;
}

/** Rejects unless the file is a whole backup that this release can restore. */
export async function checkBackup(path: string, progress: Progress): Promise<CheckedBackup> {
  const contents = await inspect(createReadStream(path), path, progress);
  if (!areKnown(contents.migrations)) throw fromNewerRelease(path);
  return { ...contents, path };
}

/** A server that nobody has signed in to holds nothing that a restore could lose. */
export async function holdsData(sql: Sql): Promise<boolean> {
  const tables = await dataTables(sql);
  const ours = entities.map(({ options }) => options.tableName ?? options.name);
  if (tables.some((table) => !ours.includes(table))) return true;
  if (!tables.includes('users')) return false;
  const someone = `SELECT FROM users WHERE email LIKE '%@%' UNION ALL SELECT FROM tombstones`;
  const query = tables.includes('tombstones') ? someone : 'SELECT FROM users';
  return (await rowsOf(sql, `${query} LIMIT 1`)).length > 0;
}

async function listOfTables(tx: Sql): Promise<string> {
  return (await dataTables(tx)).map((table) => quoted(table)).join();
}

async function load(tx: Sql, media: MediaStore, parts: AsyncIterable<Part>): Promise<void> {
  // A migration may have put rows of its own there.
  await rowsOf(tx, `TRUNCATE ${await listOfTables(tx)}`);
  await withoutForeignKeys(tx, async () => {
    for await (const part of parts) {
      if (part.kind === 'file') await media.put(part.key, part.content);
      if (part.kind !== 'rows') continue;
      const table = quoted(part.table);
      const text = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
      await rowsOf(tx, text, part.json);
    }
  });
  await catchUpSequences(tx);
}

/**
 * Replaces all the data in one transaction. Until that commits, the media store only gains
 * files, and a key always names the same picture, so a restore that is cut off loses nothing.
 */
export async function restore(
  { db, media }: Holdings,
  { path, migrations }: CheckedBackup,
  now: number,
  progress: Progress,
): Promise<void> {
  async function replaceAll(tx: Sql): Promise<FrozenTable> {
    await migrateWithin(tx.manager);
    await noteRemovals(tx);
    await noteChoices(tx);
    await rowsOf(tx, 'CREATE TEMP TABLE former_photos ON COMMIT DROP AS SELECT key FROM photos');
    await rowsOf(tx, `DROP TABLE migrations, ${await listOfTables(tx)} CASCADE`);

    await migrateWithin(tx.manager, migrations);
    await load(tx, media, readParts(createReadStream(path), path, progress));
    await migrateWithin(tx.manager);
    await rowsOf(tx, `ANALYZE ${await listOfTables(tx)}`);
    await repeatRemovals(tx, now);
    await repeatChoices(tx);
    await startAfresh(tx, now);
    return freeze(tx, 'TABLE former_photos EXCEPT SELECT key FROM photos');
  }

  const leftOver = await db.transaction(replaceAll).catch((error: unknown) => {
    throw new StartupError(
      `${path} was not restored, and the data is as it was: ${errorReason(error)}`,
    );
  });

  // No row names these any more, so nothing else would ever erase them.
  for await (const key of keysOf(db, leftOver)) {
    for (const fileKey of fileKeysOf(key)) await media.remove(fileKey);
  }
}
