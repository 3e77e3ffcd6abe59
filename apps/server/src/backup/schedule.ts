import type { Job } from '../db/job-queue.ts';
import { DAY, MINUTE } from '../durations.ts';
import { keepBackup, type BackupSite } from './automatic.ts';
import { inTurn, listBackups } from './backups-folder.ts';
import { eraseDeletedAccounts } from './erase-accounts.ts';
import { progressLines } from './progress-lines.ts';
import { isFromTheFuture, prune } from './prune.ts';

export const BACKUP_JOB = 'daily-backup';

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
  await prune(site, former);
}

async function isDue({ settings, clock }: BackupSite): Promise<boolean> {
  const all = await listBackups(settings.dataDir);
  return (
    all.some((backup) => isFromTheFuture(backup, clock())) ||
    !all.some(({ occasion, madeAt }) => occasion === 'daily' && clock() - madeAt < DAY)
  );
}

async function backUpIfDue(site: BackupSite, stopping?: AbortSignal): Promise<void> {
  let made: string | null = null;
  try {
    if (await isDue(site)) made = await keepBackup(site, 'daily', () => stopping?.throwIfAborted());
  } finally {
    const overdue = !stopping?.aborted && (await prune(site, made));
    if (overdue) await eraseDeletedAccounts(site, overdue);
  }
}

/** Looks often, because a server at home may be switched off at any given time of day. */
export function dailyBackupJob(site: BackupSite): Job {
  return {
    name: BACKUP_JOB,
    // Waits a little, since the server has enough to do right after it starts.
    firstAfter: 5 * MINUTE,
    every: 15 * MINUTE,
    run: (stopping) => inTurn(() => backUpIfDue(site, stopping)),
  };
}
