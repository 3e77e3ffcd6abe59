import assert from 'node:assert/strict';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { createMember } from '../scripts/harness/member.ts';
import type { ClockedServer } from '../scripts/harness/running-server.ts';
import { addItem, addPhoto, apiOf, createTidier, type Tidier } from './cast.ts';
import { runCommand } from './command.ts';
import { fillUp } from './full-disk.ts';
import type { Scenario } from './scenario.ts';
import { eventually } from './wait.ts';

const DAY = 86_400_000;
const EDITOR = 'editor@example.com';
const DISK_BESIDES_PHOTOS_MB = 550;
/** As noise, this gives about 400 kB, like a real photo at its full size. */
const PHOTO_SIDE = 760;

/** What they take on the disk, where a file with several names counts once. */
async function bytesTaken(...folders: string[]): Promise<number> {
  const blocks = new Map<number, number>();
  for (const folder of folders) {
    for (const name of await readdir(folder, { recursive: true })) {
      const file = await stat(join(folder, name));
      blocks.set(file.ino, file.blocks);
    }
  }
  return 512 * [...blocks.values()].reduce((sum, count) => sum + count, 0);
}

async function addPhotos(server: ClockedServer, tidier: Tidier): Promise<void> {
  const api = apiOf(server, tidier);
  const itemId = await addItem(api, tidier);
  await Promise.all(Array.from({ length: 4 }, () => addPhoto(api, itemId, PHOTO_SIDE)));
}

/** Leaves a deleted account to the server's own schedule, and waits for the mail of its purge. */
async function requireScheduleToRun(server: ClockedServer): Promise<void> {
  const { api, email } = await createMember(server);
  await api('DELETE /api/me');
  await eventually(() =>
    assert(server.takeLines().join().includes(`Mail for ${email}`), 'No scheduled job runs.'),
  );
}

/** 31 days with the default settings. The clock jumps a year each way, and the disk fills up. */
export const month: Scenario = async ({ stage, sizes }) => {
  const disk = await stage.smallDisk(sizes.photoMegabytes + DISK_BESIDES_PHOTOS_MB);
  const settings = { DATA_DIR: join(disk, 'data'), EDITOR_EMAILS: EDITOR, METRICS_PORT: '0' };
  const [media, backups] = [join(settings.DATA_DIR, 'media'), join(settings.DATA_DIR, 'backups')];
  const server = await stage.clockedServer(settings);
  const metrics = await server.readLine('Metrics at ');
  const [ada, leaver] = [await createTidier(server), await createTidier(server)];
  await addPhotos(server, leaver);
  const items = (sizes.photoMegabytes * 1e6) / (await bytesTaken(join(media, 'u')));
  for (let count = 0; count < items; count++) await addPhotos(server, ada);

  /** Runs the jobs of a day, and says whether that left a backup of its date. */
  async function live(time: number): Promise<boolean> {
    await server.setSystemClock(new Date(time));
    await server.runJobs('resume-schedule', 'purge-expired', 'erase-deleted', 'clean-up-photos');
    await server.runJobs('send-reminders', 'purge-accounts', 'daily-backup', 'alert-editors');
    const names = await readdir(backups);
    assert(names.length > 0, 'No backup is left.');
    return names.some((name) => name.includes(new Date(time).toISOString().slice(0, 10)));
  }

  const start = Date.now();
  // A minute more, so that the last backup is surely a day old.
  const timeOf = (day: number): number => start + day * (DAY + 60_000);
  let cost = 0;
  async function liveWell(firstDay: number, lastDay: number): Promise<void> {
    for (let day = firstDay; day <= lastDay; day++) {
      assert(await live(timeOf(day)), `No backup was made on day ${day}.`);
      cost = Math.max(cost, (await bytesTaken(media, backups)) / (await bytesTaken(media)));
      await addPhotos(server, ada);
    }
  }

  await liveWell(1, 5);
  await apiOf(server, leaver)('DELETE /api/me');
  await liveWell(6, 6);
  const files = await readdir(settings.DATA_DIR, { recursive: true });
  assert(!files.join().includes(leaver.id), "A deleted account's photos stay.");

  await liveWell(7, 10);
  assert(await live(timeOf(10 + 365)), 'No backup was made a year ahead.');
  await requireScheduleToRun(server);
  await liveWell(11, 15);
  await requireScheduleToRun(server);
  assert(await live(timeOf(15 - 365)), 'No backup was made a year back.');
  await liveWell(16, 20);

  await fillUp(join(disk, 'filler'));
  for (const day of [21, 22, 23, 24]) assert(!(await live(timeOf(day))));
  const alerts = server.takeLines().filter((line) => /^Mail for editor@.*backups/.test(line));
  assert.equal(alerts.length, 1, 'The editor is not mailed exactly once.');
  assert.match((await runCommand(settings, 'check')).output, /^FAIL +backups .*Make room/m);
  assert.match(await (await fetch(metrics)).text(), /^tidy_check_ok\{check="backups"\} 0/m);
  await rm(join(disk, 'filler'));
  await liveWell(25, 31);

  assert(cost <= 1.2, `The backups make the photos cost ${cost.toFixed(2)} times their size.`);
  const last = join(backups, String((await readdir(backups)).sort().at(-1)));
  const { passed, output } = await runCommand(
    { DATA_DIR: await stage.folder() },
    'restore',
    last,
    '--yes',
  );
  assert(passed && !output.includes('image files are neither'), output);
  const megabytes = Math.round((await bytesTaken(media)) / 1e6);
  return `${megabytes} MB of photos took at most ${cost.toFixed(3)} times that with all backups`;
};
