import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { appliedMigrations, migrateWithin } from '../db/data-source.ts';
import { migrations } from '../db/migrations/index.ts';
import { DAY, HOUR } from '../durations.ts';
import { openData } from '../open-context.ts';
import { unlessMissing } from '../services/missing-file.ts';
import { onPostgres } from '../testing/storage.ts';
import { tempFolder } from '../testing/temp-folder.ts';
import { startTestServer } from '../testing/test-server.ts';
import { dailyBackupJob, keepBackup } from './automatic.ts';
import { checkBackup } from './restore.ts';
import { newSite, siteOf } from './testing/sites.ts';

// A restore rebuilds every table, which takes a while on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();

const backupsIn = async (dataDir = '') =>
  (await unlessMissing(readdir(join(dataDir, 'backups')))) ?? [];

function keeper(settings = {}) {
  let now = Date.parse('2027-03-01T09:00:00Z');
  const dataDir = tempFolder();
  const site = {
    ...server,
    settings: { ...server.settings, dataDir, ...settings },
    clock: () => now,
  };
  const job = dailyBackupJob(site);
  async function after(time: number) {
    now += time;
    await job.run();
    return backupsIn(dataDir);
  }
  return { site, dataDir, after };
}

it.runIf(onPostgres)('leaves backups of Postgres to the operator', async () => {
  expect(await keeper().after(DAY)).toEqual([]);
});

it.skipIf(onPostgres)('makes one a day and keeps the last three', async () => {
  const { after } = keeper();
  expect(await after(0)).toEqual([]);
  await after(HOUR);
  expect(await after(HOUR)).toEqual(['daily-2027-03-01T100000Z.tar.gz']);
  await after(DAY);
  await after(DAY);
  expect(await after(DAY)).toEqual([2, 3, 4].map((day) => `daily-2027-03-0${day}T110000Z.tar.gz`));
  expect(await keeper({ dailyBackups: 0 }).after(DAY)).toEqual([]);
  expect(await server.rows(`SELECT FROM pg_tables WHERE tablename LIKE 'frozen%'`)).toEqual([]);
});

it.skipIf(onPostgres)(
  "keeps none for 28 days, nor a crash's draft, and spares other files",
  async () => {
    const { site, dataDir, after } = keeper();
    const path = await keepBackup(site, 'before-upgrade');
    await writeFile(`${path}.42.partial`, '');
    await writeFile(join(dataDir, 'backups', 'mine.tar.gz'), '');
    const daily = 'daily-2027-03-28T210000Z.tar.gz';
    expect(await after(27.5 * DAY)).toEqual([
      'before-upgrade-2027-03-01T090000Z.tar.gz',
      daily,
      'mine.tar.gz',
    ]);
    expect(await after(0.49 * DAY)).toEqual([daily, 'mine.tar.gz']);
  },
);

it.skipIf(onPostgres)(
  'backs up before a migration, and migrates nothing when it cannot',
  async () => {
    const site = await newSite();
    const older = migrations.slice(0, -1).map(({ name }) => name);
    await site.open((db) => db.transaction((tx) => migrateWithin(tx.manager, older)));

    const cramped = siteOf({ ...site.env, DISK_RESERVE_MB: '1000000000' });
    await expect(openData(cramped.launch)).rejects.toThrow('Make room, or set DAILY_BACKUPS=0');

    const db = await openData(site.launch);
    expect(await appliedMigrations(db.manager)).toHaveLength(migrations.length);
    await db.close();
    const [name = '', ...others] = await backupsIn(site.env.DATA_DIR);
    const backup = await checkBackup(join(site.env.DATA_DIR ?? '', 'backups', name), () => {});
    expect([backup.migrations, others]).toEqual([older, []]);
    expect(site.printed.at(-1)).toMatch(new RegExp(`before the upgrade is kept in .*/${name}$`));
  },
);
