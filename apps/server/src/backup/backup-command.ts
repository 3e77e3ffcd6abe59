import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { readLaunch, type Launch } from '../cli/launch.ts';
import { openMedia } from '../cli/open-context.ts';
import { StartupError } from '../config/startup-error.ts';
import { appliedMigrations } from '../db/data-source.ts';
import { withDatabaseAsItIs } from '../db/open.ts';
import { askRunningServer } from '../services/command-sockets.ts';
import type { Bytes } from './archive.ts';
import { dump } from './dump.ts';
import type { Contents } from './format.ts';
import { progressLines } from './progress-lines.ts';
import { saveArchive } from './save.ts';

async function save(launch: Launch, path: string): Promise<Contents> {
  const { settings, print } = launch;
  const { databaseUrl, dataDir } = settings;
  const toFile = (bytes: Bytes): Promise<Contents> =>
    saveArchive(bytes, path, progressLines('Backing up', print));
  const nothing = (where: string): StartupError =>
    new StartupError(`${where} holds no data to back up. Use the settings that the server has.`);

  if (!databaseUrl) {
    if (!existsSync(join(dataDir, 'database'))) throw nothing(`DATA_DIR ${dataDir}`);
    const served = await askRunningServer(dataDir, 'backup');
    if (served) return toFile(served);
  }
  return withDatabaseAsItIs(launch, [], async (db) => {
    if ((await appliedMigrations(db.manager)).length === 0) throw nothing('The database');
    const { media } = await openMedia(launch);
    return toFile(dump({ db, media }, Date.now()));
  });
}

export async function backupCommand(file: string, launch = readLaunch()): Promise<void> {
  const path = resolve(file);
  if (existsSync(path)) throw new StartupError(`${path} exists already. Name a new file.`);
  if (!existsSync(dirname(path)))
    throw new StartupError(`There is no folder ${dirname(path)}. Make it first.`);
  const { files, missingFiles } = await save(launch, path);
  const megabytes = ((await stat(path)).size / 1e6).toFixed(1);
  launch.print(`Saved the database and ${files} image files in ${path} (${megabytes} MB).`);
  if (missingFiles > 0) {
    launch.print(
      `${missingFiles} image files were not in the media store. Unless they were erased just now, check its settings.`,
    );
  }
}
