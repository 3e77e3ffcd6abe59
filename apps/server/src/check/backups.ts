import { makesBackups } from '../backup/automatic.ts';
import { listBackups } from '../backup/backups-folder.ts';
import { requireRoom } from '../backup/room.ts';
import { BACKUP_JOB } from '../backup/schedule.ts';
import { StartupError } from '../config/startup-error.ts';
import { DAY } from '../durations.ts';
import { errorReason } from '../error-facts.ts';
import { adviceOf, type Finding } from './finding.ts';
import { counted, moment, troubleWith, type Site } from './site.ts';

export async function checkBackups(site: Site): Promise<Finding> {
  const { settings, readings, now } = site;
  if (!makesBackups(settings)) {
    const reason = settings.databaseUrl ? 'on Postgres' : 'while DAILY_BACKUPS is 0';
    return { found: `The server makes none ${reason}. Run the backup command from a timer.` };
  }
  const all = await listBackups(settings.dataDir);
  const [last] = all;
  const found = last
    ? `The last backup was made on ${moment(last.madeAt)}. ${counted(all.length, 'is', 'are')} kept.`
    : 'None has been made yet.';
  const obstacle = await requireRoom(settings, readings?.bytesForTables ?? 0).then(
    () => troubleWith(site, `job ${BACKUP_JOB}`)?.cause,
    errorReason,
  );
  if (obstacle) throw new StartupError(`Backups fail. ${found} ${obstacle}`);
  return {
    found,
    advice: adviceOf(
      last &&
        Math.abs(now - last.madeAt) > 2 * DAY &&
        'A new one is made five minutes after the server starts. If it has run longer, check the clock.',
    ),
  };
}
