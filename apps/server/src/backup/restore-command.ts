import { access, constants } from 'node:fs/promises';
import { resolve } from 'node:path';
import { readLaunch } from '../cli/launch.ts';
import { openMedia } from '../cli/open-context.ts';
import { prepareDataFolder } from '../config/data-folder.ts';
import { StartupError } from '../config/startup-error.ts';
import { withDatabaseAsItIs } from '../db/open.ts';
import { errorReason } from '../error-facts.ts';
import { entities } from '../features/entities.ts';
import { readDeletions, saveDeletions } from '../features/tombstones/index.ts';
import { keepBackup } from './automatic.ts';
import { progressLines } from './progress-lines.ts';
import { checkBackup } from './read-backup.ts';
import { requireAlone } from './require-alone.ts';
import { holdsData, restore } from './restore.ts';
import { agreeToUnknownDeletions, descendsFrom } from './unknown-deletions.ts';

export async function restoreCommand(
  file: string,
  { replace = false, yes = false }: { replace?: boolean; yes?: boolean },
  launch = readLaunch(),
): Promise<void> {
  const { settings, print } = launch;
  const path = resolve(file);
  await access(path, constants.R_OK).catch((error: unknown) => {
    throw new StartupError(`Cannot read the backup: ${errorReason(error)}`);
  });
  const backup = await checkBackup(path, progressLines('Checking', print));

  await prepareDataFolder(settings.dataDir);
  await withDatabaseAsItIs(launch, entities, async (db) => {
    await requireAlone(db);
    const site = { db, ...(await openMedia(launch)), settings, clock: Date.now };
    const isReplacing = await holdsData(db);
    if (isReplacing && !replace) {
      throw new StartupError(
        `The database holds data. Add --replace to put the backup of ${backup.createdAt} in its place.`,
      );
    }
    const { epochs, tombstones } = await readDeletions(settings.dataDir);
    const knowsDeletions =
      backup.accountIds.length === 0 ||
      epochs.includes(backup.epoch) ||
      (await descendsFrom(db, backup));
    if (!knowsDeletions) await agreeToUnknownDeletions(launch, backup, yes);

    if (isReplacing) {
      const progress = progressLines('Backing up the present data', print);
      const former = await keepBackup(site, 'before-restore', progress);
      if (former) print(`The present data is kept in ${former}`);
    }
    const progress = progressLines('Restoring', print);
    const lostFiles = await restore(site, backup, { tombstones, now: Date.now(), progress });
    await saveDeletions(site);
    if (lostFiles > 0)
      print(`${lostFiles} image files are neither in the backup nor in the media store.`);
  });
  print(`Restored the backup of ${backup.createdAt}. Start the server; everyone signs in again.`);
}
