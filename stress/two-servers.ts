import assert from 'node:assert/strict';
import { addDays, localDay } from '@tidy/domain';
import pg from 'pg';
import { findSeaweed, startSeaweed } from '../scripts/seaweed.ts';
import { apiOf, createTidiers } from './cast.ts';
import type { Scenario } from './scenario.ts';
import type { Stage } from './stage.ts';
import { eventually } from './wait.ts';
import { WriteLoad } from './write-load.ts';

const WRITERS = 3;
/** The job of reminders locks its users' rows, and then stores their notifications. */
const WAITING_REMINDERS = `SELECT FROM pg_stat_activity JOIN pg_locks USING (pid)
  WHERE wait_event_type = 'Lock' AND query LIKE '%INSERT INTO notifications%'
    AND relation = 'users'::regclass AND mode = 'RowShareLock'`;

/** With a bucket the servers share no folder at all. */
async function sharedPhotos(stage: Stage): Promise<Record<string, string>> {
  if (!findSeaweed()) return { DATA_DIR: await stage.folder() };
  const bucket = await startSeaweed();
  stage.afterwards(bucket.stop);
  return bucket.settings;
}

async function connect(stage: Stage, url: string): Promise<pg.Client> {
  const client = new pg.Client(url);
  await client.connect();
  stage.afterwards(() => client.end());
  return client;
}

/** One server dies in the middle of making the day's reminders, and the other must finish them. */
export const twoServers: Scenario = async ({ stage, sizes }) => {
  const { url } = await stage.postgres();
  const photos = await sharedPhotos(stage);
  const settings = { ...photos, DATABASE_URL: url };
  const [doomed, survivor] = await Promise.all([
    stage.clockedServer(settings),
    stage.clockedServer(settings),
  ]);

  const load = await WriteLoad.prepare(doomed, WRITERS);
  load.start(doomed);
  await eventually(() => assert(load.photoCount > WRITERS));
  await load.stop();

  // Clothing is due seven days after the start.
  const dueDay = addDays(localDay(new Date()), 2);
  const members = await createTidiers(doomed, sizes.reminded, { startDate: addDays(dueDay, -7) });
  const [one] = members;
  assert(one);
  const { reminderHour } = await apiOf(survivor, one)('GET /api/me');
  const hour = new Date(Date.parse(dueDay) + reminderHour * 3_600_000);

  // The lock holds the job still at the statement that makes its entries.
  const [locker, watcher] = [await connect(stage, url), await connect(stage, url)];
  await locker.query('BEGIN; LOCK notifications IN SHARE MODE');
  await eventually(async () => {
    await doomed.setClock(hour);
    const { rows } = await watcher.query(WAITING_REMINDERS);
    assert(rows.length > 0, 'The reminders were not begun.');
  });
  await doomed.stop();
  await locker.query('ROLLBACK');

  // Each setting of the clock stands for one minute's run of the job.
  const pushes = doomed.takeLines();
  const reminderPushes = (): string[] => {
    pushes.push(...survivor.takeLines());
    return pushes.filter((line) => line.includes('"kind":"reminder"'));
  };
  await eventually(async () => {
    await survivor.setClock(hour);
    assert(reminderPushes().length >= members.length, 'Reminders were lost.');
  });
  for (const member of members) {
    const { items } = await apiOf(survivor, member)('GET /api/notifications', { query: {} });
    assert.deepEqual(
      items.map(({ kind }) => kind),
      ['reminder'],
    );
  }
  await load.verify(survivor);
  await eventually(async () =>
    assert.deepEqual((await watcher.query('SELECT FROM pushes')).rows, []),
  );
  assert.equal(reminderPushes().length, members.length, 'A reminder was pushed twice.');
  const store = photos.S3_URL ? 'S3' : 'a shared folder';
  return `${members.length} members got one reminder and one push each, and the survivor served the other's photos from ${store}`;
};
