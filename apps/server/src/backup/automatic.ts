import { link, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { Settings } from '../config/settings.ts';
import { SECOND } from '../durations.ts';
import { diskPathOf } from '../services/media/disk-media-store.ts';
import { syncFolder } from '../services/sync-folder.ts';
import {
  backupPath,
  backupsFolder,
  listBackups,
  photoIn,
  photosIn,
  tablesIn,
  type Occasion,
} from './backups-folder.ts';
import { dump, type Holdings } from './dump.ts';
import type { Progress } from './format.ts';
import { bytesForTables, requireRoom } from './room.ts';
import { DRAFT_SUFFIX, saveArchive } from './save.ts';

export interface BackupSite extends Holdings {
  settings: Pick<Settings, 'dataDir' | 'databaseUrl' | 'dailyBackups' | 'diskReserveBytes'>;
  clock: () => number;
}

/**
 * Only the embedded database is backed up automatically. On Postgres, the operator makes backups.
 */
export const makesBackups = ({ databaseUrl, dailyBackups }: BackupSite['settings']): boolean =>
  !databaseUrl && dailyBackups > 0;

/**
 * A key always names the same picture, so a hard link to the store's file does for a copy and takes
 * no room. A photo in a bucket or on another volume is copied once, and later backups link to that.
 */
async function addPhoto(
  { media, settings }: BackupSite,
  key: string,
  backup: string,
  earlier: string[],
): Promise<void> {
  const target = photoIn(backup, key);
  const sources = [diskPathOf(settings.dataDir, key), ...earlier.map((path) => photoIn(path, key))];
  for (const source of sources) {
    const [linking] = await Promise.allSettled([link(source, target)]);
    if (linking.status === 'fulfilled') return;
  }
  const file = await media.open(key);
  if (!file) return;
  const content = await buffer(file.stream);
  await requireRoom(settings, content.length);
  await writeFile(target, content, { flag: 'wx', flush: true });
}

/** Saves the tables and the photos in a folder, which gets its name only once it is whole. */
export async function saveFolder(
  site: BackupSite,
  { occasion, madeAt }: { occasion: string; madeAt: number },
  progress: Progress,
): Promise<string> {
  const { dataDir } = site.settings;
  const earlier = (await listBackups(dataDir)).map(({ path }) => path);
  const path = backupPath(dataDir, occasion, madeAt);
  // Two backups within one second have the same name, and a rename cannot replace a folder.
  if (earlier.includes(path))
    return saveFolder(site, { occasion, madeAt: madeAt + SECOND }, progress);

  const draft = path + DRAFT_SUFFIX;
  try {
    await mkdir(photosIn(draft), { recursive: true, mode: 0o700 });
    const tables = dump(site, madeAt, (key) => addPhoto(site, key, draft, earlier));
    await saveArchive(tables, tablesIn(draft), progress);
    await syncFolder(photosIn(draft));
    await rename(draft, path);
    await syncFolder(backupsFolder(dataDir));
    return path;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** Gives the new backup's path, or null where none are made. */
export async function keepBackup(
  site: BackupSite,
  occasion: Occasion,
  progress: Progress = () => {},
): Promise<string | null> {
  if (!makesBackups(site.settings)) return null;
  await requireRoom(site.settings, await bytesForTables(site.db));
  return saveFolder(site, { occasion, madeAt: site.clock() }, progress);
}
