import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { readLaunch } from '../../cli/launch.ts';
import type { Database } from '../../db/database.ts';
import { withDatabaseAsItIs } from '../../db/open.ts';
import { entities } from '../../features/entities.ts';
import { answerCommand } from '../../services/command-sockets.ts';
import { createStorage, onPostgres } from '../../testing/storage.ts';
import { tempFolder } from '../../testing/temp-folder.ts';
import type { TestServer } from '../../testing/test-server.ts';
import { backupCommand } from '../backup-command.ts';
import { dataTables } from '../catalog.ts';
import { dump } from '../dump.ts';
import { restoreCommand } from '../restore-command.ts';

const KIND_UNDER_TEST = onPostgres ? 'postgres' : 'embedded';

export const newArchivePath = () => join(tempFolder(), 'tidy.tar.gz');

/** An empty database and data folder for the running test, with the commands that work on them. */
export async function newSite(kind = KIND_UNDER_TEST) {
  const storage = await createStorage(kind === 'postgres');
  onTestFinished(storage.remove);
  return siteOf(storage.env);
}

export function siteOf(env: Record<string, string>) {
  const printed: string[] = [];
  const launch = { ...readLaunch(env), print: (line: string) => void printed.push(line) };
  return {
    env,
    launch,
    printed,
    open: <Result>(work: (db: Database) => Promise<Result>) =>
      withDatabaseAsItIs(launch, entities, work),
    async backup(path = newArchivePath()) {
      await backupCommand(path, launch);
      return path;
    },
    restore: (path: string, options = {}) =>
      restoreCommand(path, { yes: true, ...options }, launch),
  };
}

/** A backup of the running test server, as the command makes it. */
export async function backupOf(server: TestServer) {
  onTestFinished(await answerCommand(server, 'backup', () => dump(server, server.clock())));
  const { dataDir, databaseUrl = '' } = server.settings;
  const site = siteOf({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
  return { ...site, path: await site.backup() };
}

/** Every row of every table, in a form that is the same on both kinds of database. */
export async function allRows(db: Database) {
  const tables: Record<string, Record<string, unknown>[]> = {};
  for (const table of await dataTables(db)) {
    const { rows } = await db.query({ text: `TABLE ${table}` });
    tables[table] = rows.toSorted((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  }
  return tables;
}
