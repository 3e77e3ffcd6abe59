import { rm } from 'node:fs/promises';
import { DAY, HOUR } from '../durations.ts';
import { makesBackups, type BackupSite } from './automatic.ts';
import { listBackups, listDrafts, type AutomaticBackup } from './backups-folder.ts';
import { checkBackup } from './read-backup.ts';

/** A deleted account is promised to be out of these backups within 28 days. */
const KEPT_FOR = 28 * DAY - 2 * HOUR;

/** A clock that is corrected by this much does not put the latest backup's date in doubt. */
const CLOCK_SLACK = HOUR;

/** A backup that is dated in the future was made under a wrong clock, so its age is unknown. */
export const isFromTheFuture = ({ madeAt }: AutomaticBackup, now: number): boolean =>
  madeAt > now + CLOCK_SLACK;

async function firstGood(backups: AutomaticBackup[]): Promise<AutomaticBackup | undefined> {
  for (const backup of backups) {
    const [reading] = await Promise.allSettled([checkBackup(backup.path, () => {})]);
    if (reading.status === 'fulfilled') return backup;
  }
  // If no backup can be read, the disk may have a passing fault, so the newest is still kept.
  return backups[0];
}

/**
 * Removes the backups that are too many or too old, but never the newest good one: the one that
 * was `justMade`, or else the latest by its date. If that one is too old as well, it is returned.
 */
export async function prune(
  { settings, clock }: BackupSite,
  justMade: string | null,
): Promise<AutomaticBackup | null> {
  const now = clock();
  const all = await listBackups(settings.dataDir);
  const { current = [], overdue = [] } = Object.groupBy(all, (backup) =>
    isFromTheFuture(backup, now) || now - backup.madeAt >= KEPT_FOR ? 'overdue' : 'current',
  );
  const surplus = [...Map.groupBy(current, ({ occasion }) => occasion).values()].flatMap((alike) =>
    alike.slice(settings.dailyBackups || Infinity),
  );
  const unwanted = [...surplus, ...overdue];
  const needsSparing = unwanted.length > 0 && makesBackups(settings);
  const spared =
    needsSparing && (all.find(({ path }) => path === justMade) ?? (await firstGood(all)));

  const paths = unwanted.filter((backup) => backup !== spared).map(({ path }) => path);
  for (const path of [...paths, ...(await listDrafts(settings.dataDir))]) {
    await rm(path, { recursive: true, force: true });
  }
  return overdue.find((backup) => backup === spared) ?? null;
}
