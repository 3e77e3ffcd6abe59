import { buffer } from 'node:stream/consumers';
import { StartupError } from '../config/startup-error.ts';
import { migrateWithin } from '../db/data-source.ts';
import type { Sql } from '../db/database.ts';
import { errorReason } from '../error-facts.ts';
import { entities } from '../features/entities.ts';
import { fileKeysOf } from '../features/photos/index.ts';
import { addTombstones, type Tombstone } from '../features/tombstones/index.ts';
import type { MediaStore } from '../services/media/media-store.ts';
import { catchUpSequences, dataTables, quoted, rowsOf, withoutForeignKeys } from './catalog.ts';
import { noteChoices, repeatChoices } from './choices.ts';
import type { Holdings } from './dump.ts';
import type { Progress } from './format.ts';
import { startAfresh } from './fresh-start.ts';
import { partsOf, type CheckedBackup } from './read-backup.ts';
import { noteRemovals, repeatRemovals } from './removals.ts';

interface RestoreOptions {
  /** Deletions to repeat, besides those that the replaced data knows of. */
  tombstones: Tombstone[];
  now: number;
  progress: Progress;
}

interface LoadOptions extends RestoreOptions {
  /** Takes each file that the rows name. Its content is null if the backup lacks it. */
  putFile: (key: string, content: Buffer | null) => Promise<void>;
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

async function load(tx: Sql, path: string, { putFile, progress }: LoadOptions): Promise<void> {
  // A migration may have put rows of its own there.
  await rowsOf(tx, `TRUNCATE ${await listOfTables(tx)}`);
  await withoutForeignKeys(tx, async () => {
    for await (const part of partsOf(path, progress)) {
      if (part.kind === 'file') await putFile(part.key, part.content);
      if (part.kind === 'missing') await putFile(part.key, null);
      if (part.kind !== 'rows') continue;
      const table = quoted(part.table);
      const text = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
      await rowsOf(tx, text, part.json);
    }
  });
  await catchUpSequences(tx);
}

/** Puts the backup's rows in the place of all others. Gives the keys of the photos that are no more. */
export async function replaceData(
  tx: Sql,
  { path, migrations }: CheckedBackup,
  options: LoadOptions,
): Promise<string[]> {
  await migrateWithin(tx.manager);
  await addTombstones(tx, options.tombstones);
  await noteRemovals(tx);
  await noteChoices(tx);
  await rowsOf(tx, 'CREATE TEMP TABLE former_photos ON COMMIT DROP AS SELECT key FROM photos');
  await rowsOf(tx, `DROP TABLE migrations, ${await listOfTables(tx)} CASCADE`);

  await migrateWithin(tx.manager, migrations);
  await load(tx, path, options);
  await migrateWithin(tx.manager);
  await rowsOf(tx, `ANALYZE ${await listOfTables(tx)}`);
  await repeatRemovals(tx, options.now);
  await repeatChoices(tx);
  const leftOver = 'TABLE former_photos EXCEPT SELECT key FROM photos';
  return (await rowsOf<{ key: string }>(tx, leftOver)).map(({ key }) => key);
}

async function storedContent(media: MediaStore, key: string): Promise<Buffer | null> {
  const file = await media.open(key);
  return file && buffer(file.stream);
}

/**
 * Replaces all the data in one transaction. Until that commits, the media store only gains
 * files, and a key always names the same picture, so a restore that is cut off loses nothing.
 * Gives the number of files that neither the backup nor the store has.
 */
export async function restore(
  { db, media }: Holdings,
  backup: CheckedBackup,
  options: RestoreOptions,
): Promise<number> {
  let lostFiles = 0;
  async function putFile(key: string, content: Buffer | null): Promise<void> {
    const stored = await storedContent(media, key);
    if (!content && !stored) lostFiles += 1;
    // An unchanged file is left alone. Writing it again would break the hard link that it shares
    // with the automatic backups, and so take twice the room.
    if (content && !stored?.equals(content)) await media.put(key, content);
  }

  async function replaceAll(tx: Sql): Promise<string[]> {
    const keys = await replaceData(tx, backup, { ...options, putFile });
    await startAfresh(tx, options.now);
    return keys;
  }

  const leftOver = await db.transaction(replaceAll).catch((error: unknown) => {
    throw new StartupError(
      `${backup.path} was not restored, and the data is as it was: ${errorReason(error)}`,
    );
  });

  // No row names these any more, so nothing else would ever erase them.
  for (const fileKey of leftOver.flatMap((key) => fileKeysOf(key))) await media.remove(fileKey);
  return lostFiles;
}
