import { mkdir, readdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import type { Job } from '../db/job-queue.ts';
import { DAY, MINUTE } from '../durations.ts';
import { unlessMissing } from '../services/missing-file.ts';
import type { Settings } from '../settings.ts';
import { StartupError } from '../startup-error.ts';
import { dataTables, rowsOf } from './catalog.ts';
import { dump, type Holdings } from './dump.ts';
import type { Progress } from './format.ts';
import { progressLines } from './progress-lines.ts';
import { DRAFT_SUFFIX, saveArchive } from './save.ts';

export interface BackupSite extends Holdings {
  settings: Pick<Settings, 'dataDir' | 'dailyBackups' | 'diskReserveBytes'>;
  clock: () => number;
}

type Occasion = 'daily' | 'before-upgrade' | 'before-restore';

const LOOK_EVERY = 15 * MINUTE;
/** A deleted account is promised to be out of these backups within 28 days. */
const KEPT_FOR = 28 * DAY - 2 * LOOK_EVERY;

const NAME = /^(daily|before-upgrade|before-restore)-([\d-]{10}T\d\d)(\d\d)(\d\d)Z\.tar\.gz$/;

const folderOf = ({ settings }: BackupSite): string => join(settings.dataDir, 'backups');

const namesIn = async (folder: string): Promise<string[]> =>
  (await unlessMissing(readdir(folder))) ?? [];

/** Newest first. Files that the operator put there are none of these. */
async function kept(site: BackupSite): Promise<{ path: string; occasion: string; age: number }[]> {
  const folder = folderOf(site);
  return (await namesIn(folder))
    .flatMap((name) => {
      const [, occasion, ...time] = NAME.exec(name) ?? [];
      const age = site.clock() - Date.parse(`${time.join(':')}Z`);
      return occasion ? { path: join(folder, name), occasion, age } : [];
    })
    .sort((a, b) => a.age - b.age);
}

async function requireRoom(site: BackupSite): Promise<void> {
  const hasPhotos = (await dataTables(site.db)).includes('photos');
  const photos = hasPhotos ? '(SELECT coalesce(sum(bytes), 0) FROM photos)' : '0';
  const [size] = await rowsOf<{ bytes: number }>(
    site.db,
    `SELECT (pg_database_size(current_database()) + ${photos})::float8 AS bytes`,
  );
  const needed = (size?.bytes ?? 0) + site.settings.diskReserveBytes;
  const { bavail, bsize } = await statfs(folderOf(site));
  if (bavail * bsize >= needed) return;
  throw new StartupError(
    `A backup needs ${Math.ceil(needed / 1e6)} MB free in ${folderOf(site)}. Make room, or set DAILY_BACKUPS=0 and make backups yourself.`,
  );
}

/** Gives the new file's path, or null where backups are the operator's own business. */
export async function keepBackup(
  site: BackupSite,
  occasion: Occasion,
  progress: Progress = () => {},
): Promise<string | null> {
  if (site.db.kind !== 'embedded' || site.settings.dailyBackups === 0) return null;
  await mkdir(folderOf(site), { recursive: true, mode: 0o700 });
  await requireRoom(site);
  const now = site.clock();
  const time = new Date(now).toISOString().replaceAll(/:|\.\d+/g, '');
  const path = join(folderOf(site), `${occasion}-${time}.tar.gz`);
  await saveArchive(dump(site, now), path, progress);
  return path;
}

async function prune(site: BackupSite): Promise<void> {
  const all = await kept(site);
  const surplus = [...Map.groupBy(all, ({ occasion }) => occasion).values()].flatMap((alike) =>
    alike.slice(site.settings.dailyBackups || Infinity),
  );
  const drafts = (await namesIn(folderOf(site))).filter(
    (name) => name.endsWith(DRAFT_SUFFIX) && NAME.test(name.replace(/\.\d+\.\w+$/, '')),
  );
  const paths = [
    ...[...surplus, ...all.filter(({ age }) => age >= KEPT_FOR)].map(({ path }) => path),
    ...drafts.map((name) => join(folderOf(site), name)),
  ];
  for (const path of paths) await rm(path, { force: true });
}

/** Prunes too, since a server that fails to migrate may be started again and again. */
export async function keepBackupBeforeUpgrade(
  site: BackupSite,
  print: (line: string) => void,
): Promise<void> {
  const former = await keepBackup(
    site,
    'before-upgrade',
    progressLines('Backing up before the upgrade', print),
  );
  if (former) print(`The data from before the upgrade is kept in ${former}`);
  await prune(site);
}

/** Looks often, because a server at home may be switched off at any given time of day. */
export function dailyBackupJob(site: BackupSite): Job {
  const startedAt = site.clock();
  return {
    name: 'daily-backup',
    every: LOOK_EVERY,
    async run(stopping) {
      await prune(site);
      const isFresh = (await kept(site)).some(
        ({ occasion, age }) => occasion === 'daily' && age < DAY,
      );
      // A start is busy enough.
      if (isFresh || site.clock() - startedAt < MINUTE) return;
      try {
        await keepBackup(site, 'daily', () => stopping?.throwIfAborted());
      } catch (error) {
        if (!stopping?.aborted) throw error;
      }
      await prune(site);
    },
  };
}
