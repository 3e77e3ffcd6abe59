import { randomUUID } from 'node:crypto';
import { cp, mkdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { openData } from '../cli/open-context.ts';
import { appliedMigrations, migrateWithin } from '../db/data-source.ts';
import { migrations } from '../db/migrations/index.ts';
import { DAY, HOUR, MINUTE } from '../durations.ts';
import { newPhotographer } from '../features/photos/testing/photographer.ts';
import { filesOf } from '../features/photos/testing/uploading.ts';
import { diskPathOf } from '../services/media/disk-media-store.ts';
import { newMember } from '../testing/community.ts';
import { onPostgres } from '../testing/storage.ts';
import { tempFolder } from '../testing/temp-folder.ts';
import { startTestServer } from '../testing/test-server.ts';
import { keepBackup } from './automatic.ts';
import { namesIn, photoIn, tablesIn } from './backups-folder.ts';
import { dump } from './dump.ts';
import { checkBackup, partsOf } from './read-backup.ts';
import { restore } from './restore.ts';
import { saveArchive } from './save.ts';
import { dailyBackupJob } from './schedule.ts';
import { allRows, newSite, siteOf } from './testing/sites.ts';

// A restore rebuilds every table, which takes a while on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const YEAR = 365 * DAY;
const quietly = () => {};
const server = await startTestServer();
const folder = join(server.settings.dataDir, 'backups');
beforeEach(() => rm(folder, { recursive: true, force: true }));

function keeper(settings = {}) {
  let now = Date.parse('2027-03-01T09:00:00Z');
  const site = { ...server, settings: { ...server.settings, ...settings }, clock: () => now };
  const job = dailyBackupJob(site);
  const names = () => namesIn(join(site.settings.dataDir, 'backups'));
  async function after(time: number) {
    now += time;
    await job.run();
    return names();
  }
  async function failingAfter(time: number) {
    site.settings.diskReserveBytes = 1e18;
    await expect(after(time)).rejects.toThrow('Make room');
    site.settings.diskReserveBytes = 0;
    return names();
  }
  return { site, after, failingAfter };
}

const inode = async (path: string) => (await stat(path)).ino;

async function contentsOf(name: string) {
  const parts = await Array.fromAsync(partsOf(join(folder, name), quietly));
  return {
    keys: parts.flatMap((part) => (part.kind === 'file' ? part.key : [])),
    rows: parts.flatMap((part) => (part.kind === 'rows' ? part.json : [])).join(),
  };
}

async function archiveOfLastRelease(name: string) {
  await mkdir(folder, { recursive: true });
  await saveArchive(dump(server, server.clock()), join(folder, name), quietly);
  return name;
}

async function withPhoto() {
  const person = await newPhotographer(server);
  const keys = person.keys((await person.add()).id);
  return { ...person, keys, key: keys[0] ?? '' };
}

it.runIf(onPostgres)('leaves backups of Postgres to the operator', async () => {
  expect(await keeper().after(DAY)).toEqual([]);
});

describe.skipIf(onPostgres)('automatic backups', () => {
  it('are made once a day, and the last three are kept', async () => {
    expect(await keeper({ dailyBackups: 0 }).after(DAY)).toEqual([]);
    const { after } = keeper();
    await after(HOUR);
    expect(await after(HOUR)).toEqual(['daily-2027-03-01T100000Z']);
    await after(DAY);
    await after(DAY);
    expect(await after(DAY)).toEqual([2, 3, 4].map((day) => `daily-2027-03-0${day}T110000Z`));
    expect(await server.rows(`SELECT FROM pg_tables WHERE tablename LIKE 'frozen%'`)).toEqual([]);
  });

  it("go before they are 28 days old, as a crash's drafts do, while other files stay", async () => {
    const { site, after } = keeper();
    const path = await keepBackup(site, 'before-upgrade');
    const archive = await archiveOfLastRelease('before-restore-2027-03-01T090000Z.tar.gz');
    await mkdir(`${path}.partial`);
    await writeFile(`${path}.tar.gz.42.partial`, '');
    await writeFile(join(folder, 'mine.tar.gz'), '');
    const rest = ['daily-2027-03-28T210000Z', 'mine.tar.gz'];
    expect(await after(27.5 * DAY)).toEqual([
      archive,
      'before-upgrade-2027-03-01T090000Z',
      ...rest,
    ]);
    expect(await after(0.49 * DAY)).toEqual(rest);
  });

  it("share the store's files, also after a restore", async () => {
    const { key } = await withPhoto();
    const { after } = keeper();
    const [first = ''] = await after(0);
    const backup = await checkBackup(join(folder, first), quietly);
    await restore(server, backup, { tombstones: [], now: server.clock(), progress: quietly });
    expect(await after(DAY)).toHaveLength(2);
    expect((await stat(diskPathOf(server.settings.dataDir, key))).nlink).toBe(3);
  });

  it('copy a photo only once from a store that is elsewhere', async () => {
    const { key } = await withPhoto();
    const dataDir = tempFolder();
    const { after } = keeper({ dataDir });
    await after(0);
    const [first = '', second = ''] = (await after(DAY)).map((name) =>
      photoIn(join(dataDir, 'backups', name), key),
    );
    expect(await inode(first)).toBe(await inode(second));
    expect(await readFile(second)).toEqual(
      await readFile(diskPathOf(server.settings.dataDir, key)),
    );
  });

  it('restore whole from a copy, and say what their archive alone lacks', async () => {
    const ada = await withPhoto();
    const copy = tempFolder();
    await cp(String(await keepBackup(keeper().site, 'daily')), copy, { recursive: true });
    const site = await newSite();
    await site.restore(tablesIn(copy));
    expect(site.printed.at(-2)).toMatch(/^\d+ image files are neither in the backup nor/);
    await site.restore(copy, { replace: true });
    expect(await filesOf(site.launch.settings.dataDir, ada)).toEqual(ada.keys);
  });

  it('go on when the clock jumps a year ahead and back', async () => {
    const { after } = keeper();
    await after(0);
    expect(await after(YEAR)).toEqual(['daily-2028-02-29T090000Z']);
    expect(await after(HOUR - YEAR)).toEqual(['daily-2027-03-01T100000Z']);
    expect(await after(-MINUTE)).toEqual(['daily-2027-03-01T100000Z']);
    expect(await after(DAY + MINUTE)).toHaveLength(2);
  });

  it('take no older one for fresh when the clock goes back to its day', async () => {
    const { after, failingAfter } = keeper();
    await after(0);
    const both = await after(2 * DAY);
    expect(await failingAfter(HOUR - 2 * DAY)).toEqual(both);
    expect(await after(HOUR)).toEqual([both[0], 'daily-2027-03-01T110000Z']);
  });

  it.each([YEAR, -YEAR])(
    'keep the newest good one while none can be made, %d ms on',
    async (jump) => {
      const { after, failingAfter } = keeper();
      await after(0);
      await after(DAY);
      const [, good, damaged = ''] = await after(DAY);
      await truncate(tablesIn(join(folder, damaged)), 100);
      expect(await failingAfter(jump)).toEqual([good]);
      const [successor, ...others] = await after(HOUR);
      expect([successor === good, others]).toEqual([false, []]);
    },
  );

  it("lose an account's photos with its purge, those of release 0.2.0 too", async () => {
    const [ada, leaver] = [await withPhoto(), await withPhoto()];
    await archiveOfLastRelease('daily-2027-02-27T090000Z.tar.gz');
    const names = await keeper().after(0);
    await server.call('DELETE /api/me', leaver).expect(204);
    await server.runJob('purge-accounts');

    expect(names).toHaveLength(2);
    for (const name of names) {
      const { keys } = await contentsOf(name);
      expect([keys.includes(ada.key), keys.join().includes(leaver.userId)]).toEqual([true, false]);
    }
  });

  it('give up an archive of 0.2.0 only if it has such photos and no room to be rewritten', async () => {
    const older = await archiveOfLastRelease('daily-2027-02-26T090000Z.tar.gz');
    const leaver = await withPhoto();
    await archiveOfLastRelease('daily-2027-02-27T090000Z.tar.gz');
    await server.call('DELETE /api/me', leaver).expect(204);
    await (await server.another({ DISK_RESERVE_MB: '1000000000' })).runJob('purge-accounts');
    expect(await namesIn(folder)).toEqual([older]);
  });

  it('are rewritten without deleted accounts when one must stay past 28 days', async () => {
    const { key } = await withPhoto();
    const [ada, leaver] = [await newMember(server), await newMember(server)];
    const [post, words] = [await ada.post(), randomUUID()];
    await leaver.comment(post.id, words);
    const { after, failingAfter } = keeper();
    const [original = ''] = await after(0);
    await leaver.ok('DELETE /api/me');
    await server.runJob('purge-accounts');
    expect(await failingAfter(27 * DAY)).toEqual([original]);
    expect((await contentsOf(original)).rows).toContain(words);

    const [rewritten = '', ...others] = await failingAfter(23 * HOUR);
    const { keys, rows } = await contentsOf(rewritten);
    const traces = [leaver.userId, leaver.email, words].filter((trace) => rows.includes(trace));
    expect([others, traces, keys.includes(key)]).toEqual([[], [], true]);
    expect(await failingAfter(DAY)).toEqual([rewritten]);

    const site = await newSite();
    await site.restore(join(folder, rewritten));
    expect((await site.open(allRows)).posts).toContainEqual(
      expect.objectContaining({ id: post.id, comment_count: 0 }),
    );
  });

  it('precede a migration, and nothing is migrated without one', async () => {
    const site = await newSite();
    const older = migrations.slice(0, -1).map(({ name }) => name);
    await site.open((db) => db.transaction((tx) => migrateWithin(tx.manager, older)));

    const cramped = siteOf({ ...site.env, DISK_RESERVE_MB: '1000000000' });
    await expect(openData(cramped.launch)).rejects.toThrow('Make room, or set DAILY_BACKUPS=0');

    const db = await openData(site.launch);
    expect(await appliedMigrations(db.manager)).toHaveLength(migrations.length);
    await db.close();
    const backups = join(site.launch.settings.dataDir, 'backups');
    const [name = '', ...others] = await namesIn(backups);
    const backup = await checkBackup(join(backups, name), quietly);
    expect([backup.migrations, others]).toEqual([older, []]);
    expect(site.printed.at(-1)).toMatch(new RegExp(`before the upgrade is kept in .*/${name}$`));
  });
});
