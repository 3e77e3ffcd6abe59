import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { unlessMissing } from '../services/missing-file.ts';

export type Occasion = 'daily' | 'before-upgrade' | 'before-restore';

export interface AutomaticBackup {
  path: string;
  occasion: string;
  /** When it was made, by the server's clock at the time, which may have been wrong. */
  madeAt: number;
  /** Release 0.2.0 made one archive with every photo in it, where there is now a folder. */
  isArchive: boolean;
}

const NAME = /^(daily|before-upgrade|before-restore)-([\d-]{10}T\d\d)(\d\d)(\d\d)Z(\.tar\.gz)?$/;
const DRAFT_ENDING = /(\.\d+)?\.partial$/;

export const backupsFolder = (dataDir: string): string => join(dataDir, 'backups');

export function backupPath(dataDir: string, occasion: string, madeAt: number): string {
  const time = new Date(madeAt).toISOString().replaceAll(/:|\.\d+/g, '');
  return join(backupsFolder(dataDir), `${occasion}-${time}`);
}

/** The tables of an automatic backup: an ordinary archive that lists its photos as missing. */
export const tablesIn = (backup: string): string => join(backup, 'database.tar.gz');

export const photosIn = (backup: string): string => join(backup, 'photos');

/** One flat name for the whole key, since a folder for each item would cost 4 kB in every backup. */
export const fileNameOf = (key: string): string => key.replaceAll('/', '+');

export const photoIn = (backup: string, key: string): string =>
  join(photosIn(backup), fileNameOf(key));

export const namesIn = async (folder: string): Promise<string[]> =>
  (await unlessMissing(readdir(folder))) ?? [];

/**
 * Lists the automatic backups, newest first. Other files that the operator put there are ignored.
 */
export async function listBackups(dataDir: string): Promise<AutomaticBackup[]> {
  const folder = backupsFolder(dataDir);
  return (await namesIn(folder))
    .flatMap((name) => {
      const [, occasion, hour, minute, second, ending] = NAME.exec(name) ?? [];
      const madeAt = Date.parse(`${hour}:${minute}:${second}Z`);
      const path = join(folder, name);
      return occasion ? { path, occasion, madeAt, isArchive: Boolean(ending) } : [];
    })
    .sort((a, b) => b.madeAt - a.madeAt);
}

/** Backups that were cut off by a crash. */
export async function listDrafts(dataDir: string): Promise<string[]> {
  const folder = backupsFolder(dataDir);
  return (await namesIn(folder))
    .filter((name) => DRAFT_ENDING.test(name) && NAME.test(name.replace(DRAFT_ENDING, '')))
    .map((name) => join(folder, name));
}

/**
 * Whatever changes the folder takes turns. Otherwise a backup that is under way could add an
 * account's photos just after the purge has taken them out.
 */
export const inTurn = pLimit(1);
